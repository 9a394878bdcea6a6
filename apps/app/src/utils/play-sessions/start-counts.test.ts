import { applyInputs, chooseRange, startSession, stepGames, tapCounter } from '../../../test/counting';
import { buildPlaySession } from '../../../test/play-sessions';
import { createCountsSnapshot } from './session-snapshot';
import { isStartChangeAmbiguous, shiftStartCounts } from './start-counts';

const startCounts = { games: 2000, big: 6, reg: 8 };

it('corrects the totals together with a mistyped start count', () => {
  const session = startSession('my-juggler-v', { ...startCounts, reg: 18 });
  expect(shiftStartCounts(session, startCounts)).toMatchObject(startCounts);
});

it("keeps the player's own counts when start counts are added later", () => {
  const session = applyInputs(
    buildPlaySession({ games: 1000, big: 4, reg: 5, koyaku: { grape: 150 } }),
    chooseRange('grape', 100),
  );
  expect(createCountsSnapshot(shiftStartCounts(session, startCounts))).toMatchObject({
    games: 3000,
    big: 10,
    reg: 13,
    koyakuGames: { grape: 900 },
  });
});

it.each([
  [{ games: 0, big: 0, reg: 0 }, false],
  [{ games: 1000, big: 4, reg: 5 }, false],
  [{ games: 3000, big: 10, reg: 13 }, true],
])('reports adding start counts to totals of %j as ambiguous: %s', (totals, expected) => {
  expect(isStartChangeAmbiguous(buildPlaySession(totals), startCounts)).toBe(expected);
});

it('finds no ambiguity without typed totals', () => {
  const session = applyInputs(
    buildPlaySession(),
    stepGames(3000),
    tapCounter('big', 10),
    tapCounter('reg', 10),
  );
  expect(isStartChangeAmbiguous(session, startCounts)).toBe(false);
});
