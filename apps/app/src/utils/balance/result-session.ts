import { DEFAULT_BALL_RATES, DEFAULT_MEDAL_RATES } from '@rokuscope/shared';
import {
  createPlaySession,
  type MachineSelection,
  type PlaySession,
} from '@/utils/play-sessions/play-session';

export const NO_MACHINE: MachineSelection = { modelId: null, modelName: '', machineKind: 'slot' };

export type ResultFields = Partial<PlaySession> & Pick<PlaySession, 'id' | 'startedAt'>;

/** Returns an ended session without counts. */
export function createResultSession(fields: ResultFields): PlaySession {
  const setup = {
    ...NO_MACHINE,
    ...(fields.machineKind === 'pachinko' ? DEFAULT_BALL_RATES : DEFAULT_MEDAL_RATES),
    hallId: null,
    hallName: null,
    unit: null,
    fittedDistribution: null,
    startCounts: { games: 0, big: 0, reg: 0 },
  };
  return {
    ...createPlaySession(fields.id, setup, fields.startedAt),
    status: 'ended',
    isResultOnly: true,
    ...fields,
  };
}
