import type { ClickPlatform } from '@clickweir/contract';
import { keyBy, map } from 'lodash-es';
import { and, cast, col, DataTypes, Op, where, type Sequelize, type Transaction, type WhereOptions } from 'sequelize';
import { defineModel } from '../../core/db/model';
import type { SessionRow } from './model';

/** A click that a platform bills. Each begins one session, whose id and start it shares. */
export interface ClickRow {
  domainId: string;
  /** A hash of its click id or, without one, of its device and landing address. */
  key: number;
  id: string;
  startedAt: Date;
  platform: ClickPlatform;
  gclid: string | null;
  /** Many clicks share one `gbraid` or `wbraid`. */
  gbraid: string | null;
  wbraid: string | null;
  msclkid: string | null;
  /** These two are the platform's own ids. */
  campaignId: string | null;
  adGroupId: string | null;
  keyword: string | null;
  adNetwork: string | null;
  placement: string | null;
  fake: boolean;
  /** This click got its address blocked. */
  causedBlock: boolean;
  /** A block that was on Google's list covered the address on arrival. */
  excluded: boolean;
  /** Auto-block was on when it arrived. */
  guarded: boolean;
  /** Google's click report holds the click. */
  confirmed: boolean;
}

export const clicks = defineModel<ClickRow>('clicks', {
  domainId: { type: DataTypes.UUID, primaryKey: true },
  key: { type: DataTypes.BIGINT, primaryKey: true },
  id: { type: DataTypes.UUID, primaryKey: true },
  startedAt: DataTypes.DATE,
  platform: DataTypes.TEXT,
  gclid: DataTypes.TEXT,
  gbraid: DataTypes.TEXT,
  wbraid: DataTypes.TEXT,
  msclkid: DataTypes.TEXT,
  campaignId: DataTypes.TEXT,
  adGroupId: DataTypes.TEXT,
  keyword: DataTypes.TEXT,
  adNetwork: DataTypes.TEXT,
  placement: DataTypes.TEXT,
  fake: DataTypes.BOOLEAN,
  causedBlock: DataTypes.BOOLEAN,
  excluded: DataTypes.BOOLEAN,
  guarded: DataTypes.BOOLEAN,
  confirmed: DataTypes.BOOLEAN,
});

export interface SessionWithClick extends SessionRow {
  click: ClickRow | null;
}

/** A blocked device's click is billed, and yet is counted apart from the ad clicks. */
export const isAdClick = ({ click, denied }: SessionWithClick): boolean => click !== null && !denied;
export const IS_AD_CLICK = '(platform is not null and not denied)';

export const CLICKS_WITH_SESSIONS = 'clicks join sessions using (domain_id, started_at, id)';
export const SESSIONS_WITH_CLICKS = 'sessions left join clicks using (domain_id, started_at, id)';

/** The ids are cast so that they only filter. The index would be searched for every pair of a time and an id. */
export function clicksOf(domainId: string, begun: Pick<SessionRow, 'id' | 'startedAt'>[]): WhereOptions<ClickRow> {
  return and(
    { domainId, startedAt: map(begun, 'startedAt') },
    where(cast(col('id'), 'text'), { [Op.in]: map(begun, 'id') }),
  );
}

/** Adds to sessions of one domain the clicks that began them. */
export async function withClicks(
  db: Sequelize,
  rows: SessionRow[],
  transaction?: Transaction,
): Promise<SessionWithClick[]> {
  if (!rows[0]) return [];
  const found = keyBy(
    await clicks(db).findAll({ where: clicksOf(rows[0].domainId, rows), raw: true, transaction }),
    'id',
  );
  return rows.map((row) => ({ ...row, click: found[row.id] ?? null }));
}
