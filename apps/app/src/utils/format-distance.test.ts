import { formatDistance } from './format-distance';

it.each([
  [0, '0m'],
  [380.4, '380m'],
  [999.6, '1.0km'],
  [1240, '1.2km'],
  [9960, '10km'],
  [1_200_000, '1,200km'],
])('formats %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});
