import {
  costPerClick,
  type Period,
  type Platform,
  type Savings,
  type SavingsDay,
  type SavingsLine,
} from '@clickweir/contract';
import { filter, groupBy, mapValues, orderBy } from 'lodash-es';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import {
  hasDelivered,
  listAccountsInPlan,
  presentAccount,
  type DomainPlan,
} from '../../protection/connections/ad-accounts';
import { IS_UNKNOWN_CAMPAIGN } from '../../protection/connections/prices';
import { CAMPAIGN_DAYS, MONEY, selectCampaignDays, sumEach } from '../../protection/rollups/campaign-days';
import { addUp } from '../../protection/rollups/days';
import { findAccountScope, moneyOf, pricedClicks } from '../figures/account-figures';
import { listChosenCampaigns } from '../figures/campaigns';
import { flushedPeriod } from '../figures/period';

const COUNTED_CLICKS = `${MONEY.fakeSpendClicks} + ${MONEY.savingsClicks}`;
const SUMS = { ...MONEY, unpricedClicks: `case when price is null then ${COUNTED_CLICKS} end` };
type Sums = Record<keyof typeof SUMS, number>;
const NO_MONEY: Sums = mapValues(SUMS, () => 0);

/** The unknown campaigns of a day share one row, as they share the account's CPC. */
const BY_DAY = `
  select case when not (${IS_UNKNOWN_CAMPAIGN}) then campaign_id end as "campaignId", day, price, ${sumEach(SUMS)}
    from (${CAMPAIGN_DAYS}) days
   where "fakeClicks" > 0 or "expectedClicks" > 0 or "deniedClicks" > 0
   group by 1, 2, 3`;

// Thousands of days are read many times faster as JSON than as rows.
const BY_CAMPAIGN = `
  select "campaignId", ${sumEach(mapValues(SUMS, (_amount, name) => `days."${name}"`))},
         json_agg(shown order by day desc) filter (where "fakeSpendClicks" + "savingsClicks" > 0) as days
    from (${BY_DAY}) days,
         lateral (select day as date, price::bigint as "cpcMicros", "fakeSpendClicks"::integer as "spentClicks",
                         ("savingsClicks" - "expectedClicks")::integer as "seenClicks",
                         "expectedClicks"::integer as "expectedClicks") shown
   group by 1`;

type MoneyRow = Sums & { campaignId: string | null; days: SavingsDay[] | null };

async function readRows(deps: Dependencies, domainId: string, platform: Platform, period: Period): Promise<MoneyRow[]> {
  return selectCampaignDays(deps.db, BY_CAMPAIGN, await findAccountScope(deps, domainId, platform), period);
}

function workingOf(rows: MoneyRow[], names: Map<string | null, string | null>, isDelivered: boolean): SavingsLine[] {
  const lines = Object.values(groupBy(filter(rows, 'days'), 'campaignId')).map((parts): SavingsLine => {
    const externalId = parts[0]?.campaignId ?? null;
    const sums = addUp(NO_MONEY, parts);
    const priced = sums.fakeSpendClicks + sums.savingsClicks - sums.unpricedClicks;
    return {
      externalId,
      name: names.get(externalId) ?? null,
      cpcMicros: costPerClick(sums.fakeSpendMicros + sums.savingsMicros, priced),
      ...moneyOf(sums, isDelivered),
      days: parts.flatMap(({ days }) => days ?? []),
    };
  });
  return orderBy(lines, ['fakeSpend.micros', 'fakeSpend.clicks', 'externalId'], ['desc', 'desc', 'asc']);
}

export async function readSavings(deps: Dependencies, domain: DomainPlan, period: Period): Promise<Savings> {
  const domainId = domain.id;
  const [account, ...others] = await listAccountsInPlan(deps, [domain]);
  const platform = account?.platform ?? 'google';
  const [campaigns, rows, ...rowsOfOthers] = await Promise.all([
    listChosenCampaigns(deps, domainId, platform),
    readRows(deps, domainId, platform, period),
    ...others.map((other) => readRows(deps, domainId, other.platform, period)),
  ]);
  const isDelivered = hasDelivered(account, period);
  const total = addUp(NO_MONEY, rows);
  return {
    period,
    ...presentAccount(account),
    ...moneyOf(total, isDelivered),
    unpricedClicks: total.unpricedClicks,
    deniedClicks: total.deniedClicks,
    deniedMicros: pricedClicks(total.deniedClicks, total.deniedMicros, isDelivered).micros,
    otherSpend: others.map((other, index) => {
      const { fakeSpend } = moneyOf(addUp(NO_MONEY, rowsOfOthers[index] ?? []), hasDelivered(other, period));
      return { platform: other.platform, currency: other.currency, ...fakeSpend };
    }),
    working: workingOf(rows, new Map(campaigns.map(({ externalId, name }) => [externalId, name])), isDelivered),
  };
}

export const savingsHandler = handle('getSavings', async (deps, { domain, query }) =>
  readSavings(deps, domain, await flushedPeriod(deps, domain, query)),
);
