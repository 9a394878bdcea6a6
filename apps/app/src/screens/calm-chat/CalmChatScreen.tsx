import type { StaticScreenProps } from '@react-navigation/native';
import { calculateBalance } from '@rokuscope/shared';
import type { ReactElement } from 'react';
import { CalmChatHeader } from '@/components/calm-chat/CalmChatHeader';
import { CalmChatIntro } from '@/components/calm-chat/CalmChatIntro';
import { LinkedSessionCard } from '@/components/calm-chat/LinkedSessionCard';
import { MessageComposer } from '@/components/calm-chat/MessageComposer';
import { MessageList } from '@/components/calm-chat/MessageList';
import { QuickPrompts } from '@/components/calm-chat/QuickPrompts';
import { CardListSkeleton, Screen } from '@/components/ui';
import { useCalmChat } from '@/hooks/calm-chat/use-calm-chat';
import { useRecord } from '@/hooks/use-records';
import { playSessionCollection } from '@/stores/play-sessions/play-sessions';

export function CalmChatScreen({
  route,
}: StaticScreenProps<{ sessionId?: string } | undefined>): ReactElement {
  const session = useRecord(playSessionCollection, route.params?.sessionId);
  const balanceYen = session ? calculateBalance(session).balanceYen : 0;
  const chat = useCalmChat(balanceYen < 0 ? -balanceYen : undefined);
  const hasMessages = chat.messages.length > 0;
  const isPending = chat.pendingMessageId !== undefined;
  return (
    <Screen>
      <CalmChatHeader hasMessages={hasMessages} />
      {session && <LinkedSessionCard session={session} />}
      {hasMessages ? <MessageList chat={chat} /> : chat.isLoading ? <CardListSkeleton /> : <CalmChatIntro />}
      <QuickPrompts isPending={isPending} onSend={chat.sendMessage} />
      <MessageComposer isPending={isPending} onSend={chat.sendMessage} />
    </Screen>
  );
}
