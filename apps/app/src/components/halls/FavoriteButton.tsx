import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hall } from '@/api/generated/client';
import { IconButton } from '@/components/ui';
import { useFavoriteHallIds } from '@/hooks/halls/use-favorite-halls';
import { addFavoriteHall, removeFavoriteHall } from '@/stores/halls/hall-favorites';

type FavoriteButtonProps = { hall: Hall };

export function FavoriteButton({ hall }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const isFavorite = useFavoriteHallIds().includes(hall.id);

  function toggleFavorite(): void {
    void selectionAsync();
    if (isFavorite) removeFavoriteHall(hall.id);
    else addFavoriteHall(hall);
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
