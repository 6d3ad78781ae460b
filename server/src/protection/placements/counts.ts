import { listDays, type DaySpan } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import type { PlacementDay } from '../connections/figure-models';
import { IS_CHOSEN } from '../connections/prices';
import { eachMeasure, type SiteCounts } from '../rollups/dimensions';
import { totalStates } from '../rollups/model';

/** How many placements have sent the domain a click in about the last month. */
export async function countPlacements(
  { db }: Dependencies,
  domainId: string,
  transaction?: Transaction,
): Promise<number> {
  return (await totalStates(db).findByPk(domainId, { transaction }))?.lists.googlePlacement?.inUse ?? 0;
}

const MEASURES = [
  'adClicks',
  'fakeClicks',
  'readers',
  'nonReaders',
  'unattended',
  'conversions',
] satisfies (keyof SiteCounts)[];

export interface SeenPlacement extends Pick<SiteCounts, (typeof MEASURES)[number]> {
  value: string;
  firstDay: string;
}

/** What came from each of these placements in the span or, without `values`, from each that has had a click. */
export function readSeenPlacements(
  { db }: Dependencies,
  domainId: string,
  span: DaySpan,
  values?: string[],
): Promise<SeenPlacement[]> {
  return select(
    db,
    `select value, min(day) as "firstDay", ${eachMeasure((column, name) => `greatest(sum(${column}), 0) as "${name}"`, MEASURES)}
       from daily_totals
      where domain_id = $domainId and dimension = 'googlePlacement' and day = any($days::date[])
            ${values ? 'and value = any($values::text[])' : ''}
      group by value`,
    { domainId, days: listDays(span), values },
  );
}

/** Google's placement report for the domain's chosen campaigns, from `$from` to `$to`. */
export const REPORTED_DAYS = `placement_days
  where domain_id = $domainId and day between $from::date and $to::date and ${IS_CHOSEN}`;

export type ReportedDay = Omit<PlacementDay, 'costMicros'>;

export function readReportedDays(
  { db }: Dependencies,
  domainId: string,
  { from, to }: DaySpan,
  values: string[],
): Promise<ReportedDay[]> {
  return select(
    db,
    `select value, day, campaign_id as "campaignId", name, clicks
       from ${REPORTED_DAYS} and value = any($values::text[])`,
    { domainId, platform: 'google', from, to, values },
  );
}

export function readReportedPlacements(
  { db }: Dependencies,
  domainId: string,
  { from, to }: DaySpan,
  values: string[],
): Promise<Omit<PlacementDay, 'day' | 'campaignId'>[]> {
  return select(
    db,
    `select value, (array_agg(name order by day desc) filter (where name is not null))[1] as name,
            sum(clicks)::bigint as clicks, sum(cost_micros)::bigint as "costMicros"
       from ${REPORTED_DAYS} and value = any($values::text[]) group by value`,
    { domainId, platform: 'google', from, to, values },
  );
}
