import { useIsFocused } from '@react-navigation/native';
import { noop } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { listNotifications, markNotificationsRead, type InboxNotification } from '@/api/generated/client';
import { listCachedItems, replaceCachedItems } from '@/api/paged-cache';
import { NOTIFICATIONS_KEY, waitForRunningPostQueries } from '@/api/post-cache';
import { queryClient } from '@/api/query-client';
import { useAccount } from '@/hooks/account/use-account';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePagedList, type PagedListState } from '@/hooks/use-paged-list';

const MAX_SHOWN_UNREAD_COUNT = 9;

export function refreshNotifications(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
}

export function useNotifications(): PagedListState<InboxNotification> {
  const { user } = useAccount();
  return usePagedList({
    queryKey: NOTIFICATIONS_KEY,
    fetchPage: (cursor) => listNotifications({ cursor }),
    isEnabled: user !== null,
  });
}

/** Returns the text of the unread badge, such as "3" or "9+", or undefined when everything is read. */
export function useUnreadBadge(): string | undefined {
  const unreadCount = useNotifications().items?.filter(({ isRead }) => !isRead).length ?? 0;
  if (unreadCount === 0) return undefined;
  return unreadCount > MAX_SHOWN_UNREAD_COUNT ? `${MAX_SHOWN_UNREAD_COUNT}+` : String(unreadCount);
}

/** Marks `lastReadId` and all older notifications as read. Returns the ids of the cached ones that were unread. */
async function markReadUpTo(lastReadId: string): Promise<string[]> {
  const isNewlyRead = ({ id, isRead }: InboxNotification): boolean =>
    !isRead && Number(id) <= Number(lastReadId);
  const ids = listCachedItems<InboxNotification>(NOTIFICATIONS_KEY)
    .filter(isNewlyRead)
    .map(({ id }) => id);
  await markNotificationsRead({ lastReadId });
  await waitForRunningPostQueries();
  replaceCachedItems(NOTIFICATIONS_KEY, isNewlyRead, (notification) => ({ ...notification, isRead: true }));
  return ids;
}

/** Marks `notifications` as read while the screen is focused. Returns the ids marked since mounting. */
export function useReadMarker(notifications: InboxNotification[] | undefined): string[] {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const newestUnreadId = notifications?.find(({ isRead }) => !isRead)?.id;

  useEffect(() => {
    if (!isFocused || !isOnline || newestUnreadId === undefined) return;
    markReadUpTo(newestUnreadId).then((ids) => setMarkedIds((earlierIds) => [...earlierIds, ...ids]), noop);
  }, [isFocused, isOnline, newestUnreadId]);

  return markedIds;
}
