import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PushMessage } from '@/api/generated/client';
import { useLanguage } from '@/hooks/use-language';

type MessageActions = {
  describeMessage: (message: PushMessage) => string;
  openMessage: (message: PushMessage) => void;
};

/** Returns functions that give a push message's text and open its screen. The toast and the inbox row share them. */
export function useMessageActions(): MessageActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();

  function describeMessage(message: PushMessage): string {
    switch (message.type) {
      case 'newReply':
        return t('notifications.newReply');
      case 'missionDone':
        return t('notifications.missionDone', { title: message.title[language] });
      case 'suggestionDecided':
        return t(`notifications.${message.decision}`, { hallName: message.hallName });
    }
  }

  function openMessage(message: PushMessage): void {
    switch (message.type) {
      case 'newReply':
        return navigation.navigate('Post', { postId: message.postId, replyId: message.replyId });
      case 'missionDone':
        return navigation.navigate('Home', { screen: 'Cards' }, { pop: true });
      case 'suggestionDecided':
        return navigation.navigate('MySuggestions');
    }
  }

  return { describeMessage, openMessage };
}
