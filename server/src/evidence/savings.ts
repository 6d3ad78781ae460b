import { costPerClick, type SavingsLine } from '@clickweir/contract';
import { orderBy } from 'lodash-es';
import { handle } from '../http/handler';
import { findShownAccount, presentAccount } from '../reports/account';
import { NO_SUMS, type AccountSums } from '../reports/account-figures';
import { readCampaigns } from '../reports/campaigns';
import { settledPeriod } from '../reports/period';
import { addUp } from '../totals/days';

function moneyOf(sums: AccountSums): Pick<SavingsLine, 'savings' | 'fakeSpend'> {
  return {
    savings: { clicks: sums.blockedClicks, micros: sums.savingsMicros },
    fakeSpend: { clicks: sums.fakeClicks, micros: sums.fakeSpendMicros },
  };
}

export const savingsHandler = handle('getSavings', async (parts, { user, domain, query }) => {
  const [period, account] = await Promise.all([
    settledPeriod(parts, domain, query.range),
    findShownAccount(parts, user, domain.id),
  ]);
  const campaigns = await readCampaigns(parts, domain.id, account?.platform ?? 'google', period);
  const working = campaigns
    .filter(({ sums }) => sums.fakeClicks > 0)
    .map(({ campaign: { externalId, name }, sums }) => ({
      externalId,
      name,
      cpcMicros: costPerClick(sums.fakeSpendMicros, sums.fakeClicks - sums.unpricedClicks),
      ...moneyOf(sums),
    }));
  const all = campaigns.map(({ sums }) => sums);
  const total = addUp(NO_SUMS, all);
  return {
    period,
    ...presentAccount(account),
    ...moneyOf(total),
    unpricedClicks: total.unpricedClicks,
    deniedClicks: total.deniedClicks,
    working: orderBy(working, ['fakeSpend.micros', 'fakeSpend.clicks'], ['desc', 'desc']),
  };
});
