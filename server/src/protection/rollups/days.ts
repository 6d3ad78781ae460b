import type { DaySpan } from '@clickweir/contract';
import { camelCase, sumBy } from 'lodash-es';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { eachMeasure } from './dimensions';

export interface SiteCounts {
  visits: number;
  adClicks: number;
  fakeClicks: number;
  blockedClicks: number;
  deniedClicks: number;
  blockedVisitors: number;
  savedClicks: number;
  unguardedClicks: number;
}

export const NO_COUNTS: SiteCounts = {
  visits: 0,
  adClicks: 0,
  fakeClicks: 0,
  blockedClicks: 0,
  deniedClicks: 0,
  blockedVisitors: 0,
  savedClicks: 0,
  unguardedClicks: 0,
};

/** The measures of `daily_totals` as SiteCounts. One can be below zero between a change of zone and its rebuild. */
export const SITE_COUNTS = eachMeasure((name) => `greatest(${name}, 0) as "${camelCase(name)}"`);

export interface SiteDay extends SiteCounts {
  domainId: string;
  day: string;
  /** In rows by hour, the hours since the day began. */
  value: string;
}

/** Whole-site totals by day, or by day and hour. Days without visits have no row. */
export function readSiteDays(
  { db }: Dependencies,
  domainIds: string[],
  { from, to }: DaySpan,
  dimension: 'site' | 'hour' = 'site',
): Promise<SiteDay[]> {
  return select(
    db,
    `select domain_id as "domainId", day, value, ${SITE_COUNTS} from daily_totals
      where domain_id = any($domainIds::uuid[]) and dimension = $dimension and day between $from and $to`,
    { domainIds, dimension, from, to },
  );
}

/** The day of the domain's first visit. The tracker was not there for the whole of it. */
export async function readFirstDay({ db }: Dependencies, domainId: string): Promise<string | undefined> {
  const sql = "select day from daily_totals where domain_id = $domainId and dimension = 'site' order by day limit 1";
  const [first] = await select<{ day: string }>(db, sql, { domainId });
  return first?.day;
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
