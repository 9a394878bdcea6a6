import type { BonusCounts } from '@rokuscope/shared';
import type { EntryLog, HitEntry, SessionEntry, TypedTotals } from './session-entry';

/** The totals after an entry that states a game count. */
export type Reading = { entryIndex: number; games: number; counts: Record<string, number> };

export type CountState = {
  games: number;
  /** By count key, including pending taps. A koyaku without a key is not counted. */
  counts: Record<string, number>;
  /** Taps whose games have not been entered yet. */
  pendingCounts: Record<string, number>;
  /** The game count at which counting began, for each koyaku that is not counted from sitting down. */
  startGames: Record<string, number>;
  unobservedBig?: number;
  /** The games since the machine's count last restarted. Typed totals leave it unknown. */
  currentGames?: number;
  readings: Reading[];
  /** The indexes of the entries whose current count shows that a hit before them was not logged. */
  unloggedHitIndexes: Set<number>;
};

type Baseline = {
  games: number;
  currentGames?: number;
  /** True when a logged hit set the baseline. A lower count then means that this hit restarted the count. */
  isAtHit?: boolean;
  /** The index that was added to `unloggedHitIndexes` for a count below this baseline. */
  unloggedHitIndex?: number;
};

type ReplayState = CountState & {
  /**
   * The total and the current count at the last hit, seat or totals entry. A later current count sets the total to
   * `games` plus its distance from `currentGames`.
   */
  baseline: Baseline;
  hasHitLog: boolean;
};

function setBaseline(state: ReplayState, currentGames: number | undefined): void {
  state.currentGames = currentGames;
  state.baseline = { games: state.games, currentGames };
}

/** Sets the baseline's current count to the total while the day has no hit, and otherwise to unknown. */
function inferBaseline(state: ReplayState): void {
  const hasHits = state.hasHitLog || state.counts.big + state.counts.reg > 0;
  setBaseline(state, hasHits ? undefined : state.games);
}

/** If `currentGames` is below the baseline's, the machine's count has restarted, so all of it is added. */
function advanceCurrentGames(state: ReplayState, currentGames: number): void {
  const { games, currentGames: baselineGames = 0 } = state.baseline;
  state.games = games + (currentGames >= baselineGames ? currentGames - baselineGames : currentGames);
  state.currentGames = currentGames;
}

/** Records the first count below the baseline. A later count that is not below it shows that one to be a typo. */
function detectUnloggedHit(state: ReplayState, currentGames: number, entryIndex: number): void {
  const { baseline, unloggedHitIndexes } = state;
  if (baseline.isAtHit) return;
  if (currentGames < (baseline.currentGames ?? 0)) {
    baseline.unloggedHitIndex ??= entryIndex;
    unloggedHitIndexes.add(baseline.unloggedHitIndex);
  } else if (baseline.unloggedHitIndex !== undefined) {
    unloggedHitIndexes.delete(baseline.unloggedHitIndex);
    baseline.unloggedHitIndex = undefined;
  }
}

function incrementCounts(target: Record<string, number>, counts: Record<string, number>): void {
  for (const key in counts) target[key] = (target[key] ?? 0) + counts[key];
}

function applyTotals(state: ReplayState, { games, ...counts }: TypedTotals): void {
  for (const [key, count] of Object.entries(counts)) {
    if (count === null) {
      delete state.counts[key];
      delete state.pendingCounts[key];
      delete state.startGames[key];
      continue;
    }
    // A typed count first corrects the pending taps, so the confirmed count changes only when they reach 0.
    if (state.pendingCounts[key] > 0)
      state.pendingCounts[key] = Math.max(0, state.pendingCounts[key] + count - state.counts[key]);
    state.counts[key] = count;
  }
  state.games = games ?? state.games;
  if (games !== undefined || 'big' in counts) inferBaseline(state);
}

function applyHit(state: ReplayState, { games, keys, restartsCount }: HitEntry): void {
  if (games !== undefined) {
    advanceCurrentGames(state, games);
    for (const key of keys) incrementCounts(state.counts, { [key]: 1 });
  }
  setBaseline(state, restartsCount ? 0 : state.currentGames);
  state.baseline.isAtHit = true;
  state.hasHitLog = true;
}

function applyEntry(state: ReplayState, entry: SessionEntry, startCounts: BonusCounts): void {
  switch (entry.type) {
    case 'taps':
      incrementCounts(state.counts, entry.immediate);
      incrementCounts(state.counts, entry.deferred);
      incrementCounts(state.pendingCounts, entry.deferred);
      break;
    case 'step':
      applyTotals(state, { games: state.games + entry.games });
      break;
    case 'totals':
      applyTotals(state, entry.values);
      break;
    case 'range':
      if (entry.unit === 'games') state.startGames[entry.key] = entry.start ?? state.games;
      // Subtract 1, because the current BIG's games count as trials.
      else state.unobservedBig = entry.start ?? Math.max(0, state.counts.big - startCounts.big - 1);
      break;
    case 'seat':
      setBaseline(state, entry.games);
      state.hasHitLog = true;
      break;
    case 'current':
      if (entry.games === undefined) break;
      if (state.baseline.currentGames === undefined) setBaseline(state, entry.games);
      else advanceCurrentGames(state, entry.games);
      break;
    case 'hit':
      applyHit(state, entry);
  }
}

export function hasGameCount(entry: SessionEntry): boolean {
  if (entry.type === 'totals') return 'games' in entry.values;
  return entry.type !== 'seat' && 'games' in entry && entry.games !== undefined;
}

/**
 * Confirms the pending taps of each koyaku whose count does not exceed its trials, and appends the confirmed totals
 * to `readings`.
 */
function addReading(state: ReplayState, entryIndex: number, startCounts: BonusCounts): void {
  const counts = { ...state.counts };
  for (const key in state.pendingCounts) {
    const trials = state.games - (state.startGames[key] ?? startCounts.games);
    if (counts[key] <= trials) state.pendingCounts[key] = 0;
    counts[key] -= state.pendingCounts[key];
  }
  state.readings.push({ entryIndex, games: state.games, counts });
}

/** Caches replayEntries, which one render calls many times with the same `entries`. */
const statesByEntries = new WeakMap<SessionEntry[], { startCounts: BonusCounts; state: CountState }>();

/** Derives the totals by applying `entries` in order. The result is cached and must not be mutated. */
export function replayEntries({ startCounts, entries }: EntryLog): CountState {
  const cached = statesByEntries.get(entries);
  if (cached?.startCounts === startCounts) return cached.state;

  const { games, big, reg } = startCounts;
  const state: ReplayState = {
    games,
    counts: { big, reg },
    pendingCounts: {},
    startGames: {},
    readings: [],
    unloggedHitIndexes: new Set(),
    baseline: { games },
    hasHitLog: false,
  };
  inferBaseline(state);
  entries.forEach((entry, entryIndex) => {
    if ((entry.type === 'current' || entry.type === 'hit') && entry.games !== undefined)
      detectUnloggedHit(state, entry.games, entryIndex);
    applyEntry(state, entry, startCounts);
    if (hasGameCount(entry)) addReading(state, entryIndex, startCounts);
  });
  statesByEntries.set(entries, { startCounts, state });
  return state;
}

/** Returns the total game count after each entry. */
export function listTotalGames(log: EntryLog): number[] {
  const gamesByIndex = new Map(
    replayEntries(log).readings.map(({ entryIndex, games }) => [entryIndex, games]),
  );
  let totalGames = log.startCounts.games;
  return log.entries.map((_, entryIndex) => (totalGames = gamesByIndex.get(entryIndex) ?? totalGames));
}

/**
 * Returns the bonuses counted since the last game count, whose games are probably not entered yet. Returns 0 when
 * that game count had no bonus, because the player is then probably copying the hall's data counter.
 */
export function countBonusesSinceGameEntry(log: EntryLog): number {
  const { counts, readings } = replayEntries(log);
  const { big, reg } = readings.at(-1)?.counts ?? log.startCounts;
  return big + reg > 0 ? counts.big + counts.reg - big - reg : 0;
}

/** True when the estimate includes at least two bonuses without their games, and is therefore too high. */
export function isEstimateInflated(log: EntryLog): boolean {
  return countBonusesSinceGameEntry(log) > 1;
}

export function isGameCountOutdated(log: EntryLog): boolean {
  const tapCounts = Object.values(replayEntries(log).pendingCounts);
  return tapCounts.some((tapCount) => tapCount > 0) || countBonusesSinceGameEntry(log) > 0;
}
