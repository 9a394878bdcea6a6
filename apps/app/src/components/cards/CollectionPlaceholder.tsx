import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  Skeleton,
} from '@/components/ui';

type CollectionPlaceholderProps = { query: UseQueryResult };

/** The screen of a series or card while the collection is loading, has failed or does not contain it. */
export function CollectionPlaceholder({ query }: CollectionPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('cards.collection')} />
      <ScreenScrollView>
        {query.data ? (
          <EmptyState
            icon="albums-outline"
            title={t('cards.notFound')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        ) : (
          <QueryPlaceholder queries={[query]}>
            <Skeleton className="h-96" />
          </QueryPlaceholder>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
