import { getVerdict, type BonusCounts } from '@rokuscope/shared';

type ReleasedDraft = { playReport: (BonusCounts & { probs: number[]; isCountsOnly: boolean }) | null };

/** Gives a draft's play report its verdict and basis, as the server's migration 0180 does for a post. */
export function migratePlayReport(draft: ReleasedDraft): unknown {
  if (!draft.playReport) return draft;
  const { games, big, reg, probs, isCountsOnly } = draft.playReport;
  const basis = isCountsOnly ? 'uniform' : 'unknown';
  return { ...draft, playReport: { games, big, reg, probs, verdict: getVerdict(probs, games), basis } };
}
