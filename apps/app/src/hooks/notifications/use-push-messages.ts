import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { accountStore } from '@/api/current-account';
import type { PushMessage } from '@/api/generated/client';
import { refreshMissions } from '@/hooks/cards/use-missions';
import { refreshPost } from '@/hooks/posts/use-posts';
import { useAdapters } from '@/hooks/use-adapters';
import { useResumeEffect } from '@/hooks/use-resume-effect';
import { showToast } from '@/utils/toast';
import { useMessageActions } from './use-message-actions';
import { refreshNotifications } from './use-notifications';

/** Registers the account for push messages, shows each as a toast, and keeps the inbox current. */
export function usePushMessages(): void {
  const { push } = useAdapters();
  const { describeMessage, openMessage } = useMessageActions();
  const token = useStore(accountStore, (account) => account.token);

  const handleMessage = useEffectEvent((message: PushMessage) => {
    void refreshNotifications();
    if (message.type === 'missionDone') void refreshMissions();
    if (message.type === 'newReply') void refreshPost(message.postId);
    showToast(message.type === 'missionDone' ? 'success' : 'info', describeMessage(message), () =>
      openMessage(message),
    );
  });

  useEffect(() => push.register(token), [push, token]);
  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
  useResumeEffect(refreshNotifications);
}
