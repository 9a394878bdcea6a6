import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  blockUser,
  createReport,
  deletePost,
  deleteReply,
  type Post,
  type Reply,
  type ReportReason,
} from '@/api/generated/client';
import { invalidatePostThread, removeCachedPosts, REPLY_LISTS_KEY } from '@/api/post-cache';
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
    onError: showError,
    onSuccess: (_, { successKey }) => {
      onSuccess();
      showToast('success', t(successKey));
    },
  });

  async function blockAuthor(): Promise<void> {
    await blockUser(content.authorId);
    removeCachedPosts(({ authorId }) => authorId === content.authorId);
    void queryClient.invalidateQueries({ queryKey: REPLY_LISTS_KEY });
  }

  async function deleteContent(): Promise<void> {
    if (replyId) {
      await deleteReply(postId, replyId);
      await invalidatePostThread(postId);
    } else {
      await deletePost(postId);
      removeCachedPosts(({ id }) => id === postId);
    }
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
