import { useIsMutating, useMutation } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { requestCalmReply } from '@/api/calm-chat';
import { useLanguage } from '@/hooks/use-language';
import { useNewestRecords } from '@/hooks/use-records';
import { assertAiConsent, getGuestInstallationId } from '@/stores/ai/ai-consent';
import {
  addCalmMessage,
  calmMessageCollection,
  getCalmHistory,
  saveCalmReply,
  sortCalmMessages,
  type CalmMessage,
} from '@/stores/calm-chat/calm-messages';

const MUTATION_KEY = ['calm-reply'];
const MONTHS_PER_STEP = 3;

export type CalmChat = {
  messages: CalmMessage[];
  isLoading: boolean;
  loadEarlierMessages: () => void;
  isPending: boolean;
  error: Error | null;
  sendMessage: (text: string) => void;
  requestReply: (message: CalmMessage) => void;
};

/** A message is stored before it is sent, and its reply is stored even when the screen has closed by then. */
export function useCalmChat(sessionLossYen: number | undefined): CalmChat {
  const language = useLanguage();
  const { records, loadMore } = useNewestRecords(calmMessageCollection, MONTHS_PER_STEP);
  const isPending = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const { mutate, error } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: ({ id, text, lang }: CalmMessage) => {
      // The socket bypasses the HTTP client's consent check and headers.
      assertAiConsent();
      const installationId = getGuestInstallationId();
      return requestCalmReply({
        id,
        text,
        lang,
        sessionLossYen,
        installationId,
        history: getCalmHistory(id),
      });
    },
    onSuccess: saveCalmReply,
  });

  function requestReply(message: CalmMessage): void {
    mutate(message, { onSuccess: ({ text }) => AccessibilityInfo.announceForAccessibility(text) });
  }

  return {
    messages: sortCalmMessages(records ?? []),
    isLoading: !records,
    loadEarlierMessages: loadMore,
    isPending,
    error,
    sendMessage: (text) => requestReply(addCalmMessage(text, language)),
    requestReply,
  };
}
