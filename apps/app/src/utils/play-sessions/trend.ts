import { getHighProbability, type SlotModel } from '@rokuscope/shared';
import type { PlaySession } from './play-session';
import { createSessionSnapshot, estimateIfValid } from './session-snapshot';

export type TrendPoint = { games: number; highProbability: number };

/** Re-estimates each checkpoint under the session's current hints, tendency and counted koyaku. */
export function getTrend(session: PlaySession, model: SlotModel): TrendPoint[] {
  const { startCounts } = session;
  const checkpoints = session.checkpoints.filter(({ games }) => games > startCounts.games);
  const earlierStates = [{ ...startCounts, koyaku: {} }, ...checkpoints]
    .filter(({ games }) => games < session.games)
    .map((checkpoint) => {
      const countedKoyaku = Object.entries<number>(checkpoint.koyaku).filter(
        ([key]) => key in session.koyaku,
      );
      return { ...session, ...checkpoint, koyaku: Object.fromEntries(countedKoyaku), pendingKoyaku: {} };
    });

  return [...earlierStates, session].flatMap((state) => {
    const estimate = estimateIfValid(model, createSessionSnapshot(state));
    return estimate ? { games: state.games, highProbability: getHighProbability(estimate.probs) } : [];
  });
}
