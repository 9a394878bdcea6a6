import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { accountStore } from '@/api/current-account';
import type { PushMessage } from '@/api/generated/client';
import { refreshMissions } from '@/hooks/cards/use-missions';
import { refreshPost } from '@/hooks/posts/use-posts';
import { showToast } from '@/utils/toast';
import { useAdapters } from './use-adapters';
import { useLanguage } from './use-language';

/** Registers the account for push messages, and shows each as a toast that opens the related screen. */
export function usePushMessages(): void {
  const { t } = useTranslation();
  const { push } = useAdapters();
  const language = useLanguage();
  const navigation = useNavigation();
  const token = useStore(accountStore, (account) => account.token);

  const handleMessage = useEffectEvent((message: PushMessage) => {
    if (message.type === 'missionDone') {
      void refreshMissions();
      showToast('success', t('missions.pushMissionDone', { title: message.title[language] }), () =>
        navigation.navigate('Home', { screen: 'Cards' }, { pop: true }),
      );
    } else if (message.type === 'newReply') {
      void refreshPost(message.postId);
      showToast('info', t('missions.pushNewReply'), () =>
        navigation.navigate('Post', { postId: message.postId }),
      );
    }
  });

  useEffect(() => push.register(token), [push, token]);
  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
}
