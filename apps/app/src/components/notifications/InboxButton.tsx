import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useAccount } from '@/hooks/account/use-account';
import { useUnreadBadge } from '@/hooks/notifications/use-notifications';

/** A header action that opens the inbox; absent for a guest. */
export function InboxButton(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const badge = useUnreadBadge();
  const title = t('notifications.title');
  if (!user) return null;
  return (
    <View>
      <IconButton
        icon={badge ? 'notifications' : 'notifications-outline'}
        color={badge ? 'textPrimary' : undefined}
        label={badge ? t('notifications.titleWithUnread', { title, badge }) : title}
        onPress={() => navigation.navigate('Inbox')}
      />
      {badge !== undefined && (
        <View
          className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-background bg-primary"
          style={{ pointerEvents: 'none' }}
        />
      )}
    </View>
  );
}
