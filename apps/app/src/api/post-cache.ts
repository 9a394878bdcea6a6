import type { Post } from './generated/client';
import { listCachedItems, replaceCachedItems } from './paged-cache';
import { queryClient } from './query-client';

/** The prefix of every query whose result depends on hiding, deletion and blocks. */
export const POSTS_KEY = ['posts'];
export const POST_LISTS_KEY = [...POSTS_KEY, 'list'];
export const POST_DETAILS_KEY = [...POSTS_KEY, 'detail'];
export const REPLY_LISTS_KEY = [...POSTS_KEY, 'replies'];
export const NOTIFICATIONS_KEY = [...POSTS_KEY, 'notifications'];
export const BLOCKED_USERS_KEY = [...POSTS_KEY, 'blocked-users'];

/** A post that is in several lists is returned once for each. */
export function listCachedPosts(): Post[] {
  const openedPosts = queryClient
    .getQueriesData<Post | null>({ queryKey: POST_DETAILS_KEY })
    .flatMap(([, post]) => post ?? []);
  return [...listCachedItems<Post>(POST_LISTS_KEY), ...openedPosts];
}

/** Replaces each matching post in every cached list and detail query. A null replacement removes the post. */
export function replaceCachedPosts(
  isMatch: (post: Post) => boolean,
  getReplacement: (post: Post) => Post | null,
): void {
  replaceCachedItems(POST_LISTS_KEY, isMatch, getReplacement);
  // An updater that returns undefined leaves the query unchanged.
  queryClient.setQueriesData<Post | null>({ queryKey: POST_DETAILS_KEY }, (post) =>
    post && isMatch(post) ? getReplacement(post) : undefined,
  );
}

export function updateCachedPost(postId: string, getChanges: (post: Post) => Partial<Post>): void {
  replaceCachedPosts(
    ({ id }) => id === postId,
    (post) => ({ ...post, ...getChanges(post) }),
  );
}

/**
 * A query that is in flight can overwrite a cache update with older data, so callers repeat their update after this
 * resolves.
 */
export async function waitForRunningPostQueries(): Promise<void> {
  const runningQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: POSTS_KEY, fetchStatus: 'fetching' });
  await Promise.allSettled(runningQueries.map(async ({ promise }) => promise));
}

export async function invalidatePostThread(postId: string): Promise<void> {
  await Promise.all(
    [POST_DETAILS_KEY, REPLY_LISTS_KEY].map((key) =>
      queryClient.invalidateQueries({ queryKey: [...key, postId] }),
    ),
  );
}
