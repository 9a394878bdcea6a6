import { expect, it } from 'vitest';
import { parseTime } from './parse-time.ts';

it.each([
  ['22時半', '22:30'],
  ['午後10時半', '22:30'],
  ['AM10:00', '10:00'],
  ['PM 10:45', '22:45'],
  ['PM22:45', '22:45'],
  ['10 a.m.', '10:00'],
  ['翌1:00', '01:00'],
  ['翌日AM1:00', '01:00'],
  ['深夜0時', '00:00'],
  ['深夜12時', '00:00'],
  ['深夜11時半', '23:30'],
  ['朝9時', '09:00'],
  ['25:00', '01:00'],
])('reads %s as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

it.each(['AM22:00', '30:00', '10:60', '10', 'AM10:00PM'])('rejects %s', (text) => {
  expect(parseTime(text)).toBeUndefined();
});
