import { countCharacters, hasVisibleCharacter, MAX_REPLY_LENGTH } from '@rokuscope/shared';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorResponse, isClientError } from '@/api/api-error';
import { createReply } from '@/api/generated/client';
import { invalidatePostThread } from '@/api/post-cache';
import { useErrorMessage } from '@/hooks/use-error-message';
import { showToast } from '@/utils/toast';

export type ReplyForm = {
  text: string;
  setText: (text: string) => void;
  sendReply: () => void;
  isValid: boolean;
  isSending: boolean;
  errorMessage: string | undefined;
};

/**
 * replyId is renewed only after the server has confirmed a reply with that id, so resending after a lost response
 * cannot post twice, even when the text was edited.
 */
export function useReplyForm(postId: string, onSent: (replyId: string) => void): ReplyForm {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState('');
  const [replyId, setReplyId] = useState(() => randomUUID());

  function markReplySent(): void {
    onSent(replyId);
    setReplyId(randomUUID());
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => createReply(postId, { id: replyId, text }),
    onSuccess: () => {
      markReplySent();
      setText('');
      showToast('success', t('feed.replySent'));
    },
    onError: (cause) => {
      if (getErrorResponse(cause)?.code === 'already_published') markReplySent();
    },
    onSettled: () => void invalidatePostThread(postId),
  });

  function describeError(cause: Error): string {
    if (getErrorResponse(cause)?.code === 'already_published') return t('feed.replyAlreadySent');
    return isClientError(cause) ? getErrorMessage(cause) : t('feed.replyUnconfirmed');
  }

  return {
    text,
    setText,
    sendReply: mutate,
    isValid: hasVisibleCharacter(text) && countCharacters(text.trim()) <= MAX_REPLY_LENGTH,
    isSending: isPending,
    errorMessage: error ? describeError(error) : undefined,
  };
}
