import type { Counter } from '@rokuscope/shared';
import { replayEntries } from './replay-entries';
import type { EntryLog, PlayCounts } from './session-entry';
import { setEntries } from './set-entries';

/** When 4 hits are expected, the probability of none is under 2%. */
const MAX_EXPECTED_HITS_BEFORE_FIRST = 4;

/** Assumed for a custom counter, whose rate is unknown. */
const DEFAULT_DENOMINATOR = 100;

/** A number is a game count or, for an in-BIG koyaku, the player's own BIGs before counting. */
export type RangeStart = 'sitDown' | 'now' | number;

/**
 * True when `counter` is a koyaku with no count yet, although more than MAX_EXPECTED_HITS_BEFORE_FIRST were
 * expected since sitting down. The player has then probably only just started to count it.
 */
export function isLateFirstTap(log: EntryLog, counter: Counter): boolean {
  const { games, counts } = replayEntries(log);
  if (counter.role !== 'koyaku' || counter.subsetOf || counter.key in counts) return false;
  const { trialsPerBig, denominators } = counter;
  const trials = trialsPerBig
    ? trialsPerBig * (counts.big - log.startCounts.big)
    : games - log.startCounts.games;
  const denominator = denominators.length > 0 ? Math.max(...denominators) : DEFAULT_DENOMINATOR;
  return trials / denominator > MAX_EXPECTED_HITS_BEFORE_FIRST;
}

export function setRangeStart(log: EntryLog, { key, trialsPerBig }: Counter, start: RangeStart): PlayCounts {
  const entries = log.entries.filter((entry) => entry.type !== 'range' || entry.key !== key);
  if (start === 'sitDown') return setEntries(log, entries);
  const unit = trialsPerBig === undefined ? 'games' : 'big';
  return setEntries(log, [...entries, { type: 'range', key, unit, ...(start !== 'now' && { start }) }]);
}
