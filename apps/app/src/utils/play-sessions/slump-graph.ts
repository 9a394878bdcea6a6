import { calculateBalance, type SlotModel } from '@rokuscope/shared';
import { listHits } from './entries/hit-log';
import { replayEntries } from './entries/replay-entries';
import type { PlaySession } from './play-session';

/** A game costs at most three medals, so a higher average means that the entries are incomplete. */
const MAX_MEDALS_PER_GAME = 3;

const MIN_READING_COUNT = 3;

/** A medal count after `games` of the player's own games. */
export type SlumpPoint = { games: number; medals: number };

/** Returns the medals won so far, before and after each hit, or no points if a hit other than a CZ lacks `medals`. */
function listHitWinnings(session: PlaySession): SlumpPoint[] {
  const hits = listHits(session);
  if (hits.some(({ hit }) => hit.medals === undefined && hit.event !== 'cz')) return [];

  const points: SlumpPoint[] = [];
  for (const { hit, totalGames } of hits) {
    const games = totalGames - session.startCounts.games;
    const medals = points.at(-1)?.medals ?? 0;
    if (hit.medals) points.push({ games, medals }, { games, medals: medals + hit.medals });
  }
  return points;
}

/** The medals won so far at each game count, on a model whose bonuses pay fixed amounts. */
function listBonusWinnings(session: PlaySession, { big, reg }: Record<string, number> = {}): SlumpPoint[] {
  const { startCounts } = session;
  const { readings } = replayEntries(session);
  if (!big || !reg || readings.length < MIN_READING_COUNT) return [];

  const points: SlumpPoint[] = [];
  for (const { games, counts } of [...readings, { games: session.games, counts: session }]) {
    const medals = (counts.big - startCounts.big) * big + (counts.reg - startCounts.reg) * reg;
    const point = { games: games - startCounts.games, medals };
    if (games <= session.games && point.games >= (points.at(-1)?.games ?? 0)) points.push(point);
  }
  return points;
}

/**
 * Returns the net medals over the session, or no points when its entries do not determine them. The medals that
 * normal play cost are spread evenly over the games, so the line ends at the session's real net medals.
 */
export function getSlumpPoints(session: PlaySession, model: SlotModel): SlumpPoint[] {
  const winnings =
    listHits(session).length > 0 ? listHitWinnings(session) : listBonusWinnings(session, model.medalPayouts);
  const wonMedals = winnings.at(-1)?.medals;
  const isMedalCountKnown = session.payout > 0 || !session.receivedYen;
  if (wonMedals === undefined || !isMedalCountKnown) return [];

  const ownGames = session.games - session.startCounts.games;
  const medalsPerGame = (wonMedals - calculateBalance(session).medalDiff) / ownGames;
  if (!(medalsPerGame > 0 && medalsPerGame <= MAX_MEDALS_PER_GAME)) return [];

  return [{ games: 0, medals: 0 }, ...winnings, { games: ownGames, medals: wonMedals }].map(
    ({ games, medals }) => ({
      games,
      medals: medals - Math.round(games * medalsPerGame),
    }),
  );
}
