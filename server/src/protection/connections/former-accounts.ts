/**
 * A click belongs to the ad account that was connected when it came, or to the next one. Its account index says which:
 * how often the domain had left an account of that platform by then.
 */
import { PLATFORMS, type Platform } from '@clickweir/contract';
import { filter, find, map } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { connections } from './model';

export const formerAccounts = defineModel('former_accounts', {
  id: column.serialId,
  domainId: column.uuid,
  platform: column.text.of<Platform>(),
  externalAccountId: column.text,
  name: column.text.nullable(),
  currency: column.text.nullable(),
  leftAt: column.timestamp,
});
type FormerAccountRow = RowOf<typeof formerAccounts>;

/** The values that `accountIndexAt` needs. */
export type AccountEnds = Record<`${Platform}LeftAt`, Date[]>;

export const accountIndexAt = (instant: string, platform: Platform): string =>
  `width_bucket(${instant}, $${platform}LeftAt::timestamptz[])`;

export const ACCOUNT_INDEX_OF_CLICK = `case platform
  ${PLATFORMS.map((platform) => `when '${platform}' then ${accountIndexAt('started_at', platform)}`).join(' ')} end`;

/** Takes the place of `platform` in a former Google account's campaigns and figures, which its refund pack needs. */
export const archiveKeyOf = ({ id }: { id: number }): string => `google:${id}`;

export interface AccountHistory {
  /** Oldest first. */
  former: FormerAccountRow[];
  ends: AccountEnds;
  /** By default those of the connected account or, while there is none, of the last one. */
  indexesOf(platform: Platform, accountId?: string): number[];
}

export async function loadAccountHistory(
  db: Sequelize,
  domainId: string,
  transaction?: Transaction,
): Promise<AccountHistory> {
  const ofDomain = { where: { domainId }, raw: true, transaction };
  const former: FormerAccountRow[] = await formerAccounts(db).findAll({ ...ofDomain, order: ['id'] });
  const connected = former.length > 0 ? await connections(db).findAll(ofDomain) : [];
  const leftOn = (platform: Platform): FormerAccountRow[] => filter(former, { platform });
  return {
    former,
    ends: { googleLeftAt: map(leftOn('google'), 'leftAt'), metaLeftAt: map(leftOn('meta'), 'leftAt') },
    indexesOf(platform, accountId) {
      const earlier = map(leftOn(platform), 'externalAccountId');
      if (earlier.length === 0) return [0];
      const latest = find(connected, { platform })?.externalAccountId ?? earlier.at(-1);
      return [...earlier, latest].flatMap((owner, index) => (owner === (accountId ?? latest) ? index : []));
    },
  };
}
