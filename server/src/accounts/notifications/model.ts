import type { ConnectionFault, NotificationKind, Platform } from '@clickweir/contract';
import { DataTypes, type Sequelize } from 'sequelize';
import { defineModel } from '../../core/db/model';

/** The facts that a notification's text is written from, in whatever language the user has when it is read. */
export interface NotificationDetails {
  hostname: string;
  /** A block's address or range, the Page's name for `leadsStopped`, or the first entries for `leftBehind`. */
  value?: string;
  platform?: Platform;
  /** The ad account, for `leftBehind`. */
  account?: string;
  fault?: ConnectionFault | null;
  /** The day of a `fraudSpike` in the domain's report zone, its fraud rate, and the usual one. */
  day?: string;
  rate?: number;
  usualRate?: number;
}

export interface NotificationRow {
  id: string;
  userId: string;
  domainId: string;
  kind: NotificationKind;
  targetId: string;
  /** Blocks added, rotated or failed; days left for `connectionExpiring`; clicks for `trackerQuiet`. */
  count: number;
  details: NotificationDetails;
  read: boolean;
  createdAt: Date;
}

export const notifications = defineModel<NotificationRow, 'id' | 'read'>('notifications', {
  id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
  userId: DataTypes.UUID,
  domainId: DataTypes.UUID,
  kind: DataTypes.TEXT,
  targetId: DataTypes.TEXT,
  count: DataTypes.INTEGER,
  details: DataTypes.JSONB,
  read: { type: DataTypes.BOOLEAN, defaultValue: false },
  createdAt: DataTypes.DATE,
});

export function countUnread(db: Sequelize, userId: string): Promise<number> {
  return notifications(db).count({ where: { userId, read: false } });
}
