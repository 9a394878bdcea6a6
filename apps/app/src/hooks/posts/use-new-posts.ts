import { useQuery, useQueryClient } from '@tanstack/react-query';
import { listPosts, type NewPostEvent, type Post } from '@/api/generated/client';
import { useSocketEvent } from '@/hooks/use-socket-event';
import type { PostFilter } from './use-posts';

type NewPosts = { hasNewPosts: boolean; dismissNewPosts: () => void };

/**
 * Reports whether the feed has a post newer than `posts`. The server decides, since it knows the viewer's blocks.
 * It is asked after `post:new`, and whenever an event may have been missed: on reconnection and in the foreground.
 */
export function useNewPosts(filter: PostFilter, posts: Post[] | undefined): NewPosts {
  const queryClient = useQueryClient();
  const newestTime = posts?.at(0)?.createdAt ?? '';
  const isEnabled = posts !== undefined && !filter.q;
  const queryKey = ['has-new-posts', filter, newestTime];
  const { data: hasNewPosts, refetch } = useQuery({
    queryKey,
    queryFn: async () => (await listPosts(filter)).items.some(({ createdAt }) => createdAt > newestTime),
    initialData: false,
    enabled: isEnabled,
    gcTime: 0,
  });

  function checkNewPosts(): void {
    if (isEnabled && !hasNewPosts) void refetch();
  }

  useSocketEvent('connect', checkNewPosts);
  useSocketEvent<NewPostEvent>('post:new', ({ tag }) => {
    if (!filter.tag || filter.tag === tag) checkNewPosts();
  });

  return { hasNewPosts, dismissNewPosts: () => void queryClient.setQueryData(queryKey, false) };
}
