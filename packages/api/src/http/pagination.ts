import { z } from 'zod';
import { serialIdSchema } from './common.schemas.ts';

const PAGE_SIZE = 20;

/** The extra row shows whether another page follows. */
export const PAGE_ROW_LIMIT = PAGE_SIZE + 1;

/** The cursor of the first page of a list in descending order. */
export const MAX_SERIAL_ID = '9223372036854775807';

export const pageQuerySchema = z.object({ cursor: serialIdSchema.optional() });

export type Page<Item> = { items: Item[]; nextCursor: string | null };
export type PageQuery = z.infer<typeof pageQuerySchema>;
export type SequencedRow<Item> = Item & { sequence: string };

/** `id` names the OpenAPI component. */
export function createPageSchema<Item>(itemSchema: z.ZodType<Item>, id: string): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() }).meta({ id });
}

/** `rows` come from a query with a limit of `pageSize` + 1. */
export function createPage<CursorKey extends string, Row extends Record<CursorKey, string>>(
  rows: Row[],
  cursorKey: CursorKey,
  pageSize = PAGE_SIZE,
): Page<Row> {
  return {
    items: rows.slice(0, pageSize),
    nextCursor: rows.length > pageSize ? rows[pageSize - 1][cursorKey] : null,
  };
}
