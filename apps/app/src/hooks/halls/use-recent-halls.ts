import { useRecentSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useRecords } from '@/hooks/use-records';
import { favoriteHallCollection, recentHallCollection } from '@/stores/halls/halls';
import { removeDuplicateHalls, type HallReference } from '@/utils/halls/hall-reference';
import { sortNewestFirst } from '@/utils/sort-newest-first';

/** Returns the halls that the player picked or played at, latest first, and then the favourites. */
export function useRecentHalls(): HallReference[] {
  const pickedHalls = useRecords(recentHallCollection);
  const favoriteHalls = useRecords(favoriteHallCollection);
  const playedHalls = (useRecentSessions() ?? []).flatMap(({ hallId, hallName, startedAt }) =>
    hallId && hallName ? { id: hallId, name: hallName, usedAt: startedAt } : [],
  );
  const recentHalls = sortNewestFirst([...pickedHalls, ...playedHalls], (hall) => hall.usedAt);
  return removeDuplicateHalls<HallReference>([...recentHalls, ...favoriteHalls]);
}
