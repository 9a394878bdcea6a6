import type { FlashListRef } from '@shopify/flash-list';
import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { Reply } from '@/api/generated/client';
import { REPLY_LISTS_KEY } from '@/api/post-cache';
import type { PagedListState } from '@/hooks/use-paged-list';

/** Loads pages until `replies` has `replyId`, and scrolls to it. Returns the ref for the list. */
export function useScrollToReply(
  replies: PagedListState<Reply>,
  replyId: string | undefined,
): RefObject<FlashListRef<Reply> | null> {
  const listRef = useRef<FlashListRef<Reply>>(null);
  const isFetching = useIsFetching({ queryKey: REPLY_LISTS_KEY }) > 0;
  const loadedCount = replies.items?.length ?? 0;
  const index = replies.items?.findIndex(({ id }) => id === replyId) ?? -1;
  const isLoaded = index >= 0;
  const shouldLoadMore = replyId !== undefined && !isLoaded && !isFetching && !replies.error;

  const loadMore = useEffectEvent(replies.loadMore);
  useEffect(() => {
    if (shouldLoadMore) loadMore();
  }, [shouldLoadMore, loadedCount]);

  const scrollToReply = useEffectEvent(
    () => void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true }),
  );
  useEffect(() => {
    if (!isLoaded) return;
    // Waits one frame, because the scroll view does not have its new content size until the rows are laid out.
    const frame = requestAnimationFrame(() => scrollToReply());
    return () => cancelAnimationFrame(frame);
  }, [replyId, isLoaded]);

  return listRef;
}
