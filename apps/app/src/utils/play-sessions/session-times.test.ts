import { buildPlaySession } from '../../../test/play-sessions';
import { getEndTime, moveToDate } from './session-times';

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

it('keeps the time of day and the duration when the date changes', () => {
  expect(moveToDate({ ...session, endedAt: session.updatedAt }, '2026-12-31')).toEqual({
    startedAt: '2026-12-31T01:00:00.000Z',
    endedAt: '2026-12-31T09:00:00.000Z',
  });
});
