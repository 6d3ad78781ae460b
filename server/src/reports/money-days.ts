/** What each day's fake clicks cost, kept for the overview. Pricing all campaigns of all domains at each read is slow. */
import type { DaySpan, Platform } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { execute, select } from '../db/sql';
import type { Parts } from '../parts';
import { withTotals, type HeldTotals } from '../totals/state';
import { CAMPAIGN_DAYS, SUMS } from './account-figures';
import { CLICK_PRICE } from './prices';

export const NO_MONEY = { savingsMicros: 0, fakeSpendMicros: 0 };
type MoneyDay = typeof NO_MONEY & { domainId: string; platform: Platform; day: string };

const ALL_DAYS: DaySpan = { from: '-infinity', to: 'infinity' };

/** Must follow each change to these days' fake clicks. */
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

/** Must follow each change to an account's figures or to its chosen campaigns, in the same transaction. */
export async function repriceDays(
  parts: Parts,
  { domainId, platform }: { domainId: string; platform: Platform },
  transaction?: Transaction,
  span = ALL_DAYS,
): Promise<void> {
  await withTotals(parts, domainId, (totals) => priceDays(totals, platform, span), transaction);
}

export function readMoneyDays({ db }: Parts, domainIds: string[], span: DaySpan): Promise<MoneyDay[]> {
  return select(
    db,
    `select domain_id as "domainId", platform, day, savings_micros as "savingsMicros", fake_spend_micros as "fakeSpendMicros"
       from money_days where domain_id = any($domainIds::uuid[]) and day between $from and $to`,
    { domainIds, ...span },
  );
}
