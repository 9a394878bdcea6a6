import { buildPlaySession } from '../../../test/play-sessions';
import { filterByPeriod, shiftPeriod } from './period';
import { calculateTotals } from './totals';

const sessions = [
  { startedAt: '2026-12-31T14:59:59.999Z', investment: 1 },
  { startedAt: '2026-12-31T15:00:00.000Z', investment: 20 },
  { startedAt: '2027-01-31T14:59:59.999Z', endedAt: '2027-01-31T16:00:00.000Z', investment: 300 },
  { startedAt: '2027-01-31T15:00:00Z', investment: 4000 },
].map((overrides) => buildPlaySession(overrides));

it.each([
  ['month', '2026-12', -1],
  ['month', '2027-01', -320],
  ['month', '2027-02', -4000],
  ['month', '2027-03', 0],
  ['year', '2027-06', -4320],
  ['all', '2027-06', -4321],
])('splits at midnight in Asia/Tokyo: %s of %s totals %i', (unit, yearMonth, expected) => {
  expect(calculateTotals(filterByPeriod(sessions, { unit, yearMonth })).balanceYen).toBe(expected);
});

it('shifts a month across a year boundary', () => {
  expect(shiftPeriod({ unit: 'month', yearMonth: '2027-01' }, -1).yearMonth).toBe('2026-12');
});
