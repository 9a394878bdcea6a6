import type { MachineModel } from '@rokuscope/shared';
import type { z } from 'zod';
import type { LabelledSnapshot, PlaySession } from '@/api/generated/client';
import { PlaySession as playSessionSchema } from '@/api/generated/schemas';

export type { LabelledSnapshot, PlaySession };

export const hallTermsSchema = playSessionSchema.pick({
  hallTendency: true,
  lendingRate: true,
  exchangeRate: true,
});

const playSessionSetupSchema = playSessionSchema
  .pick({
    modelId: true,
    modelName: true,
    machineKind: true,
    hallId: true,
    hallName: true,
    unit: true,
    fittedDistribution: true,
    startCounts: true,
  })
  .extend(hallTermsSchema.shape);

export type HallTerms = z.infer<typeof hallTermsSchema>;
export type PlaySessionSetup = z.infer<typeof playSessionSetupSchema>;
export type MachineKind = PlaySession['machineKind'];
export type MachineSelection = Pick<PlaySession, 'modelId' | 'modelName' | 'machineKind'>;

export function createPlaySession(id: string, setup: PlaySessionSetup, startedAt: string): PlaySession {
  return {
    ...getSetup(setup),
    ...setup.startCounts,
    id,
    ownerId: null,
    status: 'active',
    startedAt,
    endedAt: null,
    updatedAt: startedAt,
    koyaku: {},
    entries: [],
    hintCounts: {},
    confirmations: [],
    investment: 0,
    investmentMedals: 0,
    payout: 0,
    machineNotes: '',
    hallNotes: '',
  };
}

/** App version 1.0 stored the second version of a conflict as a session of its own. */
export function isConflictCopy(session: PlaySession): boolean {
  return session.conflictOriginId !== undefined;
}

/** Drops every other field of a whole session. */
export function getSetup(session: PlaySessionSetup): PlaySessionSetup {
  return playSessionSetupSchema.parse(session);
}

export function createMachineSelection({ id, name, kind }: MachineModel): MachineSelection {
  return { modelId: id, modelName: name, machineKind: kind };
}

/** Medals move only between machines of one hall and one rate. */
export function getCarriedMedals(previous: PlaySession | undefined, setup: PlaySessionSetup): number {
  const fields = ['hallId', 'machineKind', 'exchangeRate'] as const;
  return previous && fields.every((field) => previous[field] === setup[field]) ? previous.payout : 0;
}
