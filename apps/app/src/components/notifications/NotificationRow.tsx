import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { InboxNotification } from '@/api/generated/client';
import { AuthorAvatar } from '@/components/posts/AuthorAvatar';
import { IconBadge, Text } from '@/components/ui';
import { useMessageActions } from '@/hooks/notifications/use-message-actions';
import { useRelativeTime } from '@/hooks/posts/use-relative-time';

const ICON_SIZE = 40;

function NotificationIcon({
  notification: { message, reply },
}: {
  notification: InboxNotification;
}): ReactElement {
  if (reply) return <AuthorAvatar userId={reply.authorId} name={reply.authorName} />;
  if (message.type !== 'suggestionDecided') return <IconBadge icon="gift" size={ICON_SIZE} />;
  return (
    <IconBadge
      icon="storefront"
      tone={message.decision === 'approved' ? 'success' : 'neutral'}
      size={ICON_SIZE}
    />
  );
}

type NotificationRowProps = { notification: InboxNotification; isNew: boolean };

export function NotificationRow({ notification, isNew }: NotificationRowProps): ReactElement {
  const { message, reply, createdAt } = notification;
  const { t } = useTranslation();
  const { describeMessage, openMessage } = useMessageActions();
  const relativeTime = useRelativeTime(createdAt);
  return (
    <Pressable
      role="button"
      onPress={() => openMessage(message)}
      className="flex-row gap-3 border-b border-border py-3 active:opacity-70"
    >
      <NotificationIcon notification={notification} />
      <View className="flex-1 gap-1">
        <Text variant="label" color={isNew ? 'textPrimary' : 'textSecondary'}>
          {reply ? t('notifications.replyFrom', { name: reply.authorName }) : describeMessage(message)}
        </Text>
        {reply && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {reply.text}
          </Text>
        )}
        <View className="flex-row items-center gap-2">
          {isNew && (
            <Text variant="labelTiny" color="primary">
              {t('notifications.new')}
            </Text>
          )}
          <Text variant="caption" color="textTertiary">
            {relativeTime}
          </Text>
        </View>
      </View>
      {isNew && <View className="mt-2 h-2 w-2 rounded-full bg-primary" />}
    </Pressable>
  );
}
