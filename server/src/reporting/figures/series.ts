import { boundsOfSpan, listDays, startOfDay, type Period, type Series } from '@clickweir/contract';
import { keyBy, memoize, range } from 'lodash-es';
import { HOUR } from '../../core/clock';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { NO_COUNTS, readSiteDays } from '../../protection/rollups/days';

interface Bucket {
  start: Date;
  date: string;
  hour: number | null;
}

const hourFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone, hour: 'numeric', hourCycle: 'h23' }),
);

function hoursOf(period: Period, now: Date): Bucket[] {
  const { start, end } = boundsOfSpan(period, period.timeZone);
  return range(start.getTime(), Math.min(end.getTime(), now.getTime() + 1), HOUR).map((time) => ({
    start: new Date(time),
    date: period.from,
    hour: Number(hourFormat(period.timeZone).format(time)),
  }));
}

function daysOf(period: Period): Bucket[] {
  return listDays(period).map((date) => ({ start: startOfDay(date, period.timeZone), date, hour: null }));
}

export async function readSeries(deps: Dependencies, domainId: string, period: Period): Promise<Series> {
  const hourly = period.from === period.to;
  const buckets = hourly ? hoursOf(period, deps.clock.now()) : daysOf(period);
  const [traffic, blocks] = await Promise.all([
    readSiteDays(deps, [domainId], period, hourly ? 'hour' : 'site'),
    select<{ bucket: number; blocks: number }>(
      deps.db,
      `select width_bucket(quarter, $starts::timestamptz[]) - 1 as bucket, greatest(sum(blocks), 0) as blocks
         from block_totals where domain_id = $domainId and quarter >= $start and quarter < $end group by 1`,
      { domainId, starts: buckets.map(({ start }) => start), ...boundsOfSpan(period, period.timeZone) },
    ),
  ]);
  const trafficOf = keyBy(traffic, hourly ? 'value' : 'day');
  const blocksOf = keyBy(blocks, 'bucket');
  const points = buckets.map(({ date, hour }, bucket) => {
    const { visits, adClicks, fakeClicks } = trafficOf[hourly ? bucket : date] ?? NO_COUNTS;
    return { date, hour, visits, adClicks, fakeClicks, blockedIps: blocksOf[bucket]?.blocks ?? 0 };
  });
  return { interval: hourly ? 'hour' : 'day', points };
}
