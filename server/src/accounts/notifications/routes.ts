import type { Locale, Notification } from '@clickweir/contract';
import { pageByCreation } from '../../core/http/paging';
import { ApiError } from '../../core/http/problem';
import { handle } from '../handler';
import { countUnread, notifications, stateReadersOf, visibleTo, type NotificationRow, type TargetState } from './model';
import { wordNotification } from './texts';

function presentNotification(row: NotificationRow, locale: Locale, state?: TargetState): Notification {
  const { count, details, createdAt, ...shown } = row;
  return { ...shown, ...wordNotification(row, locale, state), day: details.day, createdAt: createdAt.toISOString() };
}

export const notificationHandlers = [
  handle('listNotifications', async (deps, { user, query }) => {
    const mine = { ...visibleTo(deps.db, user.id), ...(query.filter === 'unread' && { read: false }) };
    const { items, nextCursor } = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
      notifications(deps.db).findAll({ where: { ...after, ...mine }, ...slice, raw: true }),
    );
    const states = new Map((await Promise.all(stateReadersOf(deps).map((read) => read(deps, items)))).flat());
    return {
      items: items.map((row) => presentNotification(row, user.locale, states.get(row.id))),
      nextCursor,
      unread: await countUnread(deps.db, user.id),
    };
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
];
