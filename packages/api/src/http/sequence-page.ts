import { z } from 'zod';

const PAGE_SIZE = 20;

/** The extra row shows whether another page follows. */
export const PAGE_ROW_LIMIT = PAGE_SIZE + 1;

/** A cursor is a `sequence` value; 18 digits always fit in a bigint. */
export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;
export type SequencedRow<Item> = Item & { sequence: string };

export function createPage<Item>(rows: SequencedRow<Item>[]): { items: Item[]; nextCursor: string | null } {
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].sequence : null,
  };
}
