import { useQuery, useQueryClient } from '@tanstack/react-query';
import { listPosts, type ContentRemovalEvent, type NewPostEvent, type Post } from '@/api/generated/client';
import { useBlockedUsers } from '@/hooks/moderation/use-moderation';
import { useSocketEvent } from '@/hooks/use-socket-event';
import type { PostFilter } from './use-posts';

export type FeedFilter = Pick<PostFilter, 'q' | 'tag' | 'halls'>;

type NewPosts = { hasNewPosts: boolean; dismissNewPosts: () => void };

function isInFilter({ tag, hallId }: NewPostEvent, filter: FeedFilter): boolean {
  if (filter.tag && filter.tag !== tag) return false;
  return !filter.halls || filter.halls.split(',').some((id) => id === hallId);
}

/**
 * Reports whether the feed has a post newer than `posts`. A `post:new` event causes no request. The server is asked
 * only when events may have been missed: on reconnection and in the foreground.
 */
export function useNewPosts(filter: FeedFilter, posts: Post[] | undefined): NewPosts {
  const queryClient = useQueryClient();
  const { items: blockedUsers } = useBlockedUsers();
  const newestTime = posts?.at(0)?.createdAt ?? '';
  const isEnabled = posts !== undefined && !filter.q;
  const queryKey = ['new-post-ids', filter, newestTime];

  async function fetchNewPostIds(): Promise<string[]> {
    const { items } = await listPosts(filter);
    return items.filter(({ createdAt }) => createdAt > newestTime).map(({ id }) => id);
  }

  const { data: newPostIds, refetch } = useQuery({
    queryKey,
    queryFn: fetchNewPostIds,
    initialData: [],
    enabled: isEnabled,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });

  function updateNewPostIds(getIds: (ids: string[]) => string[]): void {
    queryClient.setQueryData<string[]>(queryKey, (ids = []) => getIds(ids));
  }

  useSocketEvent('connect', () => {
    if (isEnabled) void refetch({ cancelRefetch: false });
  });
  useSocketEvent<NewPostEvent>('post:new', (event) => {
    const isBlocked = blockedUsers?.some(({ id }) => id === event.authorId);
    if (isEnabled && !isBlocked && isInFilter(event, filter)) updateNewPostIds((ids) => [...ids, event.id]);
  });
  useSocketEvent<ContentRemovalEvent>('content:removed', ({ postId, replyId }) => {
    if (!replyId) updateNewPostIds((ids) => ids.filter((id) => id !== postId));
  });

  return {
    hasNewPosts: newPostIds.some((newId) => !posts?.some(({ id }) => id === newId)),
    dismissNewPosts: () => updateNewPostIds(() => []),
  };
}
