/** What each day's fake clicks cost, kept for the overview. Pricing all campaigns of all domains at each read is slow. */
import type { DaySpan, Platform } from '@clickweir/contract';
import { execute, selectAsJson } from '../db/sql';
import type { Parts } from '../parts';
import type { HeldTotals } from '../totals/state';
import { CAMPAIGN_DAYS, SUMS } from './account-figures';
import { CLICK_PRICE } from './prices';

export const NO_MONEY = { savingsMicros: 0, fakeSpendMicros: 0 };
type MoneyDay = typeof NO_MONEY & { domainId: string; platform: Platform; day: string };

export const ALL_DAYS: DaySpan = { from: '-infinity', to: 'infinity' };

/** Must follow each change to these days' fake clicks, to their prices or to the chosen campaigns, in its transaction. */
export async function priceDays(
  { db, transaction, domainId }: HeldTotals,
  platform: Platform,
  span: DaySpan,
): Promise<void> {
  const bind = { ...span, domainId, domainIds: [domainId], platform, dimension: `${platform}Campaign` };
  const outdated =
    'delete from money_days where domain_id = $domainId and platform = $platform and day between $from and $to';
  await execute(db, outdated, bind, transaction);
  await execute(
    db,
    `insert into money_days (domain_id, day, platform, savings_micros, fake_spend_micros)
     select domain_id, day, $platform::text, sum(${SUMS.savingsMicros}), sum(${SUMS.fakeSpendMicros})
       from (select *, ${CLICK_PRICE} as price from ${CAMPAIGN_DAYS}) priced
      where "fakeClicks" > 0 and price is not null group by 1, 2`,
    bind,
    transaction,
  );
}

export function readMoneyDays({ db }: Parts, domainIds: string[], span: DaySpan): Promise<MoneyDay[]> {
  return selectAsJson(
    db,
    `select domain_id as "domainId", platform, day, savings_micros as "savingsMicros", fake_spend_micros as "fakeSpendMicros"
       from money_days where domain_id = any($domainIds::uuid[]) and day between $from and $to`,
    { domainIds, ...span },
  );
}
