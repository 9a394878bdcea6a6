import type { z } from 'zod';

export type RecordFormat<Value> = {
  schema: z.ZodType<Value>;
  /** migrations[n] converts format version n + 1 to n + 2. Append one whenever `schema` changes incompatibly. */
  migrations?: ((data: unknown) => unknown)[];
};

export function encodeRecord<Value>({ migrations = [] }: RecordFormat<Value>, value: Value): string {
  return JSON.stringify({ version: migrations.length + 1, data: value });
}

/** Returns undefined when `text` is corrupt or was written by a newer format version. */
export function decodeRecord<Value>(
  { schema, migrations = [] }: RecordFormat<Value>,
  text: string,
): Value | undefined {
  try {
    const { version, data } = JSON.parse(text) as { version: number; data: unknown };
    if (!(version >= 1 && version <= migrations.length + 1)) return undefined;
    return schema.parse(migrations.slice(version - 1).reduce((value, migrate) => migrate(value), data));
  } catch {
    return undefined;
  }
}
