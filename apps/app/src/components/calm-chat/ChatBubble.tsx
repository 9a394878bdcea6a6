import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

const SENDER_CLASSES = {
  user: 'self-end rounded-br-md border-secondary/30 bg-secondaryContainer',
  ai: 'self-start rounded-bl-md border-border bg-surface',
};

type ChatBubbleProps = { sender: keyof typeof SENDER_CLASSES; children: ReactNode };

export function ChatBubble({ sender, children }: ChatBubbleProps): ReactElement {
  return (
    <View className={clsx('max-w-[84%] rounded-[20px] border px-3.5 py-2.5', SENDER_CLASSES[sender])}>
      {children}
    </View>
  );
}
