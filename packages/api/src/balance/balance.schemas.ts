import { SETTLEMENTS } from '@rokuscope/shared';
import { z } from 'zod';
import { createSyncOpenApiSchemas } from '../sync/sync-openapi.schemas.ts';
import type { RecordKind } from '../sync/plan-upload.ts';

const amountSchema = z.int().min(0);
const lendingRateSchema = z.number().positive().describe('Medals lent per 1,000 yen.');

const spinReadingSchema = z
  .object({
    type: z
      .enum(['spins', 'jackpot', 'resume'])
      .describe("Normal play leads up to 'spins' and 'jackpot'. 'resume' follows the end of a jackpot."),
    displayedSpins: amountSchema,
    investment: amountSchema.describe('Cash spent so far, in yen.'),
    ownBalls: amountSchema.describe('Balls carried or replayed so far.'),
    heldBalls: amountSchema,
  })
  .meta({ id: 'SpinReading' });

/** The fields of a play session that the balance book and the pachinko spin rate read. */
export const MONEY_FIELDS = {
  lendingRate: lendingRateSchema,
  exchangeRate: z.number().positive().describe('Medals exchanged per 100 yen.'),
  investment: amountSchema.describe('Cash spent, in yen.'),
  investmentMedals: amountSchema.describe('Medals carried to this machine.'),
  replayedMedals: amountSchema.optional().describe("Medals withdrawn from the hall's stored medals."),
  payout: amountSchema.describe('Medals in hand.'),
  isPayoutTyped: z.boolean().optional().describe('Absent while payout is only the prefilled carry.'),
  receivedYen: amountSchema.optional().describe('The cash received for payout. It overrides exchangeRate.'),
  settlement: z.enum(SETTLEMENTS).optional().describe('What the player did with payout at the end.'),

  tags: z.array(z.string()).optional(),
  memo: z.string().optional(),
  isResultOnly: z.boolean().optional().describe('True for a result that was entered without a counter.'),
  importedAt: z.iso.datetime().optional().describe('Identifies the CSV import that created the session.'),

  spinReadings: z.array(spinReadingSchema).optional().describe('Pachinko only, in the order entered.'),
  borderSpinRate: z.number().positive().optional().describe("Overrides the catalogue's border."),
};

const storedMedalAdjustmentSchema = z
  .object({
    id: z.string(),
    hallId: z.string().nullable(),
    hallName: z.string().nullable(),
    machineKind: z.enum(['slot', 'pachinko']),
    lendingRate: lendingRateSchema,
    medalChange: z.int().describe("Added to the stored medals that follow from the hall's play sessions."),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'StoredMedalAdjustment' });

export const STORED_MEDAL_ADJUSTMENT_SYNC = createSyncOpenApiSchemas(storedMedalAdjustmentSchema);

export const STORED_MEDAL_ADJUSTMENT_KIND: RecordKind = {
  name: 'stored_medal_adjustment',
  maxBytes: 4000,
  schema: storedMedalAdjustmentSchema,
};
