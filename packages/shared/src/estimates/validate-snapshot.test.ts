import { expect, it } from 'vitest';
import { getModel } from '../../test/catalog.ts';
import { validateSnapshot } from './validate-snapshot.ts';

const options = [
  { id: 'odd', nameJa: '奇数', allowedSettings: [1, 3, 5] },
  { id: 'even', nameJa: '偶数', allowedSettings: [2, 4, 6] },
];
const model = { ...getModel('my-juggler-v'), hintGroups: [{ id: 'lamp', options, hasRates: false }] };

it.each([
  [{ games: -1 }, 'games (-1) must be a non-negative integer'],
  [{ big: 1.5 }, 'big (1.5) must be a non-negative integer'],
  [{ big: NaN }, 'big (NaN) must be a non-negative integer'],
  [{ reg: 41 }, 'reg (41) exceeds games (40)'],
  [{ koyaku: { grape: 11 }, koyakuGames: { grape: 10 } }, 'koyaku.grape (11) exceeds its trials (10)'],
  [{ koyakuGames: { grape: 41 } }, 'koyakuGames.grape (41) exceeds games (40)'],
  [{ koyaku: { soloReg: 2, cherryReg: 1 } }, 'koyaku.soloReg + koyaku.cherryReg (3) exceeds own reg (2)'],
  [{ startCounts: { games: 0, big: 2, reg: 0 } }, 'startCounts.big (2) exceeds big (1)'],
  [{ koyaku: { melon: 1 } }, 'koyaku.melon (melon) is not a koyaku of my-juggler-v'],
  [{ hintCounts: { lamp: { gold: 1 } } }, 'hintCounts.lamp.gold (1) is not a hint of my-juggler-v'],
  [{ hintCounts: { lamp: { odd: -1 } } }, 'hintCounts.lamp.odd (-1) must be a non-negative integer'],
  [
    { hintCounts: { lamp: { odd: 1, even: 2 } } },
    'hintCounts (lamp.odd,lamp.even) allow no setting in common',
  ],
  [{ allowedSettings: [6, 7] }, 'allowedSettings (6,7) must be settings from 1 to 6'],
  [
    { hintCounts: { lamp: { odd: 1 } }, allowedSettings: [6] },
    'allowedSettings (6) has no setting that my-juggler-v and hintCounts allow',
  ],
  [{ hallTendency: 'generous' }, 'hallTendency (generous) is not a preset'],
  [
    { settingDistribution: [1, 1, 1, 1, 1, 0] },
    'settingDistribution (1,1,1,1,1,0) must be six positive values',
  ],
])('rejects %j', (overrides, message) => {
  expect(() => validateSnapshot(model, { games: 40, big: 1, reg: 2, koyaku: {}, ...overrides })).toThrow(
    message,
  );
});
