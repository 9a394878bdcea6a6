import type { HallRow } from '@rokuscope/shared';
import type { HallTable } from './parse-hall-table';
import { getRowWarnings } from './warnings';

/** Adds `formRows`, each replacing a parsed row of the same unit, and gives `modelName` to rows without a model. */
export function amendHallTable(table: HallTable, formRows: HallRow[], modelName: string): HallTable {
  const formUnits = new Set(formRows.map(({ unit }) => unit));
  const rows = [...formRows, ...table.rows.filter(({ unit }) => !formUnits.has(unit))].map((row) =>
    row.modelName === '' ? { ...row, modelName } : row,
  );
  const staleCodes = getRowWarnings(table.rows).map(({ code }) => code);
  const textWarnings = table.warnings.filter(({ code }) => !staleCodes.includes(code));
  return { ...table, rows, warnings: [...textWarnings, ...getRowWarnings(rows)] };
}
