import type { MachineModel } from '@rokuscope/shared';
import type { z } from 'zod';
import type { LabelledSnapshot, PlaySession } from '@/api/generated/client';
import { PlaySession as playSessionSchema } from '@/api/generated/schemas';

export type { LabelledSnapshot, PlaySession };

export const hallDefaultsSchema = playSessionSchema.pick({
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
  .extend(hallDefaultsSchema.shape);

export type HallDefaults = z.infer<typeof hallDefaultsSchema>;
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

/** Returns only the setup fields of `session`, which may be a complete PlaySession. */
export function getSetup(session: PlaySessionSetup): PlaySessionSetup {
  return playSessionSetupSchema.parse(session);
}

export function createMachineSelection({ id, name, kind }: MachineModel): MachineSelection {
  return { modelId: id, modelName: name, machineKind: kind };
}
