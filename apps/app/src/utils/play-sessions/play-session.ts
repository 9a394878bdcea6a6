import { HALL_TENDENCIES, type MachineModel } from '@rokuscope/shared';
import { z } from 'zod';

const countSchema = z.int().min(0);
const countsByKeySchema = z.record(z.string(), countSchema);
const bonusCountsSchema = z.object({ games: countSchema, big: countSchema, reg: countSchema });
const checkpointSchema = bonusCountsSchema.extend({ koyaku: countsByKeySchema });

export const snapshotSchema = checkpointSchema.extend({
  startCounts: bonusCountsSchema.optional(),
  koyakuGames: countsByKeySchema.optional(),
  unobservedBig: countSchema.optional(),
  settingHintIds: z.array(z.string()).optional(),
  hallTendency: z.enum(HALL_TENDENCIES).optional(),
  settingDistribution: z.array(z.number().positive()).length(6).optional(),
  /** Labels `settingDistribution`; it is no input of the estimate. */
  fittedDayCount: countSchema.optional(),
});

const playCountsSchema = checkpointSchema.extend({
  startCounts: bonusCountsSchema,
  /** The part of `koyaku` that was tapped after the last game-count entry. */
  pendingKoyaku: countsByKeySchema,
  /** The game count at which counting began. Default: startCounts.games. */
  koyakuStartGames: countsByKeySchema,
  /** See PlaySessionSnapshot. */
  unobservedBig: countSchema.optional(),
  /** Confirmed counts at earlier game-count entries, ascending, for the trend. */
  checkpoints: z.array(checkpointSchema),
});

export const hallTermsSchema = z.object({
  hallTendency: z.enum(HALL_TENDENCIES),
  lendingRate: z.number().positive(),
  exchangeRate: z.number().positive(),
});

const playSessionSetupSchema = hallTermsSchema.extend({
  /** Null for a machine outside the catalogue. */
  modelId: z.string().nullable(),
  modelName: z.string(),
  machineKind: z.enum(['slot', 'pachinko']),
  hallId: z.string().nullable(),
  hallName: z.string().nullable(),
  unit: countSchema.nullable(),
  /** A setting distribution fitted from the hall's data. It overrides hallTendency. */
  fittedDistribution: z
    .object({ shares: z.array(z.number().positive()).length(6), dayCount: countSchema })
    .nullable(),
  startCounts: bonusCountsSchema,
});

export const playSessionSchema = playSessionSetupSchema.extend({
  ...playCountsSchema.shape,
  id: z.string(),
  ownerId: z.string().nullable(),
  status: z.enum(['active', 'ended']),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime(),
  settingHintIds: z.array(z.string()),
  investment: countSchema,
  investmentMedals: countSchema,
  payout: countSchema,
  machineNotes: z.string(),
  hallNotes: z.string(),
  /**
   * On an unresolved conflict copy, the id of the session that it diverged from, which may be deleted.
   * It has no default, because a default would change the sync hash of every stored session.
   */
  conflictOriginId: z.string().optional(),
});

export type LabelledSnapshot = z.infer<typeof snapshotSchema>;
export type HallTerms = z.infer<typeof hallTermsSchema>;
export type PlayCounts = z.infer<typeof playCountsSchema>;
export type PlaySessionSetup = z.infer<typeof playSessionSetupSchema>;
export type PlaySession = z.infer<typeof playSessionSchema>;
export type MachineKind = PlaySession['machineKind'];
export type MachineSelection = Pick<PlaySession, 'modelId' | 'modelName' | 'machineKind'>;

export function createPlaySession(id: string, setup: PlaySessionSetup, startedAt: string): PlaySession {
  return {
    ...setup,
    ...setup.startCounts,
    id,
    ownerId: null,
    status: 'active',
    startedAt,
    endedAt: null,
    updatedAt: startedAt,
    koyaku: {},
    pendingKoyaku: {},
    koyakuStartGames: {},
    checkpoints: [],
    settingHintIds: [],
    investment: 0,
    investmentMedals: 0,
    payout: 0,
    machineNotes: '',
    hallNotes: '',
  };
}

export function isConflictCopy(session: PlaySession): boolean {
  return session.conflictOriginId !== undefined;
}

/** Drops every other field of a whole session. */
export function getSetup(session: PlaySessionSetup): PlaySessionSetup {
  return playSessionSetupSchema.parse(session);
}

export function getPlayCounts(session: PlayCounts): PlayCounts {
  return {
    games: session.games,
    big: session.big,
    reg: session.reg,
    koyaku: session.koyaku,
    startCounts: session.startCounts,
    pendingKoyaku: session.pendingKoyaku,
    koyakuStartGames: session.koyakuStartGames,
    unobservedBig: session.unobservedBig,
    checkpoints: session.checkpoints,
  };
}

export function createMachineSelection({ id, name, kind }: MachineModel): MachineSelection {
  return { modelId: id, modelName: name, machineKind: kind };
}

/** Medals move only between machines of one hall and one rate. */
export function getCarriedMedals(previous: PlaySession | undefined, setup: PlaySessionSetup): number {
  const fields = ['hallId', 'machineKind', 'exchangeRate'] as const;
  return previous && fields.every((field) => previous[field] === setup[field]) ? previous.payout : 0;
}
