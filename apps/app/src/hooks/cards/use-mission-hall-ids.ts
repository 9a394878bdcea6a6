import { useMissions } from './use-missions';

/** Returns the ids of the halls that have a mission of their own whose reward is still available. */
export function useMissionHallIds(): Set<string> {
  const { data: missions = [] } = useMissions();
  return new Set(
    missions
      .filter((mission) => mission.state !== 'claimed' && mission.stockLeft > 0)
      .flatMap((mission) => mission.hallId ?? []),
  );
}
