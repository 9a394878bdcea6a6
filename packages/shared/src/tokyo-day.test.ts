import { expect, it } from 'vitest';
import { getTokyoDate, getTokyoDayRange } from './tokyo-day.ts';

it.each([
  ['2027-01-31T14:59:59.999Z', '2027-01-31'],
  ['2027-01-31T15:00:00Z', '2027-02-01'],
])('dates %s as %s', (time, expected) => {
  expect(getTokyoDate(new Date(time))).toBe(expected);
});

it('returns the range from one Tokyo midnight to the next', () => {
  expect(getTokyoDayRange(new Date('2027-01-08T08:30:00+09:00'))).toEqual({
    start: new Date('2027-01-08T00:00:00+09:00'),
    end: new Date('2027-01-09T00:00:00+09:00'),
  });
});
