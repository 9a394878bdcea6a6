import { likePost, unlikePost, type LikeState, type Post } from './generated/client';
import { POSTS_KEY, updateCachedPost } from './post-cache';
import { queryClient } from './query-client';

/** The newest requested isLiked of each post that has a request in flight. */
const pendingLikes = new Map<string, boolean>();

/** A read that began before the like was stored would overwrite it, so `state` is applied again after it. */
async function applyConfirmedState(postId: string, state: LikeState): Promise<void> {
  updateCachedPost(postId, () => state);
  const runningQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: POSTS_KEY, fetchStatus: 'fetching' });
  await Promise.allSettled(runningQueries.map(async ({ promise }) => promise));
  if (!pendingLikes.has(postId)) updateCachedPost(postId, () => state);
}

/**
 * Updates the cache at once, then sends one request at a time until the server agrees with the last tap.
 * A failure restores the last confirmed state and rejects.
 */
export async function togglePostLike({ id, isLiked, likeCount }: Post): Promise<void> {
  const isSending = pendingLikes.has(id);
  const shouldLike = !(pendingLikes.get(id) ?? isLiked);
  pendingLikes.set(id, shouldLike);
  updateCachedPost(id, (post) => ({
    isLiked: shouldLike,
    likeCount: post.likeCount + Number(shouldLike) - Number(post.isLiked),
  }));
  if (isSending) return;

  let confirmedState: LikeState = { isLiked, likeCount };
  try {
    while (confirmedState.isLiked !== pendingLikes.get(id))
      confirmedState = await (confirmedState.isLiked ? unlikePost(id) : likePost(id));
  } finally {
    pendingLikes.delete(id);
    void applyConfirmedState(id, confirmedState);
  }
}
