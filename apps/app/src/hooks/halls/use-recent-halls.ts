import { useRecentSessions } from '@/hooks/play-sessions/use-play-sessions';
import { useRecords } from '@/hooks/use-records';
import { hallFavoriteCollection } from '@/stores/halls/hall-favorites';
import { hallNoteCollection } from '@/stores/halls/hall-notes';
import { recentHallCollection } from '@/stores/halls/recent-halls';
import { removeDuplicateHalls, type HallReference } from '@/utils/halls/hall-reference';
import { sortNewestFirst } from '@/utils/sort-newest-first';

/**
 * Returns the halls that the player picked or played at, latest first, then the favourites and the halls with a note.
 */
export function useRecentHalls(): HallReference[] {
  const pickedHalls = useRecords(recentHallCollection);
  const favorites = useRecords(hallFavoriteCollection);
  const notes = useRecords(hallNoteCollection);
  const savedHalls = [...favorites, ...notes].map(({ hallId, hallName }) => ({ id: hallId, name: hallName }));
  const playedHalls = (useRecentSessions() ?? []).flatMap(({ hallId, hallName, startedAt }) =>
    hallId && hallName ? { id: hallId, name: hallName, usedAt: startedAt } : [],
  );
  const recentHalls = sortNewestFirst([...pickedHalls, ...playedHalls], (hall) => hall.usedAt);
  return removeDuplicateHalls<HallReference>([...recentHalls, ...savedHalls]);
}
