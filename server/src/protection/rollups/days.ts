import type { DaySpan } from '@clickweir/contract';
import { sumBy } from 'lodash-es';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { eachMeasure, type SiteCounts } from './dimensions';
import { dailyTotals } from './model';

export { NO_COUNTS, type SiteCounts } from './dimensions';

/** A measure of `daily_totals` under its name in SiteCounts. It can be negative between a change of zone and its rebuild. */
export const asCount = (column: string, name: string): string => `greatest(${column}, 0) as "${name}"`;

/** Whole-site totals by day, or by hour, where `value` is the hours since the day began. Days without visits have no row. */
export function readSiteDays<Measure extends keyof SiteCounts = keyof SiteCounts>(
  { db }: Dependencies,
  domainIds: string[],
  { from, to }: DaySpan,
  dimension: 'site' | 'hour' = 'site',
  measures?: Measure[],
): Promise<(Pick<SiteCounts, NoInfer<Measure>> & { domainId: string; day: string; value: string })[]> {
  return select(
    db,
    `select domain_id as "domainId", day, value, ${eachMeasure(asCount, measures)} from daily_totals
      where domain_id = any($domainIds::uuid[]) and dimension = $dimension and day between $from and $to`,
    { domainIds, dimension, from, to },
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
