import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hall } from '@/api/generated/client';
import { IconButton } from '@/components/ui';
import { useRecord } from '@/hooks/use-records';
import { favoriteHallCollection, saveFavoriteHall } from '@/stores/halls/halls';

type FavoriteButtonProps = { hall: Hall };

export function FavoriteButton({ hall }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const isFavorite = useRecord(favoriteHallCollection, hall.id) !== undefined;

  function toggleFavorite(): void {
    void selectionAsync();
    if (isFavorite) void favoriteHallCollection.remove(hall.id);
    else saveFavoriteHall(hall);
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'warning' : 'textSecondary'}
      label={t(isFavorite ? 'halls.removeFavorite' : 'halls.addFavorite')}
      onPress={toggleFavorite}
    />
  );
}
