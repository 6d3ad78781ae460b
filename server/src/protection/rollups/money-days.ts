import type { DaySpan, Platform } from '@clickweir/contract';
import { snakeCase } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { campaignsDiscovered } from '../connections/events';
import { IS_UNKNOWN_CAMPAIGN } from '../connections/prices';
import { bindCampaignDays, CAMPAIGN_DAYS, DAY_SUMS, MONEY, sumEach } from './campaign-days';
import { CAMPAIGN_OF_VALUE } from './campaign-values';
import { reviseExpectedClicks } from './expected-clicks';
import { moneyDays, moneyLines } from './model';
import { countEarlierClicks } from './offender-clicks';
import { settlePeriods } from './settled-periods';
import { withTotals, type HeldTotals } from './state';

type AccountDays = { domainId: string; platform: Platform; span?: DaySpan };

const ALL_DAYS: DaySpan = { from: '1970-01-01', to: '9999-12-31' };

const SUM_DAYS = `
  insert into money_days (domain_id, platform, day, ${Object.keys(DAY_SUMS).map(snakeCase).join()})
  select $domainId::uuid, $platform::text, day, ${sumEach(DAY_SUMS)} from (${CAMPAIGN_DAYS}) days
   where clicks is not null or "fakeClicks" > 0 or "expectedClicks" > 0 or "deniedClicks" > 0
   group by day`;

const LIST_LINES = `
  insert into money_lines (domain_id, platform, day, lines)
  select $domainId::uuid, $platform::text, day, json_agg(json_build_array(id, price::bigint, spent, saved, expected))
    from (select day, case when not (${IS_UNKNOWN_CAMPAIGN}) then campaign_id end as id, price,
                 ${sumEach({ spent: MONEY.fakeSpendClicks, saved: MONEY.savingsClicks, expected: MONEY.expectedClicks })}
            from (${CAMPAIGN_DAYS}) days
           where "fakeClicks" > 0 or "expectedClicks" > 0
           group by 1, 2, 3) lines
   group by day`;

/** The measures of a campaign that its money depends on. */
export const PRICED_MEASURES = ['fakeClicks', 'savedClicks', 'deniedClicks', 'unguardedClicks'] as const;

/** Must follow each change to these days' PRICED_MEASURES or expected clicks. */
export async function priceDays(
  { db, transaction, domainId, accounts }: HeldTotals,
  platform: Platform,
  span = ALL_DAYS,
): Promise<void> {
  const bind = bindCampaignDays({ domainId, platform, accountIndexes: accounts.indexesOf(platform) }, span);
  const outdated = { where: { domainId, platform, day: { [Op.gte]: span.from, [Op.lte]: span.to } }, transaction };
  await moneyDays(db).destroy(outdated);
  await moneyLines(db).destroy(outdated);
  await execute(db, SUM_DAYS, bind, transaction);
  await execute(db, LIST_LINES, bind, transaction);
}

export async function reviseSavings(totals: HeldTotals): Promise<void> {
  await countEarlierClicks(totals);
  await settlePeriods(totals);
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

/** Their clicks have so far had the account's CPC, also on days that are not fetched again. */
export const repriceDiscoveredCampaigns = campaignsDiscovered.subscribe(async (deps, discovered, transaction) => {
  const { domainId, platform, campaignIds } = discovered;
  const [first] = await select<{ day: string | null }>(
    deps.db,
    `select min(day) as day from daily_totals
      where domain_id = $domainId and dimension = $dimension and ${CAMPAIGN_OF_VALUE} = any($campaignIds::text[])`,
    { domainId, dimension: `${platform}Campaign`, campaignIds },
    transaction,
  );
  if (first?.day) await repriceDays(deps, { domainId, platform, span: { ...ALL_DAYS, from: first.day } }, transaction);
});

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
