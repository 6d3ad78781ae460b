import { boundsOfSpan, listDays, startOfDay, type Period, type Series } from '@clickweir/contract';
import { keyBy, memoize, range } from 'lodash-es';
import { HOUR } from '../../core/clock';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { NO_COUNTS, readSiteDays } from '../../protection/rollups/days';

const hourFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone, hour: 'numeric', hourCycle: 'h23' }),
);

function hourStarts({ start, end }: { start: Date; end: Date }, now: Date): Date[] {
  return range(start.getTime(), Math.min(end.getTime(), now.getTime() + 1), HOUR).map((time) => new Date(time));
}

export async function readSeries(deps: Dependencies, domainId: string, period: Period): Promise<Series> {
  const { timeZone } = period;
  const [days, bounds] = [listDays(period), boundsOfSpan(period, timeZone)];
  const hourly = days.length === 1;
  const starts = hourly ? hourStarts(bounds, deps.clock.now()) : days.map((day) => startOfDay(day, timeZone));
  const [traffic, blocks] = await Promise.all([
    readSiteDays(deps, domainId, period, hourly ? 'hour' : 'site'),
    select<{ bucket: number; blocks: number }>(
      deps.db,
      `select width_bucket(quarter, $starts::timestamptz[]) - 1 as bucket, greatest(sum(blocks), 0) as blocks
         from block_totals where domain_id = $domainId and quarter >= $start and quarter < $end group by 1`,
      { domainId, starts, ...bounds },
    ),
  ]);
  const trafficOf = keyBy(traffic, hourly ? 'value' : 'day');
  const blocksOf = keyBy(blocks, 'bucket');
  const points = starts.map((start, bucket) => {
    const date = days[hourly ? 0 : bucket] as string;
    const hour = hourly ? Number(hourFormat(timeZone).format(start)) : null;
    const { visits, adClicks, fakeClicks } = trafficOf[hourly ? bucket : date] ?? NO_COUNTS;
    return { date, hour, visits, adClicks, fakeClicks, blockedIps: blocksOf[bucket]?.blocks ?? 0 };
  });
  return { interval: hourly ? 'hour' : 'day', points };
}
