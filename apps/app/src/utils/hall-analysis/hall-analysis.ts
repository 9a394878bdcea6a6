import type { HallRow } from '@rokuscope/shared';
import type { HallAnalysis } from '@/api/generated/client';
import type { HallReference } from '@/utils/halls/hall-reference';

/** The statistics are not stored: analyzeHallRows recomputes them under the current catalogue. */
export type { HallAnalysis };

type RowColumns = HallAnalysis['table'];

export type HallDay = Pick<HallAnalysis, 'hallId' | 'date'>;

export type HallDayRows = { hall: HallReference; date: string; rows: HallRow[] };

export function isSameHallDay(left: HallDay, right: HallDay): boolean {
  return left.hallId === right.hallId && left.date === right.date;
}

export function packRows(rows: HallRow[]): RowColumns {
  const modelNames = [...new Set(rows.map(({ modelName }) => modelName))];
  const indexesByName = new Map(modelNames.map((name, index) => [name, index]));
  return {
    modelNames,
    unit: rows.map(({ unit }) => unit),
    modelIndex: rows.map(({ modelName }) => indexesByName.get(modelName) ?? 0),
    games: rows.map(({ games }) => games),
    diff: rows.map(({ diff }) => diff),
    big: rows.map(({ big }) => big ?? null),
    reg: rows.map(({ reg }) => reg ?? null),
  };
}

export function unpackRows(table: RowColumns): HallRow[] {
  return table.unit.map((unit, index) => ({
    unit,
    modelName: table.modelNames[table.modelIndex[index]],
    games: table.games[index],
    diff: table.diff[index],
    big: table.big[index] ?? undefined,
    reg: table.reg[index] ?? undefined,
  }));
}

/** Returns the number of units per model name, unplayed units included. */
export function countUnitsByModelName(table: RowColumns): { modelName: string; units: number }[] {
  const entries = table.modelNames.map((modelName) => ({ modelName, units: 0 }));
  for (const index of table.modelIndex) entries[index].units += 1;
  return entries;
}
