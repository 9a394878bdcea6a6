import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { COLORS } from '@/constants/theme';
import type { PagedListState } from '@/hooks/use-paged-list';
import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { List } from './List';
import { RefreshControl } from './RefreshControl';

type PagedListProps<Item> = {
  list: PagedListState<Item>;
  renderItem: (item: Item) => ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  bottomPadding?: number;
  ref?: Ref<FlashListRef<Item>>;
};

/** A virtualised server list with its loading, error and empty states, pull to refresh and paging. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  skeleton,
  emptyState,
  header,
  bottomPadding = 16,
  ref,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();

  function renderPlaceholder(): ReactElement {
    if (!list.items && !list.error && !list.isPaused) return skeleton;
    return (
      <View className={header ? 'pt-0' : 'pt-16'}>
        {list.items ? emptyState : <ErrorState error={list.error} onRetry={list.refreshList} />}
      </View>
    );
  }

  function renderFooter(): ReactElement | null {
    if (list.isLoadingMore)
      return (
        <ActivityIndicator aria-label={t('common.loading')} color={COLORS.primary} style={{ margin: 16 }} />
      );
    if (!list.hasLoadMoreFailed) return null;
    return <Button variant="plain" icon="refresh" label={t('common.retry')} onPress={list.loadMore} />;
  }

  return (
    <List
      ref={ref}
      data={list.items ?? []}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      refreshControl={<RefreshControl refreshing={list.isRefreshing} onRefresh={list.refreshList} />}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottomPadding }}
    />
  );
}
