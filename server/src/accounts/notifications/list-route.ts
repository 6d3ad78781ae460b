import type { Locale, Notification } from '@clickweir/contract';
import { pageByCreation } from '../../core/http/paging';
import type { Handler } from '../../core/module';
import { handle } from '../handler';
import { countUnread, notifications, type NotificationRow } from './model';
import type { TargetState, TargetStateReader } from './target-state';
import { wordNotification } from './texts';

function presentNotification(row: NotificationRow, locale: Locale, state?: TargetState): Notification {
  const { count, details, createdAt, ...shown } = row;
  return { ...shown, ...wordNotification(row, locale, state), day: details.day, createdAt: createdAt.toISOString() };
}

export function createListHandler(stateReaders: TargetStateReader[]): Handler {
  return handle('listNotifications', async (deps, { user, query }) => {
    const mine = { userId: user.id, ...(query.filter === 'unread' && { read: false }) };
    const { items, nextCursor } = await pageByCreation(query, 'DESC', ({ after, ...slice }) =>
      notifications(deps.db).findAll({ where: { ...after, ...mine }, ...slice, raw: true }),
    );
    const states = new Map((await Promise.all(stateReaders.map((read) => read(deps, items)))).flat());
    return {
      items: items.map((row) => presentNotification(row, user.locale, states.get(row.id))),
      nextCursor,
      unread: await countUnread(deps.db, user.id),
    };
  });
}
