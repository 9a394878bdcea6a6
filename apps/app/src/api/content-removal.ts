import { MAX_QUERY_ID_COUNT } from '@rokuscope/shared';
import { getAccountUser } from './current-account';
import {
  listPostStates,
  type ContentRemovalEvent,
  type InboxNotification,
  type Post,
  type Reply,
} from './generated/client';
import { replaceCachedItems } from './paged-cache';
import {
  listCachedPosts,
  NOTIFICATIONS_KEY,
  replaceCachedPosts,
  REPLY_LISTS_KEY,
  waitForRunningPostQueries,
} from './post-cache';
import { queryClient } from './query-client';

/** Identifies a post, or with `replyId` one of its replies. */
type ContentReference = { postId: string; replyId?: string; authorId?: string };

function removeMatchingContent(
  cause: ContentRemovalEvent['cause'],
  isMatch: (content: ContentReference) => boolean,
): void {
  /** Returns null, which removes `content`, unless it was hidden and the current user is its author. */
  function getReplacement<Content extends Post | Reply>(content: Content): Content | null {
    return cause === 'hidden' && content.authorId === getAccountUser()?.id
      ? { ...content, state: 'hidden' }
      : null;
  }

  function updateCaches(): void {
    replaceCachedPosts(({ id, authorId }) => isMatch({ postId: id, authorId }), getReplacement);
    replaceCachedItems<Reply>(
      REPLY_LISTS_KEY,
      ({ id, postId, authorId }) => isMatch({ postId, replyId: id, authorId }),
      getReplacement,
    );
    replaceCachedItems<InboxNotification>(
      NOTIFICATIONS_KEY,
      ({ message, reply }) =>
        message.type === 'newReply' && isMatch({ ...message, authorId: reply?.authorId }),
      () => null,
    );
  }

  updateCaches();
  void waitForRunningPostQueries().then(updateCaches);
}

/** Removes a post or a reply from every cache. Deleting a post also removes its replies. */
export function removeCachedContent({ cause, postId, replyId }: ContentRemovalEvent): void {
  const includesReplies = cause === 'deleted' && replyId === undefined;
  removeMatchingContent(
    cause,
    (content) => content.postId === postId && (includesReplies || content.replyId === replyId),
  );
}

/** Removes the posts and replies of a blocked or deleted user from every cache. */
export function removeCachedAuthor(authorId: string): void {
  removeMatchingContent('deleted', (content) => content.authorId === authorId);
}

/**
 * Applies the deletions and state changes whose socket events were missed, by requesting the state of every cached
 * post. Active reply queries are refetched, and inactive ones are removed.
 */
export async function reconcileCachedContent(): Promise<void> {
  const postIds = [...new Set(listCachedPosts().map(({ id }) => id))];
  for (let start = 0; start < postIds.length; start += MAX_QUERY_ID_COUNT) {
    const batchIds = postIds.slice(start, start + MAX_QUERY_ID_COUNT);
    const { items } = await listPostStates({ postIds: batchIds.join(',') });
    const statesById = new Map(items.map(({ id, state }) => [id, state]));
    replaceCachedPosts(
      ({ id, state }) => batchIds.includes(id) && statesById.get(id) !== state,
      (post) => {
        const state = statesById.get(post.id);
        return state ? { ...post, state } : null;
      },
    );
  }
  queryClient.removeQueries({ queryKey: REPLY_LISTS_KEY, type: 'inactive' });
  await queryClient.invalidateQueries({ queryKey: REPLY_LISTS_KEY }, { cancelRefetch: false });
}
