import { useMutation, useMutationState } from '@tanstack/react-query';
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
const MONTHS_PER_PAGE = 3;

export type CalmChat = {
  messages: CalmMessage[];
  isLoading: boolean;
  loadEarlierMessages: () => void;
  pendingMessageId: string | undefined;
  /** The latest request of this screen, if it failed. */
  failure: { messageId: string; error: Error } | null;
  sendMessage: (text: string) => void;
  requestReply: (message: CalmMessage) => void;
};

/** A message is stored before it is sent, and its reply is stored even when the screen has closed by then. */
export function useCalmChat(sessionLossYen: number | undefined): CalmChat {
  const language = useLanguage();
  const { records, loadMore } = useNewestRecords(calmMessageCollection, MONTHS_PER_PAGE);
  const [pendingMessageId] = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as CalmMessage).id,
  });
  const { mutate, error, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (message: CalmMessage) => {
      // A socket request does not pass the HTTP client's interceptors, which check consent and add the installation
      // id.
      assertAiConsent();
      const installationId = getGuestInstallationId();
      const { id, text, lang } = message;
      return requestCalmReply({
        id,
        text,
        lang,
        sessionLossYen,
        installationId,
        history: getCalmHistory(message),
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
    pendingMessageId,
    failure: error && { messageId: variables.id, error },
    sendMessage: (text) => requestReply(addCalmMessage(text, language)),
    requestReply,
  };
}
