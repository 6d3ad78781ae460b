import { listDays, previousSpan, type DaySpan, type Figures } from '@clickweir/contract';
import { readHealth } from '../health/read-health';
import { handle } from '../http/handler';
import { addUp, NO_COUNTS, readSiteDays, within } from '../totals/days';
import { readMostFaked } from '../totals/lists';
import { findShownAccount, presentAccount } from './account';
import { figuresOf, NO_SUMS, readAccountDays, type AccountDay } from './account-figures';
import { asKeywordRow } from './keywords';
import { settledPeriod } from './period';
import { readSeries } from './series';

export const dashboardHandler = handle('getDashboard', async (parts, { user, domain, query }) => {
  const [period, account, healthOf] = await Promise.all([
    settledPeriod(parts, domain, query.range),
    findShownAccount(parts, user, domain.id),
    readHealth(parts, user, [domain]),
  ]);
  const platform = account?.platform ?? 'google';
  const before = previousSpan(period);
  const accountDaysOf = (span: DaySpan): Promise<AccountDay[]> =>
    readAccountDays(parts, { domainIds: [domain.id], platform, span });
  const [accountDays, [topKeywords = [], topCountries = [], topDevices = []], siteDays, series] = await Promise.all([
    // This is the slowest part, so each period has a connection of its own.
    Promise.all([period, before].map(accountDaysOf)).then((days) => days.flat()),
    readMostFaked(parts, { domainId: domain.id, dimensions: ['keyword', 'country', 'device'], span: period }, 5),
    readSiteDays(parts, [domain.id], { from: before.from, to: period.to }),
    readSeries(parts, domain.id, period),
  ]);

  const figuresOver = (span: DaySpan): Figures =>
    figuresOf(platform, addUp(NO_SUMS, within(accountDays, span)), addUp(NO_COUNTS, within(siteDays, span)));
  const totals = figuresOver(period);
  return {
    period,
    ...presentAccount(account),
    ...healthOf(domain.id),
    totals,
    previous: figuresOver(before),
    days: listDays(period).map((date) => ({ date, ...figuresOver({ from: date, to: date }) })),
    series,
    savings: { clicks: addUp(NO_SUMS, within(accountDays, period)).blockedClicks, micros: totals.savingsMicros },
    wouldHaveBlocked: domain.autoBlock
      ? null
      : {
          clicks: Math.max(0, totals.fakeClicks - totals.blockedClicks),
          micros: totals.fakeSpendMicros - totals.savingsMicros,
        },
    topKeywords: topKeywords.map(asKeywordRow),
    topCountries,
    topDevices,
  };
});
