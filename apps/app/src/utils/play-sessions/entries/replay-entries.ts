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
};

type ReplayState = CountState & {
  /** The total and the current count at the last hit, from which the next current count adds games. */
  baseline: { games: number; currentGames?: number };
  hasHitLog: boolean;
};

function setBaseline(state: ReplayState, currentGames: number | undefined): void {
  state.currentGames = currentGames;
  state.baseline = { games: state.games, currentGames };
}

/** Before the first hit of the day, the current count equals the total. */
function inferBaseline(state: ReplayState): void {
  const hasHits = state.hasHitLog || state.counts.big + state.counts.reg > 0;
  setBaseline(state, hasHits ? undefined : state.games);
}

/** A count below the baseline has restarted in between. */
function advanceCurrentGames(state: ReplayState, currentGames: number): void {
  const { games, currentGames: baselineGames = 0 } = state.baseline;
  state.games = games + (currentGames >= baselineGames ? currentGames - baselineGames : currentGames);
  state.currentGames = currentGames;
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
    // While taps are pending, the difference belongs to them.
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

/** Confirms the pending taps of each koyaku whose count fits in its games, and stores the confirmed totals. */
function addReading(state: ReplayState, entryIndex: number, startCounts: BonusCounts): void {
  const counts = { ...state.counts };
  for (const key in state.pendingCounts) {
    const trials = state.games - (state.startGames[key] ?? startCounts.games);
    if (counts[key] <= trials) state.pendingCounts[key] = 0;
    counts[key] -= state.pendingCounts[key];
  }
  state.readings.push({ entryIndex, games: state.games, counts });
}

/** One render reads the state of the same entries many times. */
const statesByEntries = new WeakMap<SessionEntry[], { startCounts: BonusCounts; state: CountState }>();

/** Needs no machine model: each entry names the counts that it changes. */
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
    baseline: { games },
    hasHitLog: false,
  };
  inferBaseline(state);
  entries.forEach((entry, entryIndex) => {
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
 * The bonuses counted since the last game count, whose games are probably missing. A game count without any bonus
 * is ignored: the player is then copying the hall's counter.
 */
export function countBonusesSinceGameEntry(log: EntryLog): number {
  const { counts, readings } = replayEntries(log);
  const { big, reg } = readings.at(-1)?.counts ?? log.startCounts;
  return big + reg > 0 ? counts.big + counts.reg - big - reg : 0;
}

export function isGameCountOutdated(log: EntryLog): boolean {
  const tapCounts = Object.values(replayEntries(log).pendingCounts);
  return tapCounts.some((tapCount) => tapCount > 0) || countBonusesSinceGameEntry(log) > 0;
}
