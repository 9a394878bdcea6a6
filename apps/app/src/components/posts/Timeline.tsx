import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Post } from '@/api/generated/client';
import { useNewPosts, type FeedFilter } from '@/hooks/posts/use-new-posts';
import { usePosts } from '@/hooks/posts/use-posts';
import { NewPostsPill } from './NewPostsPill';
import { PostList } from './PostList';

type TimelineProps = { filter: FeedFilter; emptyState: ReactElement | undefined };

/** The feed's posts. Newer posts load only when NewPostsPill is pressed, so the list does not move while it is read. */
export function Timeline({ filter, emptyState }: TimelineProps): ReactElement {
  const posts = usePosts(filter);
  const { hasNewPosts, dismissNewPosts } = useNewPosts(filter, posts.items);
  const listRef = useRef<FlashListRef<Post>>(null);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filter.q, filter.tag, filter.halls]);

  function showNewPosts(): void {
    dismissNewPosts();
    listRef.current?.scrollToTop({ animated: false });
    void posts.refreshList();
  }

  return (
    <View className="flex-1">
      <PostList ref={listRef} list={posts} emptyState={emptyState} />
      {hasNewPosts && <NewPostsPill onPress={showNewPosts} />}
    </View>
  );
}
