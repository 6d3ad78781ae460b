import { ApiError } from '../../core/http/problem';
import { handle } from '../handler';
import { countUnread, notifications } from './model';

export const notificationHandlers = [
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
