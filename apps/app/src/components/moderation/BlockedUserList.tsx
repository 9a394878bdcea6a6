import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthorAvatar } from '@/components/posts/AuthorAvatar';
import { Button, EmptyState, PagedList, Skeleton, Text } from '@/components/ui';
import { useBlockedUsers, useUnblockUser } from '@/hooks/moderation/use-moderation';

export function BlockedUserList(): ReactElement {
  const { t } = useTranslation();
  const blockedUsers = useBlockedUsers();
  const { mutate: unblockUser, isPending, variables: pendingUserId } = useUnblockUser();
  return (
    <PagedList
      list={blockedUsers}
      renderItem={({ id, displayName }) => (
        <View className="flex-row items-center gap-3 border-b border-border py-3">
          <AuthorAvatar userId={id} name={displayName} />
          <Text variant="label" className="flex-1">
            {displayName}
          </Text>
          <Button
            variant="secondary"
            size="small"
            label={t('moderation.unblock')}
            onPress={() => unblockUser(id)}
            isLoading={isPending && pendingUserId === id}
          />
        </View>
      )}
      skeleton={<Skeleton className="mt-3 h-14" />}
      emptyState={
        <EmptyState
          icon="people"
          title={t('moderation.noBlocksTitle')}
          message={t('moderation.noBlocksBody')}
        />
      }
    />
  );
}
