import type { Sequelize, Transaction } from 'sequelize';
import { DAY, shift } from '../../../core/clock';
import { select } from '../../../core/db/sql';

/** What the offenders whom the holdout left unblocked did in the last 30 days. */
export interface HoldoutSample {
  offenders: number;
  /** The days for which they would have been blocked, added up. */
  days: number;
  returns: number;
  /** The sum of each one's returns squared, and the most that any one had. */
  squares: number;
  most: number;
}

const WINDOW = 30 * DAY;

/** Days since 1970, the unit of `start_day` and `end_day`. */
const dayNumber = (instant: Date): number => instant.getTime() / DAY;

/** An offender's returns are one count, so all its days go with them, also those before the window. */
export async function readHoldoutSample(
  db: Sequelize,
  domainId: string,
  now: Date,
  transaction?: Transaction,
): Promise<HoldoutSample> {
  const [sample] = await select(
    db,
    `select count(*) as offenders, coalesce(sum(days), 0) as days, coalesce(sum(returns), 0)::float8 as returns,
            coalesce(sum(returns::float8 ^ 2), 0) as squares, coalesce(max(returns), 0) as most
       from (select sum(least(end_day, $now) - start_day) as days, sum(returns) as returns
               from block_periods
              where domain_id = $domainId and held_out and least(end_day, $now) > greatest(start_day, $since)
              group by scope) offenders`,
    { domainId, now: dayNumber(now), since: dayNumber(shift(now, -WINDOW)) },
    transaction,
  );
  return sample as HoldoutSample;
}
