import { useRecords } from '@/hooks/use-records';
import { favoriteHallCollection } from '@/stores/halls/halls';

export function useFavoriteHallIds(): string[] {
  return useRecords(favoriteHallCollection).map(({ id }) => id);
}
