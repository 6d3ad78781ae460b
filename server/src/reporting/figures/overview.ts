import { addDays, listDays, TROUBLES, type DaySpan, type DomainOverview } from '@clickweir/contract';
import { groupBy, keyBy, map, max, memoize, min, orderBy, uniq } from 'lodash-es';
import { Op } from 'sequelize';
import { listDomainsOf, type DomainWithRole } from '../../accounts/domains/roles';
import { handle } from '../../accounts/handler';
import type { Dependencies } from '../../core/dependencies';
import { namesDates, readDates } from '../../core/http/period';
import { hasDelivered, listAccountsInPlan } from '../../protection/connections/ad-accounts';
import { addUp, readSiteDays, within } from '../../protection/rollups/days';
import { flushBeforeRead } from '../../protection/rollups/flush';
import { moneyDays } from '../../protection/rollups/model';
import { readHealth } from '../health/read-health';
import { fraudFiguresOf } from './account-figures';

/** One or two days would draw no line worth reading. */
const SHORTEST_TREND_DAYS = 7;

function trendStart({ from, to }: DaySpan): string {
  const weekStart = addDays(to, 1 - SHORTEST_TREND_DAYS);
  return from < weekStart ? from : weekStart;
}

function countsOn(
  days: string[],
  rows: { day: string; adClicks: number; fakeClicks: number }[],
): Omit<DomainOverview['trend'], 'from'> {
  const byDay = keyBy(rows, 'day');
  return {
    adClicks: days.map((day) => byDay[day]?.adClicks ?? 0),
    fakeClicks: days.map((day) => byDay[day]?.fakeClicks ?? 0),
  };
}

/** These domains, trouble first, in a number of statements that does not grow with them. */
export async function readOverview(
  deps: Dependencies,
  domains: DomainWithRole[],
  spanIn: (timeZone: string) => DaySpan,
): Promise<DomainOverview[]> {
  const spans = domains.map((domain) => ({ domain, ...spanIn(domain.reportTimeZone) }));
  const [from, to] = [min(spans.map(trendStart)), max(spans.map((span) => span.to))];
  if (!from || !to) return [];

  const domainIds = domains.map(({ id }) => id);
  const [inPlan] = await Promise.all([listAccountsInPlan(deps, domains), flushBeforeRead(deps, domainIds)]);
  const accounts = groupBy(inPlan, 'domainId');
  const [healthOf, siteDays, money] = await Promise.all([
    readHealth(deps, domains),
    readSiteDays(deps, domainIds, { from, to }, 'site', ['adClicks', 'fakeClicks']),
    moneyDays(deps.db).findAll({ where: { domainId: domainIds, day: { [Op.between]: [from, to] } }, raw: true }),
  ]);
  const [siteDaysOf, moneyOf] = [groupBy(siteDays, 'domainId'), groupBy(money, 'domainId')];
  // Most domains share their days, and listing a year of them is slow.
  const daysOf = memoize(listDays, (span) => span.from + span.to);

  const items = spans.map(({ domain, ...span }): DomainOverview => {
    const { id, hostname, displayName } = domain;
    const trendSpan = { from: trendStart(span), to: span.to };
    const shown = accounts[id]?.[0];
    const itsDays = moneyOf[id]?.filter(({ platform }) => platform === shown?.platform) ?? [];
    const { savingsMicros, fakeSpendMicros } = hasDelivered(shown, { ...span, timeZone: domain.reportTimeZone })
      ? addUp({ savingsMicros: 0, fakeSpendMicros: 0 }, within(itsDays, span))
      : { savingsMicros: null, fakeSpendMicros: null };
    return {
      domainId: id,
      hostname,
      displayName,
      currency: shown?.currency ?? null,
      ...fraudFiguresOf(addUp({ adClicks: 0, fakeClicks: 0 }, within(siteDaysOf[id] ?? [], span))),
      savingsMicros,
      fakeSpendMicros,
      trend: { from: trendSpan.from, ...countsOn(daysOf(trendSpan), siteDaysOf[id] ?? []) },
      ...healthOf(id),
    };
  });
  const gravity = ({ troubles: [worst] }: DomainOverview): number => (worst ? TROUBLES.indexOf(worst) : Infinity);
  return orderBy(items, [gravity, ({ fraudRate }) => fraudRate ?? -1, 'hostname'], ['asc', 'desc', 'asc']);
}

export const overviewHandler = handle('getOverview', async (deps, { actor, query }) => {
  const domains = await listDomainsOf(deps.db, actor);
  const spanIn = readDates(deps, namesDates(query) ? query : { range: '7d' }, uniq(map(domains, 'reportTimeZone')));
  return { items: await readOverview(deps, domains, memoize(spanIn)) };
});
