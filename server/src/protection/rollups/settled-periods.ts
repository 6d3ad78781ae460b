/**
 * An exclusion period is settled when it has ended and is its offender's only one. Its figures are then stored, and a
 * report adds them up without grouping by offender.
 */
import { dayOf } from '@clickweir/contract';
import { isAmong } from '../../core/db/is-among';
import { execute, select } from '../../core/db/sql';
import { bindPeriod, CAMPAIGN_AND_ACCOUNT, excludedOffenders, expectedBetween, LONGEST_RUN } from './expected-clicks';
import type { HeldTotals } from './state';

const FIGURES = 'days_before, counted_days, expected, days';

/** FIGURES for the part of each exclusion period that lies between `$start` and `$end`. */
const workedOut = (condition: string, periods?: string): string => `
  select *, greatest(least(last_day, ${LONGEST_RUN}) - first_day + 1, 0) as counted_days,
         ${expectedBetween('first_day', 'last_day')}::integer as expected,
         date_part('epoch', least(ended_at, $now::timestamptz, $end) - greatest(listed_at, $start)) / 86400 as days
    from (${excludedOffenders(condition, periods)}) offenders`;

const SHOWN = `network, blocked_at, clicks_before, arrived, ${FIGURES}`;

/** The settled periods that lie wholly within a report's days. */
export const SETTLED_PERIODS = `
  select ${SHOWN}, ${CAMPAIGN_AND_ACCOUNT} from exclusion_periods
   where domain_id = $domainId and settled_in is not null and listed_at >= $start and ended_at >= $start and ended_at < $end`;

const IS_ANOTHER =
  'settled_in is null or ended_at >= $start and listed_at < $start or ended_at >= $end and listed_at < $end';

/** The report's other periods, with their FIGURES in its days. `expected` is as assumed, so `$rate` is null. */
export const OTHER_PERIODS = `select ${SHOWN}, campaign_id, account_index from (${workedOut(IS_ANOTHER)}) others`;

const UNSETTLED_OFFENDERS =
  'select network from exclusion_periods where domain_id = $domainId and settled_in is null and clicks_before > 0';
const UNSETTLE = `
  update exclusion_periods set settled_in = null
   where domain_id = $domainId and settled_in is not null and ${isAmong('network', UNSETTLED_OFFENDERS)}`;

// Without statistics, PostgreSQL may pick any index. The `order by` makes it pick the right one.
const IS_DUE = `ended_at < $now and settled_in is distinct from $timeZone and 1 = (
  select count(*) from (select clicks_before from exclusion_periods its
                         where its.domain_id = $domainId and its.network between exclusion_periods.network and exclusion_periods.network
                         order by its.network offset 0) periods
   where clicks_before > 0)`;

// Each row is worked out from itself. Without statistics, a join would compare every pair of the domain's periods.
const SETTLE = `
  update exclusion_periods
     set (settled_in, ${FIGURES}) = (
           select $timeZone::text, ${FIGURES} from (${workedOut('true', '(select exclusion_periods.*) own')}) due)
   where domain_id = $domainId and clicks_before > 0 and ${IS_DUE}`;

/** Must follow the count of the offenders' earlier clicks. */
export async function settlePeriods({ db, transaction, domainId, now, timeZone, accounts }: HeldTotals): Promise<void> {
  const bind = { domainId, now, timeZone, rate: null, ...accounts.ends };
  await execute(db, UNSETTLE, bind, transaction);
  const sql = `select min(least(blocked_at, listed_at)) as first from exclusion_periods where domain_id = $domainId and clicks_before > 0 and ${IS_DUE}`;
  const [due] = await select<{ first: Date | null }>(db, sql, bind, transaction);
  if (!due?.first) return;
  const period = { from: dayOf(due.first, timeZone), to: dayOf(now, timeZone), timeZone };
  await execute(db, SETTLE, { ...bind, ...bindPeriod(period) }, transaction);
}
