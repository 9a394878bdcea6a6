import { parseNumber, PREFECTURE_LATIN_NAMES, PREFECTURES, type Prefecture } from '@rokuscope/shared';
import { z } from 'zod';

const MAX_MACHINE_COUNT = 9999;
/** Halls write a closing time after midnight as, for example, 25:00. */
const MAX_HOUR = 29;
const TIME_PATTERN =
  /^(?<prefix>午前|午後)?(?<hour>\d{1,2})(?:[:時](?<minute>[0-5]\d)(?::00|分)?|時)(?<suffix>am|pm)?$/i;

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

/** Returns HH:MM. */
export function parseTime(text: string): string | undefined {
  const groups = TIME_PATTERN.exec(text.replaceAll(' ', ''))?.groups;
  if (!groups) return undefined;
  const period = groups.prefix ?? groups.suffix;
  let hour = Number(groups.hour);
  if (hour > (period ? 12 : MAX_HOUR)) return undefined;
  if (period) hour = (hour % 12) + (/午後|pm/i.test(period) ? 12 : 0);
  return `${String(hour % 24).padStart(2, '0')}:${groups.minute ?? '00'}`;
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

export const latitudeCellSchema = createDegreesCellSchema(20, 46);

export const longitudeCellSchema = createDegreesCellSchema(122, 154);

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
