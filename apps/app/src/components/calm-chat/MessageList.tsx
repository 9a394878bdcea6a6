import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { CalmChat } from '@/hooks/calm-chat/use-calm-chat';
import { useLanguage } from '@/hooks/use-language';
import type { CalmMessage } from '@/stores/calm-chat/calm-messages';
import { formatDateTime } from '@/utils/format-date';
import { ChatBubble } from './ChatBubble';
import { MessageReply } from './MessageReply';

/** A message has a timestamp when more than this time has passed since the previous message. */
const TIMESTAMP_GAP_MS = 30 * 60_000;

type MessageListProps = { chat: CalmChat };

export function MessageList({
  chat: { messages, pendingMessageId, failure, requestReply, loadEarlierMessages },
}: MessageListProps): ReactElement {
  const language = useLanguage();
  const listRef = useRef<FlashListRef<CalmMessage>>(null);
  const newestMessage = messages[messages.length - 1];
  const hasNewestFailed = failure?.messageId === newestMessage.id;

  // Scrolls to the end again when the newest row grows by its reply or by the support notice.
  useEffect(() => {
    void listRef.current?.scrollToEnd();
  }, [newestMessage, hasNewestFailed]);

  function renderItem({ item: message, index }: { item: CalmMessage; index: number }): ReactElement {
    const hasTimestamp =
      index === 0 || Date.parse(message.at) - Date.parse(messages[index - 1].at) > TIMESTAMP_GAP_MS;
    return (
      <View className="gap-3 px-4 pt-3">
        {hasTimestamp && (
          <Text variant="caption" color="textTertiary" className="text-center">
            {formatDateTime(message.at, language)}
          </Text>
        )}
        <ChatBubble sender="user">
          <Text selectable>{message.text}</Text>
        </ChatBubble>
        <MessageReply
          message={message}
          isPending={message.id === pendingMessageId}
          error={failure?.messageId === message.id ? failure.error : null}
          canResend={pendingMessageId === undefined}
          onResend={() => requestReply(message)}
        />
      </View>
    );
  }

  return (
    // onLayout keeps the newest message visible when the keyboard or a multi-line draft makes the list shorter.
    <View className="flex-1" onLayout={() => listRef.current?.scrollToEnd({ animated: false })}>
      <FlashList
        ref={listRef}
        data={messages}
        onStartReached={loadEarlierMessages}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: 8 }}
      />
    </View>
  );
}
