/**
 * A click belongs to the ad account that was connected when it came, or to the next one. Its account index says which:
 * how often the domain had left an account of that platform by then.
 */
import { PLATFORMS, type Platform } from '@clickweir/contract';
import { filter, find, map } from 'lodash-es';
import { DataTypes, type Sequelize, type Transaction } from 'sequelize';
import { defineModel } from '../../core/db/model';
import { connections } from './model';

export interface FormerAccountRow {
  id: number;
  domainId: string;
  platform: Platform;
  externalAccountId: string;
  name: string | null;
  currency: string | null;
  leftAt: Date;
}

export const formerAccounts = defineModel<FormerAccountRow, 'id'>('former_accounts', {
  id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
  domainId: DataTypes.UUID,
  platform: DataTypes.TEXT,
  externalAccountId: DataTypes.TEXT,
  name: DataTypes.TEXT,
  currency: DataTypes.TEXT,
  leftAt: DataTypes.DATE,
});

/** The values that `accountIndexAt` needs. */
export type AccountEnds = Record<`${Platform}LeftAt`, Date[]>;

export const accountIndexAt = (instant: string, platform: Platform): string =>
  `width_bucket(${instant}, $${platform}LeftAt::timestamptz[])`;

export const ACCOUNT_INDEX_OF_CLICK = `case platform
  ${PLATFORMS.map((platform) => `when '${platform}' then ${accountIndexAt('started_at', platform)}`).join(' ')} end`;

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
