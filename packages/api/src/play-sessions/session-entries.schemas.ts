import { z } from 'zod';

const countSchema = z.int().min(0);
const countsByKeySchema = z.record(z.string(), countSchema);
const progressSchema = countsByKeySchema.describe('The count towards a ceiling, by ceiling id.');

const tapsEntrySchema = z
  .object({
    type: z.literal('taps'),
    deferred: countsByKeySchema.describe('Taps that enter the estimate with the next game count.'),
    immediate: countsByKeySchema,
  })
  .describe('Consecutive taps, by count key: big, reg, or the key of a koyaku or custom counter.');

const stepEntrySchema = z
  .object({ type: z.literal('step'), games: countSchema })
  .describe('Games added with the step buttons.');

const totalsEntrySchema = z
  .object({ type: z.literal('totals'), values: z.record(z.string(), countSchema.nullable()) })
  .describe('Typed totals, by count key or "games". Null stops counting a koyaku.');

const rangeEntrySchema = z
  .object({
    type: z.literal('range'),
    key: z.string(),
    unit: z.enum(['games', 'big']),
    start: countSchema
      .optional()
      .describe("A game count, or the player's own BIGs before counting. Default: the entry's position."),
  })
  .describe('Where the counting of a koyaku began, if not at sitting down.');

const seatEntrySchema = z
  .object({ type: z.literal('seat'), games: countSchema, progress: progressSchema })
  .describe('The current game count when the player sat down.');

const currentEntrySchema = z
  .object({
    type: z.literal('current'),
    games: countSchema.optional(),
    progress: progressSchema,
    isBaseline: z.boolean().optional().describe('The current count was unknown before this entry.'),
  })
  .describe('The current game count between two hits.');

const hitEntrySchema = z.object({
  type: z.literal('hit'),
  event: z.enum(['cz', 'bonus', 'big', 'reg', 'at']),
  keys: z.array(z.string()).describe('The count keys that the hit increments.'),
  games: countSchema.optional().describe('The current count of real games. Without it, no count changes.'),
  displayedGames: countSchema.optional().describe('The number on a display that runs ahead of real games.'),
  restartsCount: z.boolean(),
  medals: countSchema.optional(),
  hint: z.object({ groupId: z.string(), optionId: z.string() }).optional(),
});

export const sessionEntrySchema = z
  .discriminatedUnion('type', [
    tapsEntrySchema,
    stepEntrySchema,
    totalsEntrySchema,
    rangeEntrySchema,
    seatEntrySchema,
    currentEntrySchema,
    hitEntrySchema,
  ])
  .meta({ id: 'SessionEntry' });
