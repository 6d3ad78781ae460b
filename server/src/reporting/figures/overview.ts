import { addDays, countDays, TROUBLES, type Dates, type DaySpan, type DomainOverview } from '@clickweir/contract';
import { find, groupBy, keyBy, map, memoize, orderBy, pick, sum, uniq } from 'lodash-es';
import { listDomainsOf, type DomainWithRole } from '../../accounts/domains/roles';
import { handle } from '../../accounts/handler';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { namesDates, readDates } from '../../core/http/period';
import { hasDelivered, listAccountsInPlan } from '../../protection/connections/ad-accounts';
import { flushBeforeRead } from '../../protection/rollups/flush';
import { readHealth } from '../health/read-health';
import { fraudFiguresOf } from './account-figures';

/** One or two days would draw no line worth reading. */
const SHORTEST_TREND_DAYS = 7;

function trendStart({ from, to }: DaySpan): string {
  const weekStart = addDays(to, 1 - SHORTEST_TREND_DAYS);
  return from < weekStart ? from : weekStart;
}

type Trend = DomainOverview['trend'];
interface Money {
  domainId: string;
  platform: string;
  savingsMicros: number;
  fakeSpendMicros: number;
}

const OF_DOMAINS = 'domain_id = any($domainIds::uuid[]) and day between $from and $to';

// Thousands of days are read many times faster as JSON than as rows.
const COUNTED_DAYS = `
  select domain_id as "domainId", json_agg(day - $from::date) as offsets,
         json_agg(greatest(ad_clicks, 0)) as "adClicks", json_agg(greatest(fake_clicks, 0)) as "fakeClicks"
    from daily_totals where dimension = 'site' and ${OF_DOMAINS} group by 1`;

const MONEY = `
  select domain_id as "domainId", platform, sum(savings_micros) as "savingsMicros", sum(fake_spend_micros) as "fakeSpendMicros"
    from money_days where ${OF_DOMAINS} group by 1, 2`;

async function readTrends({ db }: Dependencies, domainIds: string[], span: DaySpan): Promise<[string, Trend][]> {
  const rows = await select<Omit<Trend, 'from'> & { offsets: number[] }>(db, COUNTED_DAYS, { domainIds, ...span });
  const rowOf = keyBy(rows, 'domainId');
  return domainIds.map((id) => {
    const eachDay = (measure: 'adClicks' | 'fakeClicks'): number[] => {
      const [row, counts] = [rowOf[id], Array<number>(countDays(span)).fill(0)];
      row?.offsets.forEach((offset, index) => (counts[offset] = row[measure][index] ?? 0));
      return counts;
    };
    return [id, { from: span.from, adClicks: eachDay('adClicks'), fakeClicks: eachDay('fakeClicks') }];
  });
}

/** These domains, trouble first, in a number of statements that does not grow with them. */
export async function readOverview(
  deps: Dependencies,
  domains: DomainWithRole[],
  spanIn: (timeZone: string) => DaySpan,
): Promise<DomainOverview[]> {
  const spans = domains.map((domain) => ({ domain, ...spanIn(domain.reportTimeZone) }));
  const domainIds = domains.map(({ id }) => id);
  const [inPlan] = await Promise.all([listAccountsInPlan(deps, domains), flushBeforeRead(deps, domainIds)]);
  const accounts = groupBy(inPlan, 'domainId');
  // At any moment the world's zones are on three different days at most.
  const groups = map(
    groupBy(spans, ({ from, to }) => from + to),
    (alike) => ({
      ...pick(alike[0] as DaySpan, 'from', 'to'),
      domainIds: alike.map(({ domain }) => domain.id),
    }),
  );
  const [healthOf, trends, money] = await Promise.all([
    readHealth(deps, domains),
    Promise.all(groups.map((group) => readTrends(deps, group.domainIds, { from: trendStart(group), to: group.to }))),
    Promise.all(groups.map((group) => select<Money>(deps.db, MONEY, group))),
  ]);
  const [trendOf, moneyOf] = [new Map(trends.flat()), groupBy(money.flat(), 'domainId')];

  const items = spans.map(({ domain, ...span }): DomainOverview => {
    const { id, hostname, displayName } = domain;
    const [shown, trend] = [accounts[id]?.[0], trendOf.get(id) as Trend];
    const inSpan = (counts: number[]): number => sum(counts.slice(-countDays(span)));
    const { savingsMicros, fakeSpendMicros } = hasDelivered(shown, { ...span, timeZone: domain.reportTimeZone })
      ? (find(moneyOf[id], { platform: shown?.platform }) ?? { savingsMicros: 0, fakeSpendMicros: 0 })
      : { savingsMicros: null, fakeSpendMicros: null };
    return {
      domainId: id,
      hostname,
      displayName,
      currency: shown?.currency ?? null,
      ...fraudFiguresOf({ adClicks: inSpan(trend.adClicks), fakeClicks: inSpan(trend.fakeClicks) }),
      savingsMicros,
      fakeSpendMicros,
      trend,
      ...healthOf(id),
    };
  });
  const gravity = ({ troubles: [worst] }: DomainOverview): number => (worst ? TROUBLES.indexOf(worst) : Infinity);
  return orderBy(items, [gravity, ({ fraudRate }) => fraudRate ?? -1, 'hostname'], ['asc', 'desc', 'asc']);
}

/** The days that a request for the overview names, in any of its domains' zones. They default to the last seven. */
export function readOverviewDates(
  deps: Dependencies,
  dates: Dates,
  domains: DomainWithRole[],
): (timeZone: string) => DaySpan {
  return memoize(readDates(deps, namesDates(dates) ? dates : { range: '7d' }, uniq(map(domains, 'reportTimeZone'))));
}

export const overviewHandler = handle('getOverview', async (deps, { actor, query }) => {
  const domains = await listDomainsOf(deps.db, actor);
  return { items: await readOverview(deps, domains, readOverviewDates(deps, query, domains)) };
});
