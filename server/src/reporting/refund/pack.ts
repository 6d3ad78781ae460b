import { listDays, NO_VALUE, OTHER_VALUES, type RefundPack } from '@clickweir/contract';
import { keyBy } from 'lodash-es';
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
import { readCampaigns } from '../figures/campaigns';
import type { Claim } from './claim';

export interface AffectedCampaign {
  externalId: string | null;
  name: string | null;
  sums: AccountSums;
}

export const claimedClicks = (sums: Pick<AccountSums, 'fakeClicks' | 'deniedClicks'>): number =>
  sums.fakeClicks + sums.deniedClicks;

/** Without a connection, all that is known of a campaign is the id that its clicks carried. */
async function readAffectedCampaigns(
  deps: Dependencies,
  { connected, scope, period }: Claim,
): Promise<AffectedCampaign[]> {
  const campaigns = connected
    ? (await readCampaigns(deps, scope, period)).map(({ campaign, sums }) => ({ ...campaign, sums }))
    : (await readCampaignSums(deps, scope, period)).map(({ campaignId, ...sums }) => ({
        externalId: campaignId === NO_VALUE || campaignId === OTHER_VALUES ? null : campaignId,
        name: null,
        sums,
      }));
  return campaigns.filter(({ sums }) => claimedClicks(sums) > 0);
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
  const isDelivered = connected !== undefined && hasDelivered(connected, period);
  const total = addUp(NO_SUMS, accountDays);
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
