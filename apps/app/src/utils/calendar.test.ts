import { getCalendarWeeks } from './calendar';

it.each([
  ['ja', '2026-12-27', '2027-02-06'],
  ['es', '2026-12-28', '2027-01-31'],
])('covers January 2027 in %s from %s to %s', (language, firstDate, lastDate) => {
  const dates = getCalendarWeeks('2027-01', language).flat();
  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});
