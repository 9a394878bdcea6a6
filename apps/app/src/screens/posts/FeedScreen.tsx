import { useNavigation } from '@react-navigation/native';
import { MAX_QUERY_ID_COUNT, POST_TAGS } from '@rokuscope/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PostTag } from '@/api/generated/client';
import { InboxButton } from '@/components/notifications/InboxButton';
import { Timeline } from '@/components/posts/Timeline';
import { DraftsChip } from '@/components/posts/compose/DraftsChip';
import {
  Chip,
  ChipTabs,
  EmptyState,
  Screen,
  ScreenScrollView,
  SearchField,
  TabHeader,
} from '@/components/ui';
import { useFavoriteHallIds } from '@/hooks/halls/use-favorite-halls';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { isPrivateHallId } from '@/utils/halls/hall-reference';
import { parseFeedSearch } from '@/utils/posts/parse-feed-search';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [selectedTag, setSelectedTag] = useState<PostTag>();
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const favoriteHallIds = useFavoriteHallIds()
    .filter((hallId) => !isPrivateHallId(hallId))
    .slice(0, MAX_QUERY_ID_COUNT);
  const search = parseFeedSearch(useDebouncedValue(searchText));
  const filter = {
    q: search.text || undefined,
    tag: search.tag ?? selectedTag,
    halls: isFavoritesOnly ? favoriteHallIds.join(',') : undefined,
  };

  function selectTag(tag: PostTag | undefined): void {
    setSelectedTag(tag);
    if (search.tag) setSearchText(search.text);
  }

  function clearFilter(): void {
    setSearchText('');
    setSelectedTag(undefined);
    setIsFavoritesOnly(false);
  }

  const noMatches = (
    <EmptyState
      icon="search"
      title={t('feed.noMatchesTitle')}
      message={t(filter.q || filter.tag ? 'feed.noMatchesBody' : 'feed.noFavoritePostsBody')}
      action={{ label: t('feed.clearFilter'), onPress: clearFilter }}
    />
  );

  return (
    <Screen hasGlow>
      <TabHeader
        title={t('tabs.feed')}
        actions={
          <>
            <DraftsChip />
            <InboxButton />
          </>
        }
      />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('feed.search')}
        className="mx-4 mb-2"
      />
      <ChipTabs
        options={[undefined, ...POST_TAGS].map((value) => ({ value, label: t(`feed.${value ?? 'all'}`) }))}
        value={filter.tag}
        onChange={selectTag}
        leadingControls={
          <>
            <Chip
              icon={isFavoritesOnly ? 'star' : 'star-outline'}
              label={t('feed.favorites')}
              isSelected={isFavoritesOnly}
              onPress={() => setIsFavoritesOnly(!isFavoritesOnly)}
            />
            <View className="my-3 w-px bg-border" />
          </>
        }
      />
      {isFavoritesOnly && favoriteHallIds.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon="star"
            title={t('feed.noFavoritesTitle')}
            message={t('feed.noFavoritesBody')}
            action={{
              label: t('feed.findHalls'),
              onPress: () => navigation.navigate('Home', { screen: 'Halls' }),
            }}
          />
        </ScreenScrollView>
      ) : (
        <Timeline filter={filter} emptyState={Object.values(filter).some(Boolean) ? noMatches : undefined} />
      )}
    </Screen>
  );
}
