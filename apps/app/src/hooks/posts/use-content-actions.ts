import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorResponse } from '@/api/api-error';
import { blockContentAuthor } from '@/api/block-author';
import { removeCachedAuthor, removeCachedContent } from '@/api/content-removal';
import {
  createReport,
  deletePost,
  deleteReply,
  type Post,
  type Reply,
  type ReportReason,
} from '@/api/generated/client';
import { invalidatePostThread, POSTS_KEY } from '@/api/post-cache';
import { useErrorToast } from '@/hooks/use-error-message';
import type { MessageKey } from '@/i18n/i18n';
import { showToast } from '@/utils/toast';

type ContentActions = {
  reportContent: (reason: ReportReason) => void;
  blockAuthor: () => void;
  deleteContent: () => void;
  isPending: boolean;
};

type ContentAction = { runAction: () => Promise<void>; successKey: MessageKey };

/** The actions on a post or a reply. Each shows its result in a toast. */
export function useContentActions(content: Post | Reply, onSuccess: () => void): ContentActions {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const { postId, replyId } =
    'postId' in content
      ? { postId: content.postId, replyId: content.id }
      : { postId: content.id, replyId: undefined };
  const { mutate, isPending } = useMutation({
    mutationFn: ({ runAction }: ContentAction) => runAction(),
    onError: (error) => {
      showError(error);
      if (getErrorResponse(error)?.code === 'not_found') void invalidatePostThread(postId);
    },
    onSuccess: (_, { successKey }) => {
      onSuccess();
      showToast('success', t(successKey));
    },
  });

  async function blockAuthor(): Promise<void> {
    await blockContentAuthor(content.authorId, { postId, replyId });
    removeCachedAuthor(content.authorId);
    // The server omits a blocked author's replies from replyCount, so the remaining posts are reloaded.
    void queryClient.invalidateQueries({ queryKey: POSTS_KEY });
  }

  async function deleteContent(): Promise<void> {
    await (replyId ? deleteReply(postId, replyId) : deletePost(postId)).catch((error: unknown) => {
      // Another device, or an attempt whose response was lost, has already deleted it.
      if (getErrorResponse(error)?.code !== 'not_found') throw error;
    });
    removeCachedContent({ cause: 'deleted', postId, replyId });
    if (replyId) void invalidatePostThread(postId);
  }

  return {
    reportContent: (reason) =>
      mutate({
        runAction: () => createReport({ postId, replyId, reason }),
        successKey: 'moderation.reported',
      }),
    blockAuthor: () => mutate({ runAction: blockAuthor, successKey: 'moderation.blocked' }),
    deleteContent: () => mutate({ runAction: deleteContent, successKey: 'feed.deleted' }),
    isPending,
  };
}
