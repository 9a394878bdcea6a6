import { z } from 'zod';
import { localizedTextSchema } from '../../http/localized-text.schema.ts';
import { createPageSchema } from '../../http/pagination.ts';

/** No kind counts money spent or time played. */
export const missionKindSchema = z.enum(['visit', 'checkinCount', 'postAtHall']).meta({ id: 'MissionKind' });

const missionSchema = z
  .object({
    id: z.string(),
    title: localizedTextSchema,
    kind: missionKindSchema,
    target: z.int(),
    hallId: z.string().nullable(),
    hallName: z.string().nullable(),
    startsAt: z.string(),
    endsAt: z.string().describe('Exclusive.'),
    rewardPackId: z.string(),
    stockLeft: z.int(),
    count: z.int(),
    state: z.enum(['inProgress', 'done', 'claimed']),
  })
  .meta({ id: 'Mission' });

export const missionListSchema = createPageSchema(missionSchema, 'MissionList');

export type MissionKind = z.infer<typeof missionKindSchema>;
export type Mission = z.infer<typeof missionSchema>;
export type MissionList = z.infer<typeof missionListSchema>;
