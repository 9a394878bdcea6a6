import { formatCompactYen } from './format-compact-yen';

it.each([
  [14_850, 'en', '+14.9k'],
  [-14_850, 'ja', '-1.5万'],
  [-123_400, 'es', '-123k'],
  [-123_400, 'ko', '-12만'],
  [-7600, 'ja', '-7,600'],
  [0, 'en', '±0'],
])('formats %i yen in %s as %s', (yen, language, expected) => {
  expect(formatCompactYen(yen, language)).toBe(expected);
});
