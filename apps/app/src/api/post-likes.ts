import { getErrorResponse } from './api-error';
import { removeCachedContent } from './content-removal';
import { likePost, unlikePost, type LikeState, type Post } from './generated/client';
import { updateCachedPost, waitForRunningPostQueries } from './post-cache';

/** By post id, the isLiked value of the latest tap. A post has an entry only while its request is in flight. */
const pendingLikes = new Map<string, boolean>();

async function applyConfirmedState(postId: string, state: LikeState): Promise<void> {
  updateCachedPost(postId, () => state);
  await waitForRunningPostQueries();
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
  } catch (error) {
    if (getErrorResponse(error)?.code === 'not_found') removeCachedContent({ cause: 'deleted', postId: id });
    throw error;
  } finally {
    pendingLikes.delete(id);
    void applyConfirmedState(id, confirmedState);
  }
}
