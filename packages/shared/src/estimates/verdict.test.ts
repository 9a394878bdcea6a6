import { expect, it } from 'vitest';
import { getVerdict } from './verdict.ts';

it.each([
  ['undecided', [0, 0, 0, 0, 0, 1], 499],
  ['keep', [0.2, 0.1, 0.1, 0.1, 0.2, 0.3], 500],
  ['continue', [0.2, 0.1, 0.101, 0.099, 0.2, 0.3], 500],
  ['quit', [0.6, 0.1, 0.3, 0, 0, 0], 500],
  ['continue', [0.6, 0.099, 0.301, 0, 0, 0], 500],
])('returns %s for %j at %i games', (expected, probs, games) => {
  expect(getVerdict(probs, games)).toBe(expected);
});
