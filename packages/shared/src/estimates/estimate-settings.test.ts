import { describe, expect, it } from 'vitest';
import { getModel } from '../../test/catalog.ts';
import { BASE_COUNTS, NO_COUNTS } from '../../test/estimates.ts';
import { estimateSettings, getHighProbability } from './index.ts';

const myJuggler = getModel('my-juggler-v');

describe('reference values', () => {
  it.each([
    ['my-juggler-v', BASE_COUNTS, [12.7874, 14.9629, 19.0557, 20.6188, 19.2963, 13.2789]],
    [
      'gogo-juggler-3',
      { games: 8000, big: 33, reg: 34, koyaku: { grape: 1345 } },
      [0.4287, 1.4995, 5.1228, 20.3149, 34.9642, 37.67],
    ],
    [
      'neo-im-juggler-ex',
      { games: 5000, big: 16, reg: 8, koyaku: { grape: 820 } },
      [48.8377, 32.4683, 10.922, 6.7032, 0.8594, 0.2094],
    ],
  ])('matches the localPrior of %s to 0.001 points', (id, snapshot, percentages) => {
    expect(estimateSettings(getModel(id), snapshot).localPrior).toEqual(
      percentages.map((percentage) => expect.closeTo(percentage / 100, 5)),
    );
  });

  it.each([
    ['my-juggler-v', BASE_COUNTS, [19.52, 26.49, 38.39, 10.07, 4.71, 0.81], 'continue', 'weak'],
    [
      'gogo-juggler-3',
      { games: 8000, big: 33, reg: 34, koyaku: { grape: 1345 } },
      [1.9, 7.72, 30.01, 28.85, 24.83, 6.69],
      'keep',
      'strong',
    ],
    ['valvrave-2', { games: 900, big: 2 }, [47.98, 44.01, 0, 5.34, 2, 0.67], 'quit', 'weak'],
    [
      'king-hanahana',
      {
        games: 5000,
        big: 20,
        reg: 15,
        hintCounts: { 'side-lamp': { yellow: 6, red: 6, blue: 2, green: 1 } },
      },
      [0.84, 62.98, 2.71, 32.12, 0.46, 0.88],
      'continue',
      'moderate',
    ],
    [
      'tokyo-ghoul',
      {
        games: 3200,
        big: 10,
        hintCounts: {
          'at-end-screen': { kaneki: 5, fueguchi: 2, 'kaneki-touka': 1 },
          'spirit-world-games': { '10g': 4, '30g': 2 },
        },
      },
      [0, 0, 0, 66.82, 24.89, 8.28],
      'keep',
      'strong',
    ],
  ])(
    'matches the default estimate of %s to 0.01 points',
    (id, input, percentages, verdict, evidenceStrength) => {
      expect(estimateSettings(getModel(id), { ...NO_COUNTS, ...input })).toMatchObject({
        probs: percentages.map((percentage) => expect.closeTo(percentage / 100, 4)),
        verdict,
        evidenceStrength,
      });
    },
  );
});

it('raises P(≥4) with each additional REG', () => {
  const [before, after] = [10, 11].map((reg) =>
    getHighProbability(estimateSettings(myJuggler, { ...BASE_COUNTS, reg }).probs),
  );
  expect(after).toBeGreaterThan(before);
});
