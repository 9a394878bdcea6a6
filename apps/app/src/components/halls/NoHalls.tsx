import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/ui';

type NoHallsProps = {
  hasNoFavorites: boolean;
  hasStations: boolean;
  /** Undefined when no model filter is active. */
  onClearModelFilter: (() => void) | undefined;
};

/** Uses Notice, because the taller EmptyState would push the list's footer off the screen of a small phone. */
export function NoHalls({ hasNoFavorites, hasStations, onClearModelFilter }: NoHallsProps): ReactElement {
  const { t } = useTranslation();
  if (hasNoFavorites)
    return (
      <Notice
        tone="secondary"
        icon="star"
        title={t('halls.noFavoritesTitle')}
        message={t('halls.noFavoritesBody')}
      />
    );
  if (onClearModelFilter)
    return (
      <Notice
        tone="secondary"
        icon="search"
        title={t('halls.noMatchTitle')}
        message={t('halls.modelFilterHint')}
      >
        <Button
          variant="secondary"
          size="small"
          label={t('halls.clearModelFilter')}
          onPress={onClearModelFilter}
        />
      </Notice>
    );
  if (hasStations)
    return (
      <Text variant="bodySmall" color="textTertiary" className="py-3">
        {t('halls.stationHint')}
      </Text>
    );
  return (
    <Notice tone="secondary" icon="search" title={t('halls.noMatchTitle')} message={t('halls.noMatchBody')} />
  );
}
