import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, Text } from '@/components/ui';
import { useOpenSuggestHall } from '@/hooks/halls/use-open-suggest-hall';

type NoHallsProps = {
  query: string;
  isFavorites: boolean;
  hasStations: boolean;
  /** Undefined when no model filter is active. */
  onClearModelFilter: (() => void) | undefined;
};

export function NoHalls({ query, isFavorites, hasStations, onClearModelFilter }: NoHallsProps): ReactElement {
  const { t } = useTranslation();
  const openSuggestHall = useOpenSuggestHall();
  if (hasStations)
    return (
      <Text variant="bodySmall" color="textTertiary" className="py-3">
        {t('halls.stationHint')}
      </Text>
    );
  if (isFavorites && query === '')
    return (
      <EmptyState
        icon="star"
        tone="warning"
        title={t('halls.noFavoritesTitle')}
        message={t('halls.noFavoritesBody')}
      />
    );
  const action = onClearModelFilter
    ? { label: t('halls.clearModelFilter'), onPress: onClearModelFilter }
    : { label: t('hallSuggestions.suggestHall'), onPress: () => openSuggestHall(query) };
  // An EmptyState would push its button below the fold, under the map of a small phone.
  return (
    <Notice
      tone="secondary"
      icon="search"
      title={t('halls.noMatchTitle')}
      message={t(onClearModelFilter ? 'halls.modelFilterHint' : 'halls.noMatchBody')}
    >
      {!isFavorites && <Button variant="secondary" size="small" {...action} />}
    </Notice>
  );
}
