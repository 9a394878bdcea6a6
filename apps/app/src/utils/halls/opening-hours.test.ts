import { isOpenAt } from './opening-hours';

it.each([
  ['10:00', '22:45', '09:59', false],
  ['10:00', '22:45', '10:00', true],
  ['10:00', '22:45', '22:44', true],
  ['10:00', '22:45', '22:45', false],
  ['09:00', '00:00', '23:59', true],
  ['09:00', '01:00', '00:30', true],
  ['09:00', '01:00', '01:00', false],
])('for %s-%s at %s in Tokyo returns %s', (openTime, closeTime, tokyoTime, expected) => {
  expect(isOpenAt(openTime, closeTime, new Date(`2027-01-08T${tokyoTime}:00+09:00`))).toBe(expected);
});
