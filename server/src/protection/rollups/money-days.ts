import type { DaySpan, Platform } from '@clickweir/contract';
import { Op, type Transaction } from 'sequelize';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { bindCampaignDays, CAMPAIGN_DAYS, MONEY } from './campaign-days';
import { reviseExpectedClicks } from './expected-clicks';
import { moneyDays } from './model';
import { countEarlierClicks } from './offender-clicks';
import { withTotals, type HeldTotals } from './state';

type AccountDays = { domainId: string; platform: Platform; span?: DaySpan };

const ALL_DAYS: DaySpan = { from: '1970-01-01', to: '9999-12-31' };

/** Must follow each change to these days' fake or expected clicks. */
export async function priceDays(
  { db, transaction, domainId, accounts }: HeldTotals,
  platform: Platform,
  span = ALL_DAYS,
): Promise<void> {
  const bind = bindCampaignDays({ domainId, platform, accountIndexes: accounts.indexesOf(platform) }, span);
  const day = { [Op.gte]: span.from, [Op.lte]: span.to };
  await moneyDays(db).destroy({ where: { domainId, platform, day }, transaction });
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
export async function repriceDays(deps: Dependencies, days: AccountDays, transaction?: Transaction): Promise<void> {
  const { domainId, platform, span } = days;
  const reprice = async (totals: HeldTotals): Promise<void> => {
    if (platform === 'google') await reviseSavings(totals);
    await priceDays(totals, platform, span);
  };
  await withTotals(deps, domainId, reprice, transaction);
}

/** For a migration that changes how money is counted. */
export const repriceAccount: Job<AccountDays> = { name: 'repriceAccount', queue: 'bulk', run: repriceDays };

export const updateSavings: Job<{ domainId: string }> = {
  name: 'updateSavings',
  queue: 'bulk',
  run: (deps, { domainId }) => withTotals(deps, domainId, reviseSavings),
};

/** Must follow each change to the domain's exclusion periods or to its holdout switch. */
export function requestSavingsUpdate(deps: Dependencies, domainId: string, transaction?: Transaction): Promise<void> {
  return enqueue(deps, updateSavings, { domainId }, { key: domainId, transaction });
}
