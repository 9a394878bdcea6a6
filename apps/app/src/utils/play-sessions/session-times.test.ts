import { buildPlaySession } from '../../../test/play-sessions';
import { getEndTime, getPlayedMinutes, parseClockTime } from './session-times';

const session = buildPlaySession({
  startedAt: '2027-01-08T01:00:00.000Z',
  updatedAt: '2027-01-08T09:00:00.000Z',
});

it('ends a session at the current time on the day it started', () => {
  expect(getEndTime(session, new Date('2027-01-08T10:00:00Z'))).toBe('2027-01-08T10:00:00.000Z');
});

it('ends a session left open overnight at its last change', () => {
  expect(getEndTime(session, new Date('2027-01-10T10:00:00Z'))).toBe(session.updatedAt);
});

it('counts no time for a result without an end', () => {
  expect(getPlayedMinutes({ ...session, status: 'ended' })).toBe(0);
});

it.each([
  ['9', 540],
  ['12', 720],
  ['130', 90],
  ['930', 570],
  ['１０：０５', 605],
  ['9時30分', 570],
  ['2500', 1500],
  ['975', undefined],
])('parses the clock time %s as %s minutes', (text, expected) => {
  expect(parseClockTime(text)).toBe(expected);
});
