import type { Lead } from '@clickweir/contract';
import { patchItem, type Overlays } from './overlay';

function withoutUnread<Shown extends Lead>(lead: Shown, notificationId: string): Shown {
  return lead.unreadNotificationId === notificationId ? { ...lead, unreadNotificationId: null } : lead;
}

export const notificationOverlays: Overlays = {
  readNotification: {
    getUnreadCount: ({ unread }, { answer }) => answer ?? { unread: Math.max(0, unread - 1) },
    listNotifications: (list, { input }) => patchItem(list, input.params.id, { read: true }),
    getLead: (lead, { input }) => withoutUnread(lead, input.params.id),
    listLeads: (list, { input }) => ({
      ...list,
      items: list.items.map((lead) => withoutUnread(lead, input.params.id)),
    }),
  },
  readAllNotifications: {
    getUnreadCount: (_count, { answer }) => answer ?? { unread: 0 },
    listNotifications: (list) => ({ ...list, items: list.items.map((item) => ({ ...item, read: true })) }),
  },
};
