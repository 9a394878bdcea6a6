import { buildPlaySession } from '../../../test/play-sessions';
import { setEntries } from './entries/set-entries';
import { getSlumpPoints } from './slump-graph';

const MODEL = { medalPayouts: { big: 240, reg: 96 } };

const buildHit = (games, medals) => ({
  type: 'hit',
  event: 'at',
  keys: ['big'],
  restartsCount: true,
  games,
  medals,
});
const buildTotals = (games, big, reg) => ({ type: 'totals', values: { games, big, reg } });

function getPoints(entries, amounts) {
  const session = buildPlaySession(amounts);
  return getSlumpPoints({ ...session, ...setEntries(session, entries) }, MODEL).map(({ games, medals }) => [
    games,
    medals,
  ]);
}

it('falls between hits, and ends at the net medals', () => {
  expect(getPoints([buildHit(100, 500), buildHit(200, 300)], { investment: 4000, payout: 400 })).toEqual([
    [0, 0],
    [100, -200],
    [100, 300],
    [300, -100],
    [300, 200],
    [300, 200],
  ]);
});

it('values bonuses at their fixed payouts', () => {
  const entries = [buildTotals(100, 0, 0), buildTotals(200, 1, 0), buildTotals(300, 1, 1)];
  expect(getPoints(entries, { investment: 4000, payout: 236 }).slice(0, 4)).toEqual([
    [0, 0],
    [100, -100],
    [200, 40],
    [300, 36],
  ]);
});

it('has no points when a hit lacks its medals', () => {
  expect(getPoints([buildHit(100, 500), buildHit(200)], { investment: 4000, payout: 400 })).toEqual([]);
});

it('has no points when the amounts contradict the hits', () => {
  expect(getPoints([buildHit(100, 500)], { payout: 5000 })).toEqual([]);
});
