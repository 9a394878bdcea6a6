import {
  hasControlCharacters,
  JAPAN_BOUNDS,
  MAX_MACHINE_COUNT,
  parseNumber,
  parseTime,
  PREFECTURE_LATIN_NAMES,
  PREFECTURES,
  type Prefecture,
} from '@rokuscope/shared';
import { z } from 'zod';
import { createTextSchema } from '../http/common.schemas.ts';

/** `parseCell` returns undefined for an invalid value. */
function createCellSchema<Value>(
  expectation: string,
  parseCell: (text: string) => Value | undefined,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const value = parseCell(text);
    if (value !== undefined) return value;
    context.addIssue(`must be ${expectation}`);
    return z.NEVER;
  });
}

/** Degrees have no thousands separator, so a comma is a decimal comma. */
function createDegreesCellSchema(min: number, max: number): z.ZodType<number, string> {
  return createCellSchema(`decimal degrees within Japan (${min} to ${max})`, (text) => {
    const degrees = Number(text.replace(',', '.'));
    return degrees >= min && degrees <= max ? degrees : undefined;
  });
}

export function createNameCellSchema(maxLength: number): z.ZodString {
  return createTextSchema(1, maxLength).refine(
    (text) => !hasControlCharacters(text),
    'must not contain control characters',
  );
}

/** Accepts 東京都, 東京 and Tokyo. */
export function parsePrefecture(text: string | undefined): Prefecture | undefined {
  return PREFECTURES.find((prefecture) =>
    [
      prefecture,
      prefecture.replace(/[都府県]$/, ''),
      PREFECTURE_LATIN_NAMES[prefecture].toLowerCase(),
    ].includes(text?.toLowerCase() ?? ''),
  );
}

export const latitudeCellSchema = createDegreesCellSchema(JAPAN_BOUNDS.minLat, JAPAN_BOUNDS.maxLat);

export const longitudeCellSchema = createDegreesCellSchema(JAPAN_BOUNDS.minLng, JAPAN_BOUNDS.maxLng);

export const timeCellSchema = createCellSchema('a time such as 10:00', parseTime);

export const prefectureCellSchema = createCellSchema('a prefecture such as 東京都', parsePrefecture);

export const countCellSchema = createCellSchema(`an integer from 0 to ${MAX_MACHINE_COUNT}`, (text) => {
  const count = parseNumber(text.replace(/台$/, ''));
  return count !== null && Number.isInteger(count) && count >= 0 && count <= MAX_MACHINE_COUNT
    ? count
    : undefined;
});

export const booleanCellSchema = z.stringbool({
  truthy: ['true', 'yes', 'y', '1', 'はい', '○'],
  falsy: ['false', 'no', 'n', '0', 'いいえ', '×'],
  error: 'must be true or false',
});
