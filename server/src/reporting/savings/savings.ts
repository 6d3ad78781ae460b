import {
  costPerClick,
  type Period,
  type Plan,
  type Platform,
  type Savings,
  type SavingsDay,
  type SavingsLine,
} from '@clickweir/contract';
import { groupBy, mapValues, orderBy, sumBy } from 'lodash-es';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { hasDelivered, listAccountsInPlan, presentAccount } from '../../protection/connections/ad-accounts';
import { IS_UNKNOWN_CAMPAIGN } from '../../protection/connections/prices';
import { CAMPAIGN_DAYS, MONEY, selectCampaignDays, sumEach } from '../../protection/rollups/campaign-days';
import { addUp } from '../../protection/rollups/days';
import { findAccountScope, moneyOf, pricedClicks, type MoneySums } from '../figures/account-figures';
import { listChosenCampaigns } from '../figures/campaigns';
import { flushedPeriod } from '../figures/period';

/** The unknown campaigns of a day share one row, as they share the account's CPC. */
type MoneyRow = MoneySums & { campaignId: string | null; day: string; price: number | null };

const NO_MONEY: MoneySums = mapValues(MONEY, () => 0);

async function readRows(deps: Dependencies, domainId: string, platform: Platform, period: Period): Promise<MoneyRow[]> {
  return selectCampaignDays(
    deps.db,
    `select case when not (${IS_UNKNOWN_CAMPAIGN}) then campaign_id end as "campaignId", day, price, ${sumEach(MONEY)}
       from (${CAMPAIGN_DAYS}) days
      where "fakeClicks" > 0 or "expectedClicks" > 0 or "deniedClicks" > 0
      group by 1, 2, 3 order by day desc`,
    await findAccountScope(deps, domainId, platform),
    period,
  );
}

const countClicks = ({ fakeSpendClicks, savingsClicks }: MoneySums): number => fakeSpendClicks + savingsClicks;
const countUnpriced = (rows: MoneyRow[]): number => sumBy(rows, (row) => (row.price === null ? countClicks(row) : 0));

function presentDay({ day, price, fakeSpendClicks, savingsClicks, expectedClicks }: MoneyRow): SavingsDay {
  return {
    date: day,
    cpcMicros: price,
    spentClicks: fakeSpendClicks,
    seenClicks: savingsClicks - expectedClicks,
    expectedClicks,
  };
}

function workingOf(rows: MoneyRow[], names: Map<string | null, string | null>, isDelivered: boolean): SavingsLine[] {
  const lines = Object.values(groupBy(rows.filter(countClicks), 'campaignId')).map((days): SavingsLine => {
    const externalId = days[0]?.campaignId ?? null;
    const sums = addUp(NO_MONEY, days);
    const priced = countClicks(sums) - countUnpriced(days);
    return {
      externalId,
      name: names.get(externalId) ?? null,
      cpcMicros: costPerClick(sums.fakeSpendMicros + sums.savingsMicros, priced),
      ...moneyOf(sums, isDelivered),
      days: days.map(presentDay),
    };
  });
  return orderBy(lines, ['fakeSpend.micros', 'fakeSpend.clicks', 'externalId'], ['desc', 'desc', 'asc']);
}

export async function readSavings(
  deps: Dependencies,
  { plan }: { plan: Plan },
  domainId: string,
  period: Period,
): Promise<Savings> {
  const [account, ...others] = await listAccountsInPlan(deps, plan, [domainId]);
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
    unpricedClicks: countUnpriced(rows),
    deniedClicks: total.deniedClicks,
    deniedMicros: pricedClicks(total.deniedClicks, total.deniedMicros, isDelivered).micros,
    otherSpend: others.map((other, index) => {
      const { fakeSpend } = moneyOf(addUp(NO_MONEY, rowsOfOthers[index] ?? []), hasDelivered(other, period));
      return { platform: other.platform, currency: other.currency, ...fakeSpend };
    }),
    working: workingOf(rows, new Map(campaigns.map(({ externalId, name }) => [externalId, name])), isDelivered),
  };
}

export const savingsHandler = handle('getSavings', async (deps, { user, domain, query }) =>
  readSavings(deps, user, domain.id, await flushedPeriod(deps, domain, query)),
);
