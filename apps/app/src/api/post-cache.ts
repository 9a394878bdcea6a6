import type { InfiniteData } from '@tanstack/react-query';
import type { Post, PostPage } from './generated/client';
import { queryClient } from './query-client';

export const POSTS_KEY = ['posts'];
export const POST_LISTS_KEY = [...POSTS_KEY, 'list'];
export const POST_DETAILS_KEY = [...POSTS_KEY, 'detail'];
export const REPLY_LISTS_KEY = [...POSTS_KEY, 'replies'];

type PostListData = InfiniteData<PostPage>;

function getListPosts(data: PostListData | undefined): Post[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}

export function findListedPost(postId: string): Post | undefined {
  return queryClient
    .getQueriesData<PostListData>({ queryKey: POST_LISTS_KEY })
    .flatMap(([, data]) => getListPosts(data))
    .find(({ id }) => id === postId);
}

/** Replaces each matching post in every cached list and detail; null removes it. */
function replaceCachedPosts(
  isMatch: (post: Post) => boolean,
  getReplacement: (post: Post) => Post | null,
): void {
  const replaceItems = (items: Post[]): Post[] =>
    items.flatMap((post) => (isMatch(post) ? (getReplacement(post) ?? []) : post));

  // An updater that returns undefined leaves the query and its age unchanged.
  queryClient.setQueriesData<PostListData>({ queryKey: POST_LISTS_KEY }, (data) =>
    data && getListPosts(data).some(isMatch)
      ? { ...data, pages: data.pages.map((page) => ({ ...page, items: replaceItems(page.items) })) }
      : undefined,
  );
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

export function removeCachedPosts(isMatch: (post: Post) => boolean): void {
  replaceCachedPosts(isMatch, () => null);
}

export async function invalidatePostThread(postId: string): Promise<void> {
  await Promise.all(
    [POST_DETAILS_KEY, REPLY_LISTS_KEY].map((key) =>
      queryClient.invalidateQueries({ queryKey: [...key, postId] }),
    ),
  );
}
