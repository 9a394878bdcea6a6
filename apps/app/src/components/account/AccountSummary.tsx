import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { User } from '@/api/generated/client';
import { AuthorAvatar } from '@/components/posts/AuthorAvatar';
import { Tag, Text } from '@/components/ui';

type AccountSummaryProps = { user: User };

export function AccountSummary({ user }: AccountSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <AuthorAvatar userId={user.id} name={user.displayName} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="heading" className="shrink">
            {user.displayName}
          </Text>
          {user.role === 'moderator' && (
            <Tag tone="info" icon="shield-checkmark" label={t('account.moderator')} />
          )}
          {user.banned && <Tag tone="error" icon="ban" label={t('account.suspended')} />}
        </View>
        <Text variant="bodySmall" color="textTertiary" numberOfLines={1}>
          {user.email}
        </Text>
      </View>
    </View>
  );
}
