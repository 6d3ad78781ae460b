import type { Lead } from '@clickweir/contract';
import { map, omit } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import { notifications } from '../../accounts/notifications/model';
import type { LeadRow } from './model';

const NAME_LENGTH = 120;

export function nameOf({ answers }: Pick<LeadRow, 'answers'>): string | null {
  const [name] = ['name', 'email', 'phone']
    .map((wanted) => answers.flatMap(({ kind, values }) => (kind === wanted ? values.slice(0, 1) : [])))
    .map((parts) => parts.join(' ').trim())
    .filter(Boolean);
  return name ? [...name].slice(0, NAME_LENGTH).join('') : null;
}

/** The ids of these leads' unread notifications, by lead. */
export async function findUnread(db: Sequelize, userId: string, rows: LeadRow[]): Promise<Map<string, string>> {
  const where = { userId, targetId: map(rows, 'id'), read: false };
  const unread = await notifications(db).findAll({ attributes: ['id', 'targetId'], where, raw: true });
  return new Map(unread.map(({ id, targetId }) => [targetId, id]));
}

export function presentLead(row: LeadRow, unread: Map<string, string>): Lead {
  return {
    ...omit(row, 'campaignId', 'notified', 'createdAt', 'nameKey', 'emailKey', 'phoneKey'),
    name: nameOf(row),
    fields: Object.fromEntries(row.answers.map(({ key, values }) => [key, values.join(', ')])),
    receivedAt: row.createdAt.toISOString(),
    unreadNotificationId: unread.get(row.id) ?? null,
  };
}
