import type { HallRow } from '@rokuscope/shared';
import { z } from 'zod';

const optionalIntegerSchema = z.int().nullable();

/** One array per field, so that MAX_HALL_ROWS rows fit a single device record. */
const rowColumnsSchema = z.object({
  modelNames: z.array(z.string()),
  unit: z.array(z.int()),
  modelIndex: z.array(z.int()),
  games: z.array(z.int()),
  diff: z.array(optionalIntegerSchema),
  big: z.array(optionalIntegerSchema),
  reg: z.array(optionalIntegerSchema),
});

/** The statistics are not stored: analyzeHallRows recomputes them under the current catalogue. */
export const hallAnalysisSchema = z.object({
  id: z.string(),
  hallId: z.string(),
  hallName: z.string(),
  date: z.iso.date(),
  table: rowColumnsSchema,
  /** The AI's summary; null until it has answered. */
  summary: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export type HallAnalysis = z.infer<typeof hallAnalysisSchema>;

type RowColumns = HallAnalysis['table'];

export type HallDay = Pick<HallAnalysis, 'hallId' | 'date'>;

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

/** Counts unplayed units too. */
export function countUnitsByModelName(table: RowColumns): { modelName: string; units: number }[] {
  const entries = table.modelNames.map((modelName) => ({ modelName, units: 0 }));
  for (const index of table.modelIndex) entries[index].units += 1;
  return entries;
}
