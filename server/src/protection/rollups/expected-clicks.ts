/** The clicks that excluded offenders are expected to have been kept from, by day and campaign. */
import {
  addDays,
  boundsOfSpan,
  dayOf,
  listDays,
  NO_VALUE,
  startOfDay,
  type DaySpan,
  type Period,
} from '@clickweir/contract';
import { map, max, min, xorBy } from 'lodash-es';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { select, type Bind } from '../../core/db/sql';
import { readHoldoutSample } from '../blocks/auto/holdout';
import { measuredRate } from '../blocks/auto/return-rate';
import { accountIndexAt } from '../connections/former-accounts';
import { LOOK_BACK_DAYS } from './offender-clicks';
import type { HeldTotals } from './state';

const expectedDays = defineModel('expected_days', {
  domainId: column.uuid.key(),
  day: column.day.key(),
  accountIndex: column.integer.key(),
  campaignId: column.text.key(),
  clicks: column.integer,
});
type ExpectedDayRow = RowOf<typeof expectedDays>;

/** The longest range and the one before it. Older days stay as they are. */
const REVISED_DAYS = 62;
/** An offender's earlier clicks lie on this many days at most, and so do its expected ones. */
export const LONGEST_RUN = LOOK_BACK_DAYS + 1;
const LEAD_DAYS = 2 * LONGEST_RUN;

/** Counted from the period's first day, which is 0. */
const dayNumberOf = (instant: string): string =>
  `(width_bucket(${instant}, $dayStarts::timestamptz[]) - ${LEAD_DAYS + 1})`;

/** With `clicks_before` at 0, the block was not an offender's. */
const IS_LISTED_IN_PERIOD = `domain_id = $domainId and clicks_before > 0 and listed_at < $end::timestamptz
  and (ended_at is null or ended_at >= $start::timestamptz)`;

export const CAMPAIGN_AND_ACCOUNT = `coalesce(campaign_id, '${NO_VALUE}') as campaign_id,
  ${accountIndexAt('listed_at', 'google')} as account_index`;

/** The day numbers reach back only so far. Asking for the date is slower. */
const DAYS_BEFORE = `1 + case when first_click_at >= ($dayStarts::timestamptz[])[1] then blocked_on - ${dayNumberOf('first_click_at')}
  else (blocked_at at time zone $timeZone)::date - (first_click_at at time zone $timeZone)::date end`;

/**
 * The offenders who were on Google's list in a period. A day counts when it began with the offender on the list. Those
 * are the days from `first_day` to `last_day`, where 1 is the day after the block. The offsets have PostgreSQL work each
 * number out once, and not at each use.
 */
export const excludedOffenders = (condition = 'true', periods = 'exclusion_periods'): string => `
  select *, ${DAYS_BEFORE} as days_before,
         greatest(listed_on + 1, 0) - blocked_on as first_day, ended_on - blocked_on as last_day
    from (select network, listed_at, ended_at, blocked_at, first_click_at, clicks_before, rotating, arrived,
                 ${CAMPAIGN_AND_ACCOUNT},
                 ${dayNumberOf('blocked_at')} as blocked_on, ${dayNumberOf('listed_at')} as listed_on,
                 ${dayNumberOf("coalesce(ended_at, 'infinity')")} as ended_on
            from ${periods} where ${IS_LISTED_IN_PERIOD} and (${condition}) offset 0) numbered
  offset 0`;

export function bindPeriod(period: Period): Bind {
  const days = listDays({ from: addDays(period.from, -LEAD_DAYS), to: period.to });
  return {
    ...period,
    ...boundsOfSpan(period, period.timeZone),
    dayStarts: days.map((day) => startOfDay(day, period.timeZone)),
  };
}

/** An offender's expected clicks through that day. `$rate` is the holdout's measured one, or null. */
const expectedThrough = (day: string): string => `
  case when $rate::float8 is not null then greatest($rate * least(${day}, ${LONGEST_RUN}) - arrived, 0)
       when rotating then 0
       else least((${day}) * clicks_before / days_before, greatest(clicks_before - arrived, 0)) end`;

export const expectedBetween = (first: string, last: string): string =>
  `(${expectedThrough(last)} - ${expectedThrough(`${first} - 1`)})`;

// Rounding the running sum carries a day's fraction of a click over to the next.
const BY_DAY = `
  select $domainId::uuid as "domainId", day, account_index as "accountIndex", campaign_id as "campaignId",
         (round(sum(clicks) over so_far) - round(sum(clicks) over so_far - clicks))::integer as clicks
    from (select $from::date + blocked_on + nth as day, account_index, campaign_id,
                 sum(${expectedBetween('nth', 'nth')}) as clicks
            from (${excludedOffenders('counted_days is distinct from 0 or settled_in is distinct from $timeZone')}) offenders, generate_series(first_day, least(last_day, ${LONGEST_RUN})) nth
           group by 1, 2, 3) days
  window so_far as (partition by account_index, campaign_id order by day)`;

/**
 * Works the recent days out again, and gives those that changed. The coming days are written too, as if the list stayed
 * as it is, so that a new day needs no job.
 */
export async function reviseExpectedClicks(totals: HeldTotals): Promise<DaySpan | undefined> {
  const { db, transaction, domainId, now, timeZone, holdout, accounts } = totals;
  const today = dayOf(now, timeZone);
  const earliest = addDays(today, 1 - REVISED_DAYS);
  const period = { from: max([earliest, totals.firstKeptDay]) ?? earliest, to: addDays(today, LONGEST_RUN), timeZone };
  const rate = holdout ? measuredRate(await readHoldoutSample(db, domainId, now, transaction)) : null;
  const bind = { domainId, rate, ...accounts.ends, ...bindPeriod(period) };

  const outdated = await select<ExpectedDayRow>(
    db,
    `delete from expected_days where domain_id = $domainId and day >= $from
     returning day, account_index as "accountIndex", campaign_id as "campaignId", clicks`,
    bind,
    transaction,
  );
  const revised = (await select<ExpectedDayRow>(db, BY_DAY, bind, transaction)).filter(({ clicks }) => clicks > 0);
  await expectedDays(db).bulkCreate(revised, { returning: false, transaction });

  const changed = map(
    xorBy(outdated, revised, ({ day, accountIndex, campaignId, clicks }) =>
      [day, accountIndex, campaignId, clicks].join(),
    ),
    'day',
  );
  const [from, to] = [min(changed), max(changed)];
  return from && to ? { from, to } : undefined;
}
