import type { DaySpan } from '@clickweir/contract';
import { sumBy } from 'lodash-es';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { asCount, eachMeasure, type SiteCounts } from './dimensions';
import { dailyTotals } from './model';

export { NO_COUNTS, type SiteCounts } from './dimensions';

/** Whole-site totals by day, or by hour, where `value` is the hours since the day began. Days without visits have no row. */
export function readSiteDays(
  { db }: Dependencies,
  domainId: string,
  { from, to }: DaySpan,
  dimension: 'site' | 'hour' = 'site',
): Promise<(SiteCounts & { day: string; value: string })[]> {
  return select(
    db,
    `select day, value, ${eachMeasure(asCount)} from daily_totals
      where domain_id = $domainId and dimension = $dimension and day between $from and $to`,
    { domainId, dimension, from, to },
  );
}

/** The day of the domain's first visit. The tracker was not there for the whole of it. */
export async function readFirstDay({ db }: Dependencies, domainId: string): Promise<string | undefined> {
  return (await dailyTotals(db).findOne({ where: { domainId, dimension: 'site' }, order: ['day'] }))?.day;
}

export function within<Row extends { day: string }>(rows: Row[], { from, to }: DaySpan): Row[] {
  return rows.filter(({ day }) => day >= from && day <= to);
}

/** The sum over `rows` of each figure that `zero` names. */
export function addUp<Key extends string>(
  zero: Record<Key, number>,
  rows: Record<NoInfer<Key>, number>[],
): Record<Key, number> {
  const sums = { ...zero };
  for (const key in sums) sums[key] = sumBy(rows, (row) => row[key]);
  return sums;
}
