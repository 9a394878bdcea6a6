import { createStationKeyword } from '@rokuscope/shared';
import { z } from 'zod';
import { prefectureSchema } from '../halls/halls.schemas.ts';
import type { StationRecord } from '../halls/stations.repository.ts';
import { countCellSchema, latitudeCellSchema, longitudeCellSchema } from './cell.schemas.ts';
import { getHangulSpellings } from './hangul-spellings.ts';
import type { ImportFile } from './import-file.ts';
import { parseTable } from './parse-table.ts';

const rowSchema = z.object({
  id: z.coerce.number().int(),
  name: z.string(),
  name_latin: z.string().optional(),
  aliases: z.string().optional(),
  prefecture: prefectureSchema,
  lat: latitudeCellSchema,
  lng: longitudeCellSchema,
  line_count: countCellSchema,
});

/** Reads the file that tools/basemap writes. */
export function parseStationsCsv(file: ImportFile): StationRecord[] {
  return parseTable(file, { rowSchema }).rows.map((row) => ({
    id: row.id,
    name: row.name,
    nameLatin: row.name_latin ?? null,
    prefecture: row.prefecture,
    lat: row.lat,
    lng: row.lng,
    lineCount: row.line_count,
    keywords: [
      row.name,
      ...(row.aliases?.split(';') ?? []),
      ...(row.name_latin ? getHangulSpellings(row.name_latin) : []),
    ].map(createStationKeyword),
  }));
}
