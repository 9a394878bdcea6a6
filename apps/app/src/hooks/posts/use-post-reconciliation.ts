import { noop } from '@tanstack/react-query';
import { reconcileCachedContent, removeCachedAuthor, removeCachedContent } from '@/api/content-removal';
import type { AuthorRemovalEvent, ContentRemovalEvent, NewPostEvent } from '@/api/generated/client';
import { POST_DETAILS_KEY } from '@/api/post-cache';
import { queryClient } from '@/api/query-client';
import { useResumeEffect } from '@/hooks/use-resume-effect';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { reconcileDrafts } from '@/stores/posts/draft-publication';

/** Removes deleted and hidden content from the cache, and removes the drafts that turn out to be published. */
export function usePostReconciliation(): void {
  useSocketEvent<ContentRemovalEvent>('content:removed', (event) => {
    removeCachedContent(event);
    // Reloads the reply count, if the post is open.
    if (event.replyId) void queryClient.invalidateQueries({ queryKey: [...POST_DETAILS_KEY, event.postId] });
  });
  useSocketEvent<AuthorRemovalEvent>('author:removed', ({ authorId }) => removeCachedAuthor(authorId));
  useResumeEffect(reconcileCachedContent);

  useSocketEvent<NewPostEvent>(
    'post:new',
    (post) => void reconcileDrafts(({ id }) => id === post.id).catch(noop),
  );
  useResumeEffect(() => reconcileDrafts(({ isUnconfirmed = false }) => isUnconfirmed));
}
