import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getErrorResponse } from '@/api/api-error';
import { removeCachedContent } from '@/api/content-removal';
import {
  getPost,
  listOwnPosts,
  listPosts,
  listReplies,
  type ListPostsParams,
  type Post,
  type Reply,
} from '@/api/generated/client';
import {
  invalidatePostThread,
  listCachedPosts,
  POST_DETAILS_KEY,
  POST_LISTS_KEY,
  REPLY_LISTS_KEY,
  updateCachedPost,
} from '@/api/post-cache';
import { queryClient } from '@/api/query-client';
import { usePagedList, type PagedListState } from '@/hooks/use-paged-list';

const LIST_MAX_AGE_MS = 30_000;

/** Unused search results are dropped after this time, so that they do not replace the feed in the persisted cache. */
const SEARCH_GC_TIME_MS = 60_000;

export type PostFilter = Omit<ListPostsParams, 'cursor'>;

export function usePosts(filter: PostFilter): PagedListState<Post> {
  return usePagedList({
    queryKey: [...POST_LISTS_KEY, filter],
    fetchPage: (cursor) => listPosts({ ...filter, cursor }),
    maxAgeMs: LIST_MAX_AGE_MS,
    gcTime: filter.q ? SEARCH_GC_TIME_MS : Infinity,
  });
}

export function useOwnPosts(): PagedListState<Post> {
  return usePagedList({
    queryKey: [...POST_LISTS_KEY, 'own'],
    fetchPage: (cursor) => listOwnPosts({ cursor }),
  });
}

export function useReplies(postId: string): PagedListState<Reply> {
  return usePagedList({
    queryKey: [...REPLY_LISTS_KEY, postId],
    fetchPage: (cursor) => listReplies(postId, { cursor }),
  });
}

/** Fetches a post and updates its rows in the cached lists. Returns null, and removes them, when it is unavailable. */
async function fetchPost(postId: string): Promise<Post | null> {
  try {
    const post = await getPost(postId);
    updateCachedPost(postId, () => post);
    return post;
  } catch (error) {
    const code = getErrorResponse(error)?.code;
    if (code !== 'not_found' && code !== 'validation_failed') throw error;
    removeCachedContent({ cause: 'deleted', postId });
    return null;
  }
}

function getPostQueryOptions(postId: string): {
  queryKey: string[];
  queryFn: () => Promise<Post | null>;
  staleTime: number;
} {
  return { queryKey: [...POST_DETAILS_KEY, postId], queryFn: () => fetchPost(postId), staleTime: 0 };
}

/** Reloads a post, and with it its rows in the cached lists, whether or not its thread is open. */
export async function refreshPost(postId: string): Promise<void> {
  await Promise.all([invalidatePostThread(postId), queryClient.prefetchQuery(getPostQueryOptions(postId))]);
}

/** `data` is null for a post that is deleted or hidden, and for a malformed link. */
export function usePost(postId: string): UseQueryResult<Post | null> {
  return useQuery<Post | null>({
    ...getPostQueryOptions(postId),
    initialData: () => listCachedPosts().find(({ id }) => id === postId),
  });
}
