import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { MemberGate } from '@/components/posts/MemberGate';
import { PostSkeleton } from '@/components/posts/PostSkeleton';
import { EmptyState, PagedList, Screen, ScreenHeader } from '@/components/ui';
import { useNotifications, useReadMarker } from '@/hooks/notifications/use-notifications';
import { useOpenCompose } from '@/hooks/posts/use-drafts';

function NotificationList(): ReactElement {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const markedIds = useReadMarker(notifications.items);
  const openCompose = useOpenCompose();
  return (
    <PagedList
      list={notifications}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          isNew={!notification.isRead || markedIds.includes(notification.id)}
        />
      )}
      skeleton={<PostSkeleton rowCount={4} />}
      emptyState={
        <EmptyState
          icon="notifications"
          title={t('notifications.emptyTitle')}
          message={t('notifications.emptyBody')}
          action={{ label: t('feed.compose'), onPress: openCompose }}
        />
      }
    />
  );
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <MemberGate>
        <NotificationList />
      </MemberGate>
    </Screen>
  );
}
