import { InboxScreen } from '@/screens/notifications/InboxScreen';

export const notificationRoutes = {
  Inbox: { screen: InboxScreen, linking: 'inbox' },
};
