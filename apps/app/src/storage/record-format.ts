import type { z } from 'zod';

export type RecordFormat<Value> = {
  /**
   * Used for validation only. The parsed output is discarded, so unknown fields are kept and defaults are not
   * applied.
   */
  schema: z.ZodType<Value, Value>;
  /** migrations[n] converts format version n + 1 to n + 2. A new optional field needs none. */
  migrations?: ((data: never) => unknown)[];
};

export function getFormatVersion({ migrations = [] }: Pick<RecordFormat<never>, 'migrations'>): number {
  return migrations.length + 1;
}

/** Returns undefined when `data` is invalid or `version` is newer than `format`. */
export function parseRecord<Value>(
  format: RecordFormat<Value>,
  version: number,
  data: unknown,
): Value | undefined {
  if (!(version >= 1 && version <= getFormatVersion(format))) return undefined;
  const { schema, migrations = [] } = format;
  try {
    const record = migrations.slice(version - 1).reduce((value, migrate) => migrate(value as never), data);
    return schema.safeParse(record).success ? (record as Value) : undefined;
  } catch {
    // A migration throws on data that does not have its input format.
    return undefined;
  }
}

type Envelope = { version: number; data: unknown };

/** Returns undefined when `text` is not JSON. */
export function parseEnvelope<Fields>(text: string): (Envelope & Fields) | undefined {
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}
