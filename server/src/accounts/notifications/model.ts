import type { Block, ConnectionFault, Lead, NotificationKind, Platform, PushData } from '@clickweir/contract';
import { literal, Op, type Sequelize, type WhereAttributeHash } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { declareDependency, type Dependencies } from '../../core/dependencies';
import { DOMAIN_ROLES } from '../domains/roles';

/** Something that most of a fraud spike's extra fake clicks share. A campaign goes by its name where that is known. */
export interface SpikeDriver {
  kind: 'placement' | 'keyword' | 'campaignId' | 'isp' | 'country' | 'reason';
  value: string;
}

/** The facts that a notification's text is written from, in whatever language the user has when it is read. */
export interface NotificationDetails {
  hostname: string;
  /** A block's address or range, a webhook's host, the Page's name for `leadsStopped`, or the first entries for `leftBehind`. */
  value?: string;
  platform?: Platform;
  /** The ad account, for `leftBehind`. */
  account?: string;
  fault?: ConnectionFault | null;
  /** The day of a `fraudSpike` in the domain's report zone, its fraud rate, and the usual one. */
  day?: string;
  rate?: number;
  usualRate?: number;
  drivers?: SpikeDriver[];
}

export const notifications = defineModel('notifications', {
  id: column.randomId,
  userId: column.uuid,
  domainId: column.uuid,
  kind: column.text.of<NotificationKind>(),
  targetId: column.text,
  /** Blocks added, rotated or failed; days left for `connectionExpiring`; clicks for `trackerQuiet` and `logQuiet`. */
  count: column.integer,
  details: column.jsonb.of<NotificationDetails>(),
  read: column.boolean.default(false),
  createdAt: column.timestamp,
});
export type NotificationRow = RowOf<typeof notifications>;
/** All that a notification's text is written from. */
export type NotificationFacts = Pick<NotificationRow, 'kind' | 'count' | 'details'>;

/** What the app needs to open the notification's target. */
export function pushDataOf({ id, userId, kind, domainId, targetId, details }: NotificationRow): PushData {
  return { notificationId: id, userId, kind, domainId, targetId, day: details.day };
}

/** Selects a user's notifications. One that was written just as they lost its domain is left out. */
export function visibleTo(db: Sequelize, userId: string): WhereAttributeHash<NotificationRow> {
  const id = db.escape(userId);
  // A domain that is being deleted gives no role, but its owner keeps its notifications until it is gone.
  const theirDomains = literal(`(select domain_id from ${DOMAIN_ROLES} roles where user_id = ${id}
                                 union all select id from domains where user_id = ${id})`);
  return { userId, domainId: { [Op.in]: theirDomains } };
}

export function countUnread(db: Sequelize, userId: string): Promise<number> {
  return notifications(db).count({ where: { ...visibleTo(db, userId), read: false } });
}

/** The current state of the block or lead that a notification is about, so that its text stays true. */
export interface TargetState {
  lead?: { form: string; score: number; label: Lead['label'] };
  syncState?: Block['syncState'];
}

/** Gives states by notification id, for the kinds that it knows. */
export type TargetStateReader = (deps: Dependencies, rows: NotificationRow[]) => Promise<[string, TargetState][]>;
export const stateReadersOf = declareDependency<TargetStateReader[]>("the states of notifications' targets");
