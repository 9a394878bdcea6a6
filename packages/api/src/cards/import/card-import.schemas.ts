import { z } from 'zod';
import { catalogIdSchema } from '../../http/common.schemas.ts';
import { localizedTextSchema } from '../../http/localized-text.schema.ts';
import { RARITIES, rarityPercentsSchema, raritySchema } from '../cards.schemas.ts';
import { missionKindSchema } from '../missions/missions.schemas.ts';

const MAX_STOCK = 100_000_000;
const MAX_CARDS_PER_PACK = 9;
const MAX_TARGET = 1000;

const timeSchema = z.iso.datetime({
  offset: true,
  error: 'must be a time with an offset, such as 2027-02-01T00:00:00+09:00',
});

function createListSchema<Item extends z.ZodType<{ id: string }>>(itemSchema: Item): z.ZodArray<Item> {
  return z.array(itemSchema).superRefine((items, context) => {
    const ids = items.map((item) => item.id);
    const repeatedId = ids.find((id, index) => ids.indexOf(id) !== index);
    if (repeatedId) context.addIssue(`id (${repeatedId}) is repeated`);
  });
}

const cardSchema = z.strictObject({
  id: catalogIdSchema,
  rarity: raritySchema,
  image: z.string().min(1),
  name: localizedTextSchema,
  description: localizedTextSchema,
});

const packSchema = z
  .strictObject({
    id: catalogIdSchema,
    series: localizedTextSchema,
    stockTotal: z.int().min(0).max(MAX_STOCK),
    cardsPerPack: z.int().min(1).max(MAX_CARDS_PER_PACK),
    rarityPercents: rarityPercentsSchema.refine(({ N, R, SR }) => N + R + SR === 100, 'must sum to 100'),
    cards: createListSchema(cardSchema),
  })
  .refine(
    ({ rarityPercents, cards }) =>
      RARITIES.every(
        (rarity) => cards.some((card) => card.rarity === rarity) === Boolean(rarityPercents[rarity]),
      ),
    'rarityPercents must be above 0 for exactly the rarities that have cards',
  );

const missionSchema = z
  .strictObject({
    id: catalogIdSchema,
    title: localizedTextSchema,
    kind: missionKindSchema,
    target: z.int().min(1).max(MAX_TARGET),
    hallId: catalogIdSchema.nullable().default(null),
    startsAt: timeSchema,
    endsAt: timeSchema,
    rewardPackId: catalogIdSchema,
  })
  .refine(
    ({ startsAt, endsAt }) => Date.parse(startsAt) < Date.parse(endsAt),
    'endsAt must be after startsAt',
  )
  .refine(
    ({ kind, hallId, target }) => kind !== 'visit' || hallId === null || target === 1,
    'target must be 1 for a visit mission with a hallId, because visit counts distinct halls',
  );

export const cardImportSchema = z.strictObject({
  packs: createListSchema(packSchema).default([]),
  missions: createListSchema(missionSchema).default([]),
});

export type CardDefinition = z.infer<typeof cardSchema>;
export type PackDefinition = z.infer<typeof packSchema>;
export type MissionDefinition = z.infer<typeof missionSchema>;
