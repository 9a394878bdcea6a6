import { expect, it } from 'vitest';
import { parseNumber } from './parse-number.ts';

it.each([
  '3000',
  '３０００',
  '3,000',
  '３，０００',
  ' 3000\n',
  '3 000',
  '3,000G',
  '3000 枚',
  '￥3,000',
  '+3,000',
  '03000',
])('parses %j as 3000', (text) => {
  expect(parseNumber(text)).toBe(3000);
});

it.each(['-300', '−300', '－300', 'ー300', '▲300', '▲ 300', '- 300'])('parses %j as -300', (text) => {
  expect(parseNumber(text)).toBe(-300);
});

it('parses a decimal', () => {
  expect(parseNumber('５．６')).toBe(5.6);
});

it.each(['', '-', 'abc', '1e3', '0x10', '30,00', '5,6', '3.000', '1/250', '±300'])(
  'returns null for %j',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);
