import { isPlayed, MIN_PLAYED_ROWS, type HallRow } from '@rokuscope/shared';
import type { HallReference } from '@/utils/halls/hall-reference';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { mergeRows } from './merge-rows';
import type { TableRow } from './table/line-reader';

/** The rows that will be saved under one hall and date. `hall` is null until the player has chosen one. */
export type InputDay = { hall: HallReference | null; date: string; rows: HallRow[] };

/**
 * Returns the distinct values of `field`. It reads only each table's first row, because a table has one hall and
 * date.
 */
export function listStatedValues(tables: TableRow[][], field: 'date' | 'hallName'): string[] {
  return [...new Set(tables.flatMap(([row]) => row[field] ?? []))];
}

/** Merges the tables that `getDestination` assigns to one hall and date. A later table overrides an earlier one. */
export function collectInputDays(
  tables: TableRow[][],
  getDestination: (firstRow: TableRow) => Omit<InputDay, 'rows'>,
): InputDay[] {
  const days = new Map<string, InputDay>();
  for (const rows of tables) {
    const { hall, date } = getDestination(rows[0]);
    const dayKey = `${date}/${hall?.id}`;
    const earlierRows = days.get(dayKey)?.rows;
    days.set(dayKey, { hall, date, rows: earlierRows ? mergeRows(earlierRows, rows) : rows });
  }
  return sortNewestFirst([...days.values()], ({ date }) => date);
}

export function hasEnoughRows({ rows }: Pick<InputDay, 'rows'>): boolean {
  let playedCount = 0;
  for (const row of rows) {
    if (isPlayed(row)) playedCount += 1;
    if (playedCount === MIN_PLAYED_ROWS) return true;
  }
  return false;
}
