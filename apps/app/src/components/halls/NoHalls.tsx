import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Text } from '@/components/ui';

type NoHallsProps = { isFavorites: boolean; hasStations: boolean };

export function NoHalls({ isFavorites, hasStations }: NoHallsProps): ReactElement {
  const { t } = useTranslation();
  if (hasStations)
    return (
      <Text variant="bodySmall" color="textTertiary" className="py-3">
        {t('halls.stationHint')}
      </Text>
    );
  if (isFavorites)
    return (
      <EmptyState
        icon="star"
        tone="warning"
        title={t('halls.noFavoritesTitle')}
        message={t('halls.noFavoritesBody')}
      />
    );
  return <EmptyState icon="search" title={t('halls.noMatchTitle')} message={t('halls.noMatchBody')} />;
}
