import { playSessionCollection } from '@/stores/play-sessions/play-sessions';
import type { MachineSelection } from '@/utils/play-sessions/play-session';
import { sortNewestFirst } from '@/utils/sort-newest-first';
import { useRecords } from '@/hooks/use-records';

const MAX_RECENT_MACHINES = 5;

export function useRecentMachines(): MachineSelection[] {
  const sessions = sortNewestFirst(useRecords(playSessionCollection), ({ startedAt }) => startedAt);
  const machines = new Map(
    sessions.map(({ modelId, modelName, machineKind }) => [
      modelId ?? `${machineKind}:${modelName}`,
      { modelId, modelName, machineKind },
    ]),
  );
  return [...machines.values()].slice(0, MAX_RECENT_MACHINES);
}
