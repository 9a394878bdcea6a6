import type { HallRow } from '@rokuscope/shared';
import type { HallTable } from './parse-hall-table';
import { getRowWarnings } from './warnings';

/** Adds `addedRows`, each replacing a parsed row of the same unit, and gives `modelName` to rows without a model. */
export function amendHallTable(table: HallTable, addedRows: HallRow[], modelName: string): HallTable {
  const addedUnits = new Set(addedRows.map(({ unit }) => unit));
  const rows = [...addedRows, ...table.rows.filter(({ unit }) => !addedUnits.has(unit))].map((row) =>
    row.modelName === '' ? { ...row, modelName } : row,
  );
  const staleCodes = getRowWarnings(table.rows).map(({ code }) => code);
  const textWarnings = table.warnings.filter(({ code }) => !staleCodes.includes(code));
  return { ...table, rows, warnings: [...textWarnings, ...getRowWarnings(rows)] };
}
