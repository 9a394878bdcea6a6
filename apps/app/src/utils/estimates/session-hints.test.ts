import models from '@rokuscope/shared/data/models.json';
import {
  applyHintChange,
  createHintsSnapshot,
  findContradiction,
  listConfirmationChoices,
  NO_HINTS,
} from './session-hints';

const model = models.find(({ id }) => id === 'tokyo-ghoul');

it('does not subtract below 0', () => {
  expect(applyHintChange(NO_HINTS, { type: 'hint', groupId: 'trophy', optionId: 'gold', delta: -1 })).toEqual(
    NO_HINTS,
  );
});

it('stores a repeated confirmation once', () => {
  const change = { type: 'confirmation', allowedSettings: [5, 6], isConfirmed: true };
  expect([change, change].reduce(applyHintChange, NO_HINTS).confirmations).toEqual([[5, 6]]);
});

it('intersects the confirmations for a snapshot', () => {
  expect(
    createHintsSnapshot({
      hintCounts: {},
      confirmations: [
        [2, 4, 6],
        [4, 5, 6],
      ],
    }).allowedSettings,
  ).toEqual([4, 6]);
});

describe('findContradiction', () => {
  function findSettingLists(hintCounts, confirmations) {
    return findContradiction(model, { hintCounts, confirmations }).map(({ allowedSettings }) =>
      allowedSettings.join(''),
    );
  }

  it('returns nothing for consistent hints', () => {
    expect(findSettingLists({ trophy: { gold: 1 } }, [[2, 4, 6]])).toEqual([]);
  });

  it('omits a hint that is not part of the contradiction', () => {
    expect(findSettingLists({ trophy: { bronze: 1, rainbow: 1 } }, [[1, 3, 5]])).toEqual(['6', '135']);
  });

  it('returns three hints of which any two are consistent', () => {
    expect(
      findSettingLists({ 'cz-end-card': { suzuya: 1 }, trophy: { pattern: 1 } }, [[1, 2, 3, 4, 5]]),
    ).toEqual(['246', '56', '12345']);
  });
});

it("offers confirmations over the model's own settings", () => {
  expect(listConfirmationChoices({ settings: [1, 2, 5, 6] }).map((choice) => choice.join(''))).toEqual([
    '256',
    '56',
    '6',
    '156',
    '126',
    '125',
    '26',
    '15',
  ]);
});
