import { MAX_HALL_ADDRESS_LENGTH, MAX_HALL_NAME_LENGTH, parseAddress } from '@rokuscope/shared';
import { z } from 'zod';
import { isDuplicateEntry } from '../halls/hall-matcher.ts';
import { SpatialIndex } from '../halls/spatial-index.ts';
import { catalogIdSchema, createTextSchema } from '../http/common.schemas.ts';
import {
  booleanCellSchema,
  countCellSchema,
  createNameCellSchema,
  latitudeCellSchema,
  longitudeCellSchema,
  prefectureCellSchema,
  timeCellSchema,
} from './cell.schemas.ts';
import type { ImportFile } from './import-file.ts';
import type { ImportedHall } from './merge-halls.ts';
import { createCellError, parseTable } from './parse-table.ts';

const MAX_SOURCE_LENGTH = 300;

const rowSchema = z.object({
  id: catalogIdSchema.optional(),
  name: createNameCellSchema(MAX_HALL_NAME_LENGTH),
  prefecture: prefectureCellSchema.optional(),
  address: createNameCellSchema(MAX_HALL_ADDRESS_LENGTH),
  lat: latitudeCellSchema,
  lng: longitudeCellSchema,
  open_time: timeCellSchema.optional(),
  close_time: timeCellSchema.optional(),
  slot_count: countCellSchema.optional(),
  pachinko_count: countCellSchema.optional(),
  is_location_approximate: booleanCellSchema.default(false),
  is_unconfirmed: booleanCellSchema.default(false),
  source: createTextSchema(1, MAX_SOURCE_LENGTH).default('operator'),
});

const headerAliases = {
  id: ['hall_id', '店舗ID'],
  name: ['hall', 'hall_name', '店名', '店舗名', 'ホール名'],
  prefecture: ['都道府県'],
  address: ['住所', '所在地'],
  lat: ['latitude', '緯度'],
  lng: ['lon', 'longitude', '経度'],
  open_time: ['開店', '開店時間', '開店時刻'],
  close_time: ['閉店', '閉店時間', '閉店時刻'],
  slot_count: ['スロット', 'スロット台数', 'パチスロ台数'],
  pachinko_count: ['パチンコ', 'パチンコ台数'],
  source: ['出典'],
};

function convertRow(file: ImportFile, row: z.output<typeof rowSchema> & { rowNumber: number }): ImportedHall {
  const { prefecture: addressPrefecture, locality } = parseAddress(row.address, null);
  const prefecture = row.prefecture ?? addressPrefecture;
  if (!prefecture)
    throw createCellError(
      file,
      row.rowNumber,
      'prefecture',
      `a value is required, since address (${row.address}) names none`,
    );
  if (addressPrefecture && addressPrefecture !== prefecture)
    throw createCellError(
      file,
      row.rowNumber,
      'prefecture',
      `"${prefecture}" contradicts address (${row.address})`,
    );
  if (!row.open_time !== !row.close_time)
    throw createCellError(
      file,
      row.rowNumber,
      row.open_time ? 'close_time' : 'open_time',
      'open_time and close_time must be given together',
    );
  if (row.open_time && row.open_time === row.close_time)
    throw createCellError(file, row.rowNumber, 'close_time', `"${row.close_time}" equals open_time`);

  return {
    id: row.id,
    name: row.name,
    prefecture,
    address: prefecture + locality,
    lat: row.lat,
    lng: row.lng,
    openTime: row.open_time ?? null,
    closeTime: row.close_time ?? null,
    slotCount: row.slot_count ?? null,
    pachinkoCount: row.pachinko_count ?? null,
    isLocationApproximate: row.is_location_approximate,
    isUnconfirmed: row.is_unconfirmed,
    source: row.source,
  };
}

/** Like parseHallsCsv, but allows several rows with one id, as previous-halls.csv has. */
export function parseHallVersions(file: ImportFile): ImportedHall[] {
  return parseTable(file, { rowSchema, headerAliases }).rows.map((row) => convertRow(file, row));
}

export function parseHallsCsv(file: ImportFile): { halls: ImportedHall[]; warnings: string[] } {
  const { rows, warnings } = parseTable(file, { rowSchema, headerAliases });
  const rowNumbersById = new Map<string | undefined, number>();
  const previousRows = new SpatialIndex<ImportedHall & { rowNumber: number }>();

  const halls = rows.map((row) => {
    const hall = convertRow(file, row);
    const firstRowNumber = hall.id
      ? rowNumbersById.get(hall.id)
      : previousRows.findMatches(hall, isDuplicateEntry).at(0)?.rowNumber;
    if (firstRowNumber)
      throw createCellError(
        file,
        row.rowNumber,
        hall.id ? 'id' : 'name',
        `"${hall.id ?? hall.name}" repeats row ${firstRowNumber}`,
      );
    rowNumbersById.set(hall.id, row.rowNumber);
    previousRows.add({ ...hall, rowNumber: row.rowNumber });
    return hall;
  });
  return { halls, warnings };
}
