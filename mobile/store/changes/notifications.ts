import { patchItem, type Overlays } from './overlay';

export const notificationOverlays: Overlays = {
  readNotification: {
    getUnreadCount: ({ unread }, { answer }) => answer ?? { unread: Math.max(0, unread - 1) },
    listNotifications: (list, { input }) => patchItem(list, input.params.id, { read: true }),
    getLead: (lead, { input }) =>
      lead.unreadNotificationId === input.params.id ? { ...lead, unreadNotificationId: null } : lead,
  },
  readAllNotifications: {
    getUnreadCount: (_count, { answer }) => answer ?? { unread: 0 },
    listNotifications: (list) => ({ ...list, items: list.items.map((item) => ({ ...item, read: true })) }),
  },
};
