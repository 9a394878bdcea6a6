import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReportAiAnswerButton } from '@/components/ai/ReportAiAnswerButton';
import { Text } from '@/components/ui';
import type { CalmChat } from '@/hooks/use-calm-chat';
import type { CalmMessage } from '@/stores/calm-messages';
import { ChatBubble } from './ChatBubble';
import { ReplyStatus } from './ReplyStatus';
import { SupportNotice } from './SupportNotice';

type MessageListProps = { chat: CalmChat };

export function MessageList({
  chat: { messages, isPending, error, requestReply },
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<CalmMessage>>(null);
  const newestMessage = messages[messages.length - 1];

  useEffect(() => {
    if (isPending) void listRef.current?.scrollToEnd();
  }, [isPending]);

  function renderItem({ item: message }: { item: CalmMessage }): ReactElement {
    const isNewest = message.id === newestMessage.id;
    return (
      <View className="gap-3 px-4 pt-3">
        <ChatBubble sender="user">
          <Text selectable>{message.text}</Text>
        </ChatBubble>
        {message.replyText !== null && (
          <ChatBubble sender="ai">
            <Text selectable>{message.replyText}</Text>
            <View className="-mb-2.5 -mt-1.5">
              <ReportAiAnswerButton task="calm" text={message.replyText} />
            </View>
          </ChatBubble>
        )}
        {message.replyText === null && isNewest && (
          <ReplyStatus isPending={isPending} error={error} onRetry={() => requestReply(message)} />
        )}
        {message.needsSupport && <SupportNotice />}
      </View>
    );
  }

  return (
    // The keyboard and a growing draft reduce the height; the newest message stays visible.
    <View className="flex-1" onLayout={() => listRef.current?.scrollToEnd({ animated: false })}>
      <FlashList
        ref={listRef}
        data={messages}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: 8 }}
      />
    </View>
  );
}
