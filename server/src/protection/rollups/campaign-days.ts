import { listDays, type DaySpan, type Platform } from '@clickweir/contract';
import { chunk } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import { select, type Bind } from '../../core/db/sql';
import { CHOSEN_METRICS, CLICK_PRICE, IS_CHOSEN } from '../connections/prices';
import { CAMPAIGN_OF_VALUE, ACCOUNT_INDEX_OF_VALUE } from './campaign-values';
import { asCount, CAMPAIGN_MEASURES, eachMeasure } from './dimensions';

/** One ad account's share of a domain's clicks. */
export interface AccountScope {
  domainId: string;
  platform: Platform;
  accountIndexes: number[];
  /** Only for an account that the domain has left. */
  archiveKey?: string | null;
}

const IN_SCOPE = 'domain_id = $domainId and day between $from and $to';

const SEEN = `
  select day, campaign_id, ${eachMeasure(asCount, CAMPAIGN_MEASURES)}
    from (select day, ${CAMPAIGN_OF_VALUE} as campaign_id, ${eachMeasure((name) => `sum(${name}) as ${name}`, CAMPAIGN_MEASURES)}
            from daily_totals
           where ${IN_SCOPE} and dimension = $dimension and ${ACCOUNT_INDEX_OF_VALUE} = any($accountIndexes::integer[]::text[])
           group by 1, 2) counted
   where ${IS_CHOSEN}`;

const EXPECTED = `
  select day, campaign_id, sum(clicks) as "expectedClicks" from expected_days
   where ${IN_SCOPE} and $platform = 'google' and account_index = any($accountIndexes::integer[]) and ${IS_CHOSEN}
   group by 1, 2`;

/** Each day of an account's chosen campaigns: the platform's figures, the site's, and a click's price. */
export const CAMPAIGN_DAYS = `
  select *, ${CLICK_PRICE} as price
    from (${CHOSEN_METRICS}) metrics
    full join (${SEEN}) seen using (day, campaign_id)
    full join (${EXPECTED}) expected using (day, campaign_id)`;

export const bindCampaignDays = (scope: AccountScope, { from, to }: DaySpan): Bind => ({
  ...scope,
  platform: scope.archiveKey ?? scope.platform,
  from,
  to,
  dimension: `${scope.platform}Campaign`,
});

const DAYS_PER_STATEMENT = 100;

/**
 * Runs a query over CAMPAIGN_DAYS. No day's figures depend on another's, so the parts of a long span are read side by
 * side. The latest part's rows come first, and a group that spans several days has a row from each part.
 */
export async function selectCampaignDays<Row extends object>(
  db: Sequelize,
  sql: string,
  scope: AccountScope,
  span: DaySpan,
  bind?: Bind,
): Promise<Row[]> {
  const parts = chunk(listDays(span), DAYS_PER_STATEMENT).map(
    (days) => ({ from: days[0], to: days.at(-1) }) as DaySpan,
  );
  const reads = parts.reverse().map((part) => select<Row>(db, sql, { ...bindCampaignDays(scope, part), ...bind }));
  return (await Promise.all(reads)).flat();
}

const SAVED = '(coalesce("savedClicks", 0) + coalesce("expectedClicks", 0))';
const SPENT = 'greatest("fakeClicks" - "savedClicks", 0)';

/** What a campaign day adds to the money. A fake click is either saved or spent. */
export const MONEY = {
  savingsClicks: SAVED,
  savingsMicros: `${SAVED} * price`,
  expectedClicks: '"expectedClicks"',
  expectedMicros: '"expectedClicks" * price',
  fakeSpendClicks: SPENT,
  fakeSpendMicros: `${SPENT} * price`,
  deniedClicks: '"deniedClicks"',
  deniedMicros: '"deniedClicks" * price',
};

/** What `money_days` keeps of an account's day: the platform's figures, and all that is priced. */
export const DAY_SUMS = {
  clicks: 'clicks',
  impressions: 'impressions',
  conversions: 'conversions',
  costMicros: 'cost_micros',
  invalidClicks: 'invalid_clicks',
  ...MONEY,
  unguardedMicros: '"unguardedClicks" * price',
};

export function sumEach(amounts: Record<string, string>): string {
  return Object.entries(amounts)
    .map(([name, amount]) => `coalesce(sum(${amount}), 0)::float8 as "${name}"`)
    .join(', ');
}
