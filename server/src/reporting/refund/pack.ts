import { listDays, NO_VALUE, OTHER_VALUES, type RefundPack } from '@clickweir/contract';
import { groupBy, keyBy, map } from 'lodash-es';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { hasDelivered, presentAccount } from '../../protection/connections/ad-accounts';
import { addUp } from '../../protection/rollups/days';
import { firstKeptDay } from '../../protection/rollups/kept-days';
import { flushBeforeRead } from '../../protection/rollups/flush';
import {
  fraudFiguresOf,
  NO_SUMS,
  pricedClicks,
  readDaySums,
  readCampaignSums,
  type AccountSums,
} from '../figures/account-figures';
import type { Claim } from './claim';

export interface AffectedCampaign {
  externalId: string | null;
  name: string | null;
  sums: AccountSums;
}

export const claimedClicks = (sums: Pick<AccountSums, 'fakeClicks' | 'deniedClicks'>): number =>
  sums.fakeClicks + sums.deniedClicks;

const NAMES = 'select external_id as id, name from campaigns where domain_id = $domainId and platform = $platform';

/** Ids that are none of the account's share a row. Without its campaigns, the clicks' own ids are all that is known. */
async function readAffectedCampaigns(
  deps: Dependencies,
  { scope, period, clicks }: Claim,
): Promise<AffectedCampaign[]> {
  const known = await select<{ id: string; name: string }>(deps.db, NAMES, clicks.bind);
  const names = new Map(known.map(({ id, name }) => [id, name]));
  const hasRow = (id: string): boolean => (names.size > 0 ? names.has(id) : id !== NO_VALUE && id !== OTHER_VALUES);
  const affected = (await readCampaignSums(deps, scope, period)).filter(claimedClicks);
  const rows = groupBy(affected, ({ campaignId }) => (hasRow(campaignId) ? campaignId : ''));
  return map(rows, (sums, id) => ({ externalId: id || null, name: names.get(id) ?? null, sums: addUp(NO_SUMS, sums) }));
}

export async function readRefundPack(
  deps: Dependencies,
  claim: Claim,
): Promise<{ pack: RefundPack; campaigns: AffectedCampaign[] }> {
  const { period, scope, accounts, owner, connected } = claim;
  await flushBeforeRead(deps, [scope.domainId]);
  const [accountDays, campaigns] = await Promise.all([
    readDaySums(deps, scope, period),
    readAffectedCampaigns(deps, claim),
  ]);
  const total = addUp(NO_SUMS, accountDays);
  const isDelivered = connected ? hasDelivered(connected, period) : total.clicks > 0;
  const sumsOf = keyBy(accountDays, 'day');
  const pack = {
    period,
    account: presentAccount(connected).account,
    currency: owner?.currency ?? null,
    customerId: owner?.externalAccountId ?? null,
    accounts,
    earliestDay: firstKeptDay(deps, period.timeZone),
    ...fraudFiguresOf(total),
    fakeSpendMicros: pricedClicks(total.fakeSpendClicks, total.fakeSpendMicros, isDelivered).micros,
    deniedClicks: total.deniedClicks,
    deniedMicros: pricedClicks(total.deniedClicks, total.deniedMicros, isDelivered).micros,
    invalidClicks: isDelivered ? total.invalidClicks : null,
    campaigns: campaigns.filter(({ externalId }) => externalId).length,
    days: listDays(period).map((date) => {
      const { adClicks, fakeClicks } = sumsOf[date] ?? NO_SUMS;
      return { date, adClicks, fakeClicks };
    }),
  };
  return { pack, campaigns };
}
