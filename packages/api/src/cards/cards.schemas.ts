import { z } from 'zod';
import { localizedTextSchema } from '../http/localized-text.schema.ts';

/** From the most common to the rarest. */
export const RARITIES = ['N', 'R', 'SR'] as const;

export const raritySchema = z.enum(RARITIES).meta({ id: 'Rarity' });

const percentSchema = z.int().min(0).max(100);

export const rarityPercentsSchema = z
  .object({ N: percentSchema, R: percentSchema, SR: percentSchema })
  .meta({ id: 'RarityPercents' });

const cardSchema = z.object({
  id: z.string(),
  packId: z.string(),
  number: z.int(),
  name: localizedTextSchema,
  description: localizedTextSchema,
  rarity: raritySchema,
  imageUrl: z.string().describe("Relative to the API's address."),
});

const collectionCardSchema = cardSchema
  .extend({ ownedCount: z.int(), obtainedAt: z.string().nullable() })
  .meta({ id: 'CollectionCard' });

const drawnCardSchema = cardSchema.extend({ isNew: z.boolean() }).meta({ id: 'DrawnCard' });

const cardPackSchema = z.object({
  id: z.string(),
  series: localizedTextSchema,
  stockTotal: z.int(),
  stockLeft: z.int(),
  cardsPerPack: z.int(),
  rarityPercents: rarityPercentsSchema,
});

export const ownedPackSchema = z
  .object({ id: z.string(), packId: z.string(), series: localizedTextSchema })
  .meta({ id: 'OwnedPack' });

export const cardCollectionSchema = z
  .object({
    unopenedPacks: z.array(ownedPackSchema),
    packs: z.array(cardPackSchema.extend({ cards: z.array(collectionCardSchema) }).meta({ id: 'CardPack' })),
  })
  .meta({ id: 'CardCollection' });

export const packOpeningSchema = z.object({ cards: z.array(drawnCardSchema) }).meta({ id: 'PackOpening' });

export type Rarity = z.infer<typeof raritySchema>;
export type CollectionCard = z.infer<typeof collectionCardSchema>;
export type DrawnCard = z.infer<typeof drawnCardSchema>;
export type CardPack = z.infer<typeof cardPackSchema>;
export type OwnedPack = z.infer<typeof ownedPackSchema>;
export type CardCollection = z.infer<typeof cardCollectionSchema>;
export type PackOpening = z.infer<typeof packOpeningSchema>;
