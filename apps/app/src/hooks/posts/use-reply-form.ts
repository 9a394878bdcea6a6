import { countCharacters, MAX_REPLY_LENGTH } from '@rokuscope/shared';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { createReply, type ReplyRequest } from '@/api/generated/client';
import { invalidatePostThread } from '@/api/post-cache';

const EMPTY_REPLY: ReplyRequest = { id: '', text: '' };

export type ReplyForm = {
  text: string;
  setText: (text: string) => void;
  sendReply: (onSent: () => void) => void;
  isValid: boolean;
  isSending: boolean;
  error: Error | null;
};

/** The id changes only with the text, so a retry cannot post the same reply twice. */
export function useReplyForm(postId: string): ReplyForm {
  const [reply, setReply] = useState(EMPTY_REPLY);
  const length = countCharacters(reply.text.trim());
  const { mutate, isPending, error } = useMutation<unknown, Error, () => void>({
    mutationFn: () => createReply(postId, reply),
    onSuccess: (_, onSent) => {
      setReply(EMPTY_REPLY);
      void invalidatePostThread(postId).then(onSent);
    },
  });
  return {
    text: reply.text,
    setText: (text) => setReply({ id: randomUUID(), text }),
    sendReply: mutate,
    isValid: length > 0 && length <= MAX_REPLY_LENGTH,
    isSending: isPending,
    error,
  };
}
