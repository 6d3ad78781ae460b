/** Each day's savings and fake spend, kept for the overview. Pricing all campaigns of all domains at each read is slow. */
import type { DaySpan, Platform } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { bindCampaignDays, CAMPAIGN_DAYS, MONEY } from './campaign-days';
import { reviseExpectedClicks } from './expected-clicks';
import { countEarlierClicks } from './offender-clicks';
import { withTotals, type HeldTotals } from './state';

export const NO_MONEY = { savingsMicros: 0, fakeSpendMicros: 0 };
type MoneyDay = typeof NO_MONEY & { domainId: string; platform: Platform; day: string };
type AccountKey = Pick<MoneyDay, 'domainId' | 'platform'>;

const ALL_DAYS: DaySpan = { from: '-infinity', to: 'infinity' };

/** Must follow each change to these days' fake or expected clicks. */
export async function priceDays(
  { db, transaction, domainId, accounts }: HeldTotals,
  platform: Platform,
  span = ALL_DAYS,
): Promise<void> {
  const bind = bindCampaignDays({ domainId, platform, accountIndexes: accounts.indexesOf(platform) }, span);
  const outdated =
    'delete from money_days where domain_id = $domainId and platform = $platform and day between $from and $to';
  await execute(db, outdated, bind, transaction);
  await execute(
    db,
    `insert into money_days (domain_id, day, platform, savings_micros, fake_spend_micros)
     select $domainId::uuid, day, $platform::text, sum(${MONEY.savingsMicros}), sum(${MONEY.fakeSpendMicros})
       from (${CAMPAIGN_DAYS}) days
      where ${MONEY.savingsMicros} + ${MONEY.fakeSpendMicros} > 0 group by day`,
    bind,
    transaction,
  );
}

export async function reviseSavings(totals: HeldTotals): Promise<void> {
  await countEarlierClicks(totals);
  const changed = await reviseExpectedClicks(totals);
  if (changed) await priceDays(totals, 'google', changed);
}

/** Must follow each change to an account's figures or to its chosen campaigns, in the same transaction. */
export async function repriceDays(
  deps: Dependencies,
  { domainId, platform }: AccountKey,
  transaction?: Transaction,
  span?: DaySpan,
): Promise<void> {
  const reprice = async (totals: HeldTotals): Promise<void> => {
    if (platform === 'google') await reviseSavings(totals);
    await priceDays(totals, platform, span);
  };
  await withTotals(deps, domainId, reprice, transaction);
}

/** For a migration that changes how money is counted. */
export const repriceAccount: Job<AccountKey> = {
  name: 'repriceAccount',
  queue: 'bulk',
  run: (deps, account) => repriceDays(deps, account),
};

export const updateSavings: Job<{ domainId: string }> = {
  name: 'updateSavings',
  queue: 'bulk',
  run: (deps, { domainId }) => withTotals(deps, domainId, reviseSavings),
};

/** Must follow each change to the domain's exclusion periods or to its holdout switch. */
export function requestSavingsUpdate(deps: Dependencies, domainId: string, transaction?: Transaction): Promise<void> {
  return enqueue(deps, updateSavings, { domainId }, { key: domainId, transaction });
}

export function readMoneyDays({ db }: Dependencies, domainIds: string[], span: DaySpan): Promise<MoneyDay[]> {
  return select(
    db,
    `select domain_id as "domainId", platform, day, savings_micros as "savingsMicros", fake_spend_micros as "fakeSpendMicros"
       from money_days where domain_id = any($domainIds::uuid[]) and day between $from and $to`,
    { domainIds, ...span },
  );
}
