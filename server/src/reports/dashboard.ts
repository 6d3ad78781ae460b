import { listDays, previousSpan, type BreakdownRow, type DaySpan, type Figures } from '@clickweir/contract';
import { handle } from '../http/handler';
import { addUp, NO_COUNTS, readSiteDays, within } from '../totals/days';
import type { Dimension } from '../totals/dimensions';
import { readList } from '../totals/lists';
import { findShownAccount, presentAccount } from './account';
import { figuresOf, NO_SUMS, readAccountDays } from './account-figures';
import { asKeywordRow } from './keywords';
import { settledPeriod } from './period';
import { readSeries } from './series';

const TOP_FRAUD = { having: 'fakeClicks', sort: 'fakeClicks', descending: true, limit: 5 } as const;

export const dashboardHandler = handle('getDashboard', async (parts, { user, domain, query }) => {
  const [period, account] = await Promise.all([
    settledPeriod(parts, domain, query.range),
    findShownAccount(parts, user, domain.id),
  ]);
  const platform = account?.platform ?? 'google';
  const before = previousSpan(period);
  const bothPeriods = { from: before.from, to: period.to };
  const top = async (dimension: Dimension): Promise<BreakdownRow[]> =>
    (await readList(parts, { ...TOP_FRAUD, domainId: domain.id, dimension, span: period })).map(({ row }) => row);
  const [topKeywords, accountDays, siteDays, series, topCountries, topDevices] = await Promise.all([
    top('keyword'),
    readAccountDays(parts, { domainIds: [domain.id], platform, span: bothPeriods }),
    readSiteDays(parts, [domain.id], bothPeriods),
    readSeries(parts, domain.id, period),
    top('country'),
    top('device'),
  ]);

  const figuresOver = (span: DaySpan): Figures =>
    figuresOf(platform, addUp(NO_SUMS, within(accountDays, span)), addUp(NO_COUNTS, within(siteDays, span)));
  const totals = figuresOver(period);
  return {
    period,
    ...presentAccount(account),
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
