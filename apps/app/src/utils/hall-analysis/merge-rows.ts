import type { HallRow } from '@rokuscope/shared';

/**
 * Fills the missing counts of `later` from `earlier` only when their games are equal. Otherwise the rows were
 * recorded at different times of day, and their counts must not be mixed.
 */
function mergeRow(earlier: HallRow, later: HallRow): HallRow {
  const modelName = later.modelName || earlier.modelName;
  if (earlier.games !== later.games) return { ...later, modelName };
  return {
    ...later,
    modelName,
    diff: later.diff ?? earlier.diff,
    big: later.big ?? earlier.big,
    reg: later.reg ?? earlier.reg,
  };
}

/** Combines two tables of one hall and date. A unit that both have takes its counts from `laterRows`. */
export function mergeRows(earlierRows: HallRow[], laterRows: HallRow[]): HallRow[] {
  const rowsByUnit = new Map(earlierRows.map((row) => [row.unit, row]));
  for (const row of laterRows) {
    const earlierRow = rowsByUnit.get(row.unit);
    rowsByUnit.set(row.unit, earlierRow ? mergeRow(earlierRow, row) : row);
  }
  return [...rowsByUnit.values()];
}
