import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessageKey } from '@/api/api-error';
import { Button, Skeleton, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/use-is-online';
import { ChatBubble } from './ChatBubble';

type ReplyStatusProps = { isPending: boolean; error: Error | null; onRetry: () => void };

/** Shown instead of the reply to the newest message: a typing indicator, or the failure with a retry. */
export function ReplyStatus({ isPending, error, onRetry }: ReplyStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isPending) {
    return (
      <ChatBubble sender="ai">
        <View accessible role="progressbar" aria-label={t('calm.typing')} className="flex-row gap-1.5 py-1.5">
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} className="h-2 w-2 border-4 border-secondary" />
          ))}
        </View>
      </ChatBubble>
    );
  }

  const errorKey = error ? getErrorMessageKey(error) : 'calm.noReply';
  return (
    <View className="items-end gap-2">
      <Text role="alert" variant="caption" color="warning" className="text-right">
        {t(isOnline ? errorKey : 'calm.offline')}
      </Text>
      {isOnline && (
        <Button variant="secondary" size="small" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      )}
    </View>
  );
}
