import type { Locale, Notification } from '@clickweir/contract';
import { signIns, thisSignIn } from '../accounts/sign-ins';
import { handle } from '../http/handler';
import { pageByCreation } from '../http/paging';
import { ApiError } from '../http/problem';
import { countUnread, notifications, type NotificationRow } from './model';
import { wordNotification } from './texts';

function presentNotification(row: NotificationRow, locale: Locale): Notification {
  const { count, details, createdAt, ...shown } = row;
  return { ...shown, ...wordNotification(row, locale), createdAt: createdAt.toISOString() };
}

export const notificationHandlers = [
  handle('listNotifications', async ({ db }, { user, query }) => {
    const mine = { userId: user.id, ...(query.filter === 'unread' && { read: false }) };
    const { items, nextCursor } = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
      notifications(db).findAll({ where: { ...after, ...mine }, ...slice, raw: true }),
    );
    const unread = await countUnread(db, user.id);
    return { items: items.map((row) => presentNotification(row, user.locale)), nextCursor, unread };
  }),

  handle('getUnreadCount', async ({ db }, { user }) => ({ unread: await countUnread(db, user.id) })),

  handle('readAllNotifications', async ({ db }, { user }) => {
    await notifications(db).update({ read: true }, { where: { userId: user.id, read: false } });
    return { unread: await countUnread(db, user.id) };
  }),

  handle('readNotification', async ({ db }, { user, params }) => {
    const [found] = await notifications(db).update({ read: true }, { where: { id: params.id, userId: user.id } });
    if (!found) throw new ApiError('not_found');
    return { unread: await countUnread(db, user.id) };
  }),

  handle('registerPushToken', ({ db }, { body: { pushToken }, request }) =>
    db.transaction(async (transaction) => {
      // A phone belongs to whoever signed in on it last.
      await signIns(db).update({ pushToken: null }, { where: { pushToken }, transaction });
      await signIns(db).update({ pushToken }, { where: thisSignIn(request), transaction });
    }),
  ),

  handle('removePushToken', async ({ db }, { request }) => {
    await signIns(db).update({ pushToken: null }, { where: thisSignIn(request) });
  }),
];
