import { describe, expect, it } from 'vitest';
import { getModel, slotModels } from '../../test/catalog.ts';
import { convertSettingHintIds, estimateSettings, getAllowedSettings, getHintGroupEffect } from './index.ts';

const model = getModel('tokyo-ghoul');
const COUNTS = { games: 3200, big: 10, reg: 0, koyaku: {} };

function estimateWith(input) {
  return estimateSettings(model, { ...COUNTS, ...input });
}

it.each([
  ['a suggestion without rates', { 'at-end-screen': { kaneki: 5, 'yomo-itori-uta': 9 } }],
  ['a confirmation with count 0', { 'at-end-screen': { anteiku: 0 } }],
])('changes no value for %s', (_, hintCounts) => {
  expect(estimateWith({ hintCounts })).toEqual(estimateWith({}));
});

it('leaves hints out of localPrior', () => {
  const hintCounts = { trophy: { gold: 1 }, 'spirit-world-games': { '30g': 2 } };
  expect(estimateWith({ hintCounts }).localPrior).toEqual(estimateWith({}).localPrior);
});

it("intersects the player's confirmation with the catalogue's", () => {
  const input = { hintCounts: { trophy: { gold: 1 } }, allowedSettings: [2, 4, 6] };
  expect(estimateWith(input).probs.map((probability) => probability > 0)).toEqual([
    false,
    false,
    false,
    true,
    false,
    true,
  ]);
});

it('keeps the verdict undecided below 500 games despite a confirmation', () => {
  expect(estimateWith({ games: 200, big: 1, hintCounts: { trophy: { rainbow: 1 } } })).toMatchObject({
    probs: [0, 0, 0, 0, 0, 1],
    verdict: 'undecided',
  });
});

it('applies a confirmation whose setting has underflowed in the likelihood', () => {
  const hintCounts = { 'spirit-world-games': { '10g': 100_000 } };
  expect(estimateWith({ hintCounts, allowedSettings: [6] }).probs).toEqual([0, 0, 0, 0, 0, 1]);
});

it.each([
  [{ hasRates: true, options: [{ allowedSettings: [6] }] }, 'rates'],
  [{ hasRates: false, options: [{}, { allowedSettings: [6] }] }, 'confirmations'],
  [{ hasRates: false, options: [{ suggestedSettings: [6] }] }, 'none'],
])('gives the group %j the effect %s', (group, expected) => {
  expect(getHintGroupEffect(group)).toBe(expected);
});

describe('convertSettingHintIds', () => {
  it('counts each hint once', () => {
    expect(convertSettingHintIds(model, ['hint-1', 'hint-9', 'hint-11'])).toEqual({
      'at-end-screen': { rize: 1 },
      trophy: { bronze: 1, gold: 1 },
    });
  });

  it('keeps the allowed settings of all 220 released hints', () => {
    const releasedHints = slotModels.flatMap((slotModel) =>
      slotModel.hintGroups
        .flatMap(({ options }) => options)
        .filter(({ settingHintId }) => settingHintId)
        .map((option) => ({ slotModel, option })),
    );
    const convertedSettings = releasedHints.map(({ slotModel, option }) =>
      getAllowedSettings(slotModel, { hintCounts: convertSettingHintIds(slotModel, [option.settingHintId]) }),
    );
    expect(convertedSettings).toHaveLength(220);
    expect(convertedSettings).toEqual(releasedHints.map(({ option }) => option.allowedSettings));
  });
});
