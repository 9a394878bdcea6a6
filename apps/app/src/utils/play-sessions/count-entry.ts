import { getCount, parseNumber, type Counter } from '@rokuscope/shared';
import { setGames, setKoyakuCount, startCounting, stopCounting } from './counting';
import type { PlayCounts } from './play-session';

/** Validated text by field name. A field that is absent keeps its count. */
export type CountEntry = Record<string, string>;

export function getCountFieldName(counter: Counter): string {
  return counter.role === 'koyaku' ? counter.key : counter.role;
}

export function createCountEntry(counts: PlayCounts, counters: Counter[]): CountEntry {
  const fields = counters.map((counter) => [
    getCountFieldName(counter),
    String(getCount(counts, counter) ?? ''),
  ]);
  return { games: String(counts.games), ...Object.fromEntries(fields) };
}

/** Applies only the fields that differ from `previous`, so that untouched koyaku keep their start and pending taps. */
export function applyCountEntry(previous: PlayCounts, counters: Counter[], entry: CountEntry): PlayCounts {
  let counts = previous;
  for (const counter of counters) {
    const text = entry[getCountFieldName(counter)];
    if (text === undefined) continue;
    const count = parseNumber(text) ?? undefined;
    if (count === getCount(previous, counter)) continue;

    if (counter.role !== 'koyaku') counts = { ...counts, [counter.role]: count ?? 0 };
    else if (count === undefined) counts = stopCounting(counts, counters, counter);
    else counts = setKoyakuCount(startCounting(counts, counters, counter), counter, count);
  }
  const games = parseNumber(entry.games ?? '') ?? previous.games;
  return games === previous.games ? counts : setGames(counts, counters, games);
}
