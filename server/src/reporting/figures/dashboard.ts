import { listDays, previousSpan, type BreakdownRow, type DaySpan, type Figures } from '@clickweir/contract';
import { keyBy, map, mapValues } from 'lodash-es';
import { handle } from '../../accounts/handler';
import { hasDelivered, listAccountsInPlan, presentAccount } from '../../protection/connections/ad-accounts';
import { addUp, NO_COUNTS, readSiteDays, within } from '../../protection/rollups/days';
import type { Dimension } from '../../protection/rollups/dimensions';
import { readList } from '../../protection/rollups/lists';
import { readHealth } from '../health/read-health';
import { figuresOf, moneyOf, NO_SUMS, pricedClicks, readStoredDaySums } from './account-figures';
import { comparableDays } from './comparison';
import { asKeywordRow } from './keywords';
import { flushedPeriod } from './period';
import { readSeries } from './series';

const TOP_FIVE = { having: 'fakeClicks', sort: 'fakeClicks', descending: true, limit: 5 } as const;

export const dashboardHandler = handle('getDashboard', async (deps, { domain, query }) => {
  const [period, [account]] = await Promise.all([
    flushedPeriod(deps, domain, query),
    listAccountsInPlan(deps, [domain]),
  ]);
  const platform = account?.platform ?? 'google';
  const before = previousSpan(period);
  // Beside a period that is only partly fetched, every figure would seem to have risen.
  const isComparable = (account?.figuresSince ?? before.from) <= before.from;
  const bothPeriods = { from: before.from, to: period.to };
  const mostFaked = async (dimension: Dimension): Promise<BreakdownRow[]> =>
    map(await readList(deps, { domainId: domain.id, dimension, span: period, ...TOP_FIVE }), 'row');
  const [accountDays, [topKeywords, topCountries, topDevices], siteDays, series, healthOf] = await Promise.all([
    readStoredDaySums(deps, domain.id, platform, bothPeriods),
    Promise.all([mostFaked('keyword'), mostFaked('country'), mostFaked('device')]),
    readSiteDays(deps, domain.id, bothPeriods),
    readSeries(deps, domain.id, period),
    readHealth(deps, [domain]),
  ]);

  const figuresOver = (span: DaySpan, isKnown = true): Figures =>
    figuresOf(
      { platform, isDelivered: isKnown && hasDelivered(account, { ...period, ...span }) },
      addUp(NO_SUMS, within(accountDays, span)),
      addUp(NO_COUNTS, within(siteDays, span)),
    );
  const compared = isComparable ? comparableDays(period, account ? account.lastSyncAt : deps.clock.now()) : null;
  const isDelivered = hasDelivered(account, period);
  const sums = addUp(NO_SUMS, within(accountDays, period));
  const { unguardedClicks } = addUp(NO_COUNTS, within(siteDays, period));
  const [accountDayOf, siteDayOf] = [keyBy(accountDays, 'day'), keyBy(siteDays, 'day')];
  const figuresOn = (day: string): Figures =>
    figuresOf(
      { platform, isDelivered: hasDelivered(account, { ...period, from: day, to: day }) },
      accountDayOf[day] ?? NO_SUMS,
      siteDayOf[day] ?? NO_COUNTS,
    );
  return {
    period,
    ...presentAccount(account),
    ...healthOf(domain.id),
    totals: figuresOver(period),
    previous: figuresOver(before, isComparable),
    comparison: compared && mapValues(compared, (span) => ({ ...span, ...figuresOver(span) })),
    days: listDays(period).map((date) => ({ date, ...figuresOn(date) })),
    series,
    savings: moneyOf(sums, isDelivered).savings,
    wouldHaveBlocked: domain.autoBlock ? null : pricedClicks(unguardedClicks, sums.unguardedMicros, isDelivered),
    topKeywords: topKeywords.map(asKeywordRow),
    topCountries,
    topDevices,
  };
});
