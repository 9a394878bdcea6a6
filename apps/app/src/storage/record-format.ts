import type { z } from 'zod';

export type RecordFormat<Value> = {
  schema: z.ZodType<Value>;
  /** migrations[n] converts format version n + 1 to n + 2. Append one whenever `schema` changes incompatibly. */
  migrations?: ((data: unknown) => unknown)[];
};

export function getFormatVersion({ migrations = [] }: RecordFormat<unknown>): number {
  return migrations.length + 1;
}

export function encodeRecord<Value>(format: RecordFormat<Value>, value: Value): string {
  return JSON.stringify({ version: getFormatVersion(format), data: value });
}

/** Returns undefined when `data` is invalid or `version` is newer than `format`. */
export function parseRecord<Value>(
  format: RecordFormat<Value>,
  version: number,
  data: unknown,
): Value | undefined {
  if (!(version >= 1 && version <= getFormatVersion(format))) return undefined;
  const { schema, migrations = [] } = format;
  return schema.safeParse(migrations.slice(version - 1).reduce((value, migrate) => migrate(value), data))
    .data;
}

/** Returns undefined when `text` is corrupt or was written by a newer format version. */
export function decodeRecord<Value>(format: RecordFormat<Value>, text: string): Value | undefined {
  try {
    const { version, data } = JSON.parse(text) as { version: number; data: unknown };
    return parseRecord(format, version, data);
  } catch {
    return undefined;
  }
}
