import { findNextEventDate, parseWebUrl } from './hall-note';

it.each([
  [[7], '2027-01-22', '2027-01-27'],
  [[2, 7], '2027-01-22', '2027-01-22'],
  [[1], '2027-01-22', '2027-01-31'],
  [[0], '2028-02-21', '2028-03-10'],
  [[], '2027-01-22', undefined],
])('finds for digits %j on %s the event day %s', (digits, today, expected) => {
  expect(findNextEventDate(digits, today)).toBe(expected);
});

it.each([
  'https://example.com/a?b=1',
  ' example.com/a?b=1',
  'Https://example.com/a?b=1',
  '台データ\nhttps://example.com/a?b=1',
])('reads the address in %j', (text) => {
  expect(parseWebUrl(text)).toBe('https://example.com/a?b=1');
});

it.each(['javascript:alert(1)', 'tel:110', 'file:///a.txt', 'https://', 'データサイト', '5.6'])(
  'rejects %j',
  (text) => {
    expect(parseWebUrl(text)).toBeUndefined();
  },
);
