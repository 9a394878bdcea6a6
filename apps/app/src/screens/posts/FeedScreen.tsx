import { useScrollToTop } from '@react-navigation/native';
import { POST_TAGS } from '@rokuscope/shared';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post, PostTag } from '@/api/generated/client';
import { NewPostsPill } from '@/components/posts/NewPostsPill';
import { PostList } from '@/components/posts/PostList';
import { DraftsChip } from '@/components/posts/compose/DraftsChip';
import { ChipTabs, EmptyState, Screen, SearchField, TabHeader } from '@/components/ui';
import { useNewPosts } from '@/hooks/posts/use-new-posts';
import { usePosts } from '@/hooks/posts/use-posts';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

export function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [tag, setTag] = useState<PostTag>();
  const query = useDebouncedValue(searchText.trim());
  const filter = { tag, q: query || undefined };
  const posts = usePosts(filter);
  const { hasNewPosts, dismissNewPosts } = useNewPosts(filter, posts.items);
  const listRef = useRef<FlashListRef<Post>>(null);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [tag, query]);

  function showNewPosts(): void {
    dismissNewPosts();
    listRef.current?.scrollToTop({ animated: false });
    void posts.refreshList();
  }

  function clearFilter(): void {
    setSearchText('');
    setTag(undefined);
  }

  const noMatches = (
    <EmptyState
      icon="search"
      title={t('feed.noMatchesTitle')}
      message={t('feed.noMatchesBody')}
      action={{ label: t('feed.clearFilter'), onPress: clearFilter }}
    />
  );

  return (
    <Screen hasGlow>
      <TabHeader title={t('tabs.feed')} actions={<DraftsChip />} />
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('feed.search')}
        className="mx-4 mb-2"
      />
      <ChipTabs
        options={[undefined, ...POST_TAGS].map((value) => ({ value, label: t(`feed.${value ?? 'all'}`) }))}
        value={tag}
        onChange={setTag}
      />
      <View className="flex-1">
        <PostList ref={listRef} list={posts} emptyState={tag || query ? noMatches : undefined} />
        {hasNewPosts && <NewPostsPill onPress={showNewPosts} />}
      </View>
    </Screen>
  );
}
