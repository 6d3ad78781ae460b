import {
  costPerClick,
  type Period,
  type Platform,
  type Savings,
  type SavingsDay,
  type SavingsLine,
} from '@clickweir/contract';
import { orderBy, sumBy } from 'lodash-es';
import { Op } from 'sequelize';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import {
  hasDelivered,
  listAccountsInPlan,
  presentAccount,
  type DomainPlan,
} from '../../protection/connections/ad-accounts';
import { addUp } from '../../protection/rollups/days';
import { moneyLines, type MoneyLine } from '../../protection/rollups/model';
import { moneyOf, NO_SUMS, pricedClicks, readStoredDaySums, type MoneySums } from '../figures/account-figures';
import { listChosenCampaigns } from '../figures/campaigns';
import { flushedPeriod } from '../figures/period';

interface DayOfLines {
  day: string;
  lines: MoneyLine[];
}

/** One campaign's days, latest first, and their sums. */
interface Working {
  days: SavingsDay[];
  sums: MoneySums;
  unpricedClicks: number;
}

function readLines(
  { db }: Dependencies,
  domainId: string,
  platform: Platform,
  { from, to }: Period,
): Promise<DayOfLines[]> {
  const where = { domainId, platform, day: { [Op.between]: [from, to] } };
  return moneyLines(db).findAll({ attributes: ['day', 'lines'], where, order: [['day', 'desc']], raw: true });
}

function byCampaign(stored: DayOfLines[]): Map<string | null, Working> {
  const campaigns = new Map<string | null, Working>();
  for (const { day: date, lines } of stored) {
    for (const [id, cpcMicros, spentClicks, savingsClicks, expectedClicks] of lines) {
      let working = campaigns.get(id);
      if (!working) campaigns.set(id, (working = { days: [], sums: { ...NO_SUMS }, unpricedClicks: 0 }));
      const { days, sums } = working;
      days.push({ date, cpcMicros, spentClicks, seenClicks: savingsClicks - expectedClicks, expectedClicks });
      sums.fakeSpendClicks += spentClicks;
      sums.fakeSpendMicros += spentClicks * (cpcMicros ?? 0);
      sums.savingsClicks += savingsClicks;
      sums.savingsMicros += savingsClicks * (cpcMicros ?? 0);
      sums.expectedClicks += expectedClicks;
      if (cpcMicros === null) working.unpricedClicks += spentClicks + savingsClicks;
    }
  }
  return campaigns;
}

function presentWorking(
  { days, sums, unpricedClicks }: Working,
  isDelivered: boolean,
): Omit<SavingsLine, 'externalId' | 'name'> {
  const priced = sums.fakeSpendClicks + sums.savingsClicks - unpricedClicks;
  return {
    cpcMicros: costPerClick(sums.fakeSpendMicros + sums.savingsMicros, priced),
    ...moneyOf(sums, isDelivered),
    days,
  };
}

export async function readSavings(deps: Dependencies, domain: DomainPlan, period: Period): Promise<Savings> {
  const domainId = domain.id;
  const [account, ...others] = await listAccountsInPlan(deps, [domain]);
  const platform = account?.platform ?? 'google';
  const sumsOn = async (its: Platform): Promise<MoneySums> =>
    addUp(NO_SUMS, await readStoredDaySums(deps, domainId, its, period));
  const [campaigns, stored, total, ...totalsOfOthers] = await Promise.all([
    listChosenCampaigns(deps, domainId, platform),
    readLines(deps, domainId, platform, period),
    sumsOn(platform),
    ...others.map((other) => sumsOn(other.platform)),
  ]);
  const isDelivered = hasDelivered(account, period);
  const names = new Map(campaigns.map(({ externalId, name }) => [externalId, name]));
  const workings = byCampaign(stored);
  const lines = [...workings].map(([externalId, working]) => ({
    externalId,
    name: names.get(externalId) ?? null,
    ...presentWorking(working, isDelivered),
  }));
  return {
    period,
    ...presentAccount(account),
    ...moneyOf(total, isDelivered),
    unpricedClicks: sumBy([...workings.values()], 'unpricedClicks'),
    deniedClicks: total.deniedClicks,
    deniedMicros: pricedClicks(total.deniedClicks, total.deniedMicros, isDelivered).micros,
    otherSpend: others.map((other, index) => {
      const { fakeSpend } = moneyOf(totalsOfOthers[index] ?? NO_SUMS, hasDelivered(other, period));
      return { platform: other.platform, currency: other.currency, ...fakeSpend };
    }),
    working: orderBy(lines, ['fakeSpend.micros', 'fakeSpend.clicks', 'externalId'], ['desc', 'desc', 'asc']),
  };
}

export const savingsHandler = handle('getSavings', async (deps, { domain, query }) =>
  readSavings(deps, domain, await flushedPeriod(deps, domain, query)),
);
