import { listDays, previousSpan, type DaySpan, type Figures } from '@clickweir/contract';
import { mapValues } from 'lodash-es';
import { handle } from '../../accounts/handler';
import { findShownAccount, hasDelivered, presentAccount } from '../../protection/connections/ad-accounts';
import { addUp, NO_COUNTS, readSiteDays, within } from '../../protection/rollups/days';
import { readMostFaked } from '../../protection/rollups/lists';
import { readHealth } from '../health/read-health';
import { figuresOf, findAccountScope, moneyOf, NO_SUMS, pricedClicks, readDaySums } from './account-figures';
import { comparableDays } from './comparison';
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
  const scope = await findAccountScope(parts, domain.id, platform);
  const [accountDays, [topKeywords = [], topCountries = [], topDevices = []], siteDays, series] = await Promise.all([
    // This is the slowest part, so each period has a connection of its own.
    Promise.all([period, before].map((span) => readDaySums(parts, scope, span))).then((days) => days.flat()),
    readMostFaked(parts, { domainId: domain.id, dimensions: ['keyword', 'country', 'device'], span: period }, 5),
    readSiteDays(parts, [domain.id], { from: before.from, to: period.to }),
    readSeries(parts, domain.id, period),
  ]);

  const figuresOver = (span: DaySpan): Figures =>
    figuresOf(
      { platform, isDelivered: hasDelivered(account, { ...period, ...span }) },
      addUp(NO_SUMS, within(accountDays, span)),
      addUp(NO_COUNTS, within(siteDays, span)),
    );
  const compared = comparableDays(period, account ? account.lastSyncAt : parts.clock.now());
  const isDelivered = hasDelivered(account, period);
  const sums = addUp(NO_SUMS, within(accountDays, period));
  const { unguardedClicks } = addUp(NO_COUNTS, within(siteDays, period));
  return {
    period,
    ...presentAccount(account),
    ...healthOf(domain.id),
    totals: figuresOver(period),
    previous: figuresOver(before),
    comparison: compared && mapValues(compared, (span) => ({ ...span, ...figuresOver(span) })),
    days: listDays(period).map((date) => ({ date, ...figuresOver({ from: date, to: date }) })),
    series,
    savings: moneyOf(sums, isDelivered).savings,
    wouldHaveBlocked: domain.autoBlock ? null : pricedClicks(unguardedClicks, sums.unguardedMicros, isDelivered),
    topKeywords: topKeywords.map(asKeywordRow),
    topCountries,
    topDevices,
  };
});
