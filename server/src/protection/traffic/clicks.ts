import { hash } from 'node:crypto';
import type { ClickPlatform, DeviceType } from '@clickweir/contract';
import { keyBy, map } from 'lodash-es';
import { and, cast, col, Op, where, type Sequelize, type Transaction, type WhereOptions } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import type { SessionRow } from './model';

/** A click that a platform bills. Each begins one session, whose id and start it shares. */
export const clicks = defineModel('clicks', {
  domainId: column.uuid.key(),
  /** A hash of its click id or, without one, of its device and landing address. */
  key: column.bigint.key(),
  id: column.uuid.key(),
  startedAt: column.timestamp,
  platform: column.text.of<ClickPlatform>(),
  gclid: column.text.nullable(),
  /** Many clicks share one `gbraid` or `wbraid`. */
  gbraid: column.text.nullable(),
  wbraid: column.text.nullable(),
  msclkid: column.text.nullable(),
  /** These two are the platform's own ids. */
  campaignId: column.text.nullable(),
  adGroupId: column.text.nullable(),
  keyword: column.text.nullable(),
  adNetwork: column.text.nullable(),
  placement: column.text.nullable(),
  fake: column.boolean,
  /** This click got its address blocked. */
  causedBlock: column.boolean,
  /** A block that was on Google's list covered the address on arrival. */
  excluded: column.boolean,
  /** Auto-block was on when it arrived. */
  guarded: column.boolean,
  /** Google's click report holds the click. */
  confirmed: column.boolean,
  // The rest is copied from its session and its visitor, so that the ledger's filters read this table alone.
  visitorIp: column.inet,
  visitorCountry: column.text.nullable(),
  visitorDevice: column.text.of<DeviceType>(),
  visitorIsp: column.text.nullable(),
  visitorDenied: column.boolean,
  /** Those that count against it, with spaces between them. */
  reasonCodes: column.text.nullable(),
});
export type ClickRow = RowOf<typeof clicks>;

export const clickKey = (salt: string, text: string): number =>
  parseInt(hash('sha256', `${salt}\n${text}`).slice(0, 13), 16);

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
