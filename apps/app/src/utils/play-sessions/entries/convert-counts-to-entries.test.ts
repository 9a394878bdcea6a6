import { estimateSettings, getHighProbability } from '@rokuscope/shared';
import { deriveResults, getSessionModel } from '../../../../test/counting';
import { buildPlaySession } from '../../../../test/play-sessions';
import { convertCountsToEntries } from './convert-counts-to-entries';
import { setEntries } from './set-entries';

const startCounts = { games: 1200, big: 4, reg: 5 };
const TOTALS = { games: 3200, big: 14, reg: 12, koyaku: { grape: 367, cherry: 33 } };
const session = convertCountsToEntries({
  ...buildPlaySession({ ...TOTALS, startCounts }),
  pendingKoyaku: { grape: 17, cherry: 0 },
  koyakuStartGames: { grape: 1200, cherry: 2000 },
  checkpoints: [
    { games: 2000, big: 7, reg: 8, koyaku: { grape: 140, soloReg: 2 } },
    { games: 2600, big: 9, reg: 10, koyaku: { grape: 245, cherry: 15 } },
    { games: 3200, big: 13, reg: 12, koyaku: { grape: 350, cherry: 33 } },
  ],
});

it('keeps the totals', () => {
  expect(setEntries(session, session.entries)).toMatchObject(TOTALS);
});

it('keeps the counting ranges', () => {
  expect(deriveResults(session).snapshot.koyakuGames).toEqual({ grape: 2000, cherry: 1200 });
});

it('keeps the pending taps', () => {
  expect(deriveResults(session).pendingCounts).toEqual({ grape: 17 });
});

it('keeps the trend', () => {
  const expected = [
    { ...startCounts, koyaku: {} },
    { games: 2000, big: 7, reg: 8, koyaku: { grape: 140 } },
    { games: 2600, big: 9, reg: 10, koyaku: { grape: 245, cherry: 15 }, koyakuGames: { cherry: 600 } },
    { games: 3200, big: 14, reg: 12, koyaku: { grape: 350, cherry: 33 }, koyakuGames: { cherry: 1200 } },
  ].map((counts) => {
    const snapshot = { ...counts, startCounts, hallTendency: session.hallTendency };
    return {
      games: counts.games,
      highProbability: getHighProbability(estimateSettings(getSessionModel(session), snapshot).probs),
    };
  });
  expect(deriveResults(session).trend).toEqual(expected);
});
