import { useRecords } from '@/hooks/use-records';
import { hallFavoriteCollection } from '@/stores/halls/hall-favorites';

export function useFavoriteHallIds(): string[] {
  const favorites = useRecords(hallFavoriteCollection);
  return [...new Set(favorites.map(({ hallId }) => hallId))];
}
