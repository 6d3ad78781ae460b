import type { DaySpan, Platform } from '@clickweir/contract';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';

export const CAMPAIGN_IDS =
  'select external_id as id from campaigns where domain_id = $domainId and platform = $platform';
// PostgreSQL hashes a NOT IN. A join would be a nested loop until the new account's rows have statistics.
export const IS_CHOSEN = `campaign_id not in (${CAMPAIGN_IDS} and not chosen)`;
export const IS_UNKNOWN_CAMPAIGN = `campaign_id not in (${CAMPAIGN_IDS})`;

/** The platform's figures for the domain's chosen campaigns, from `$from` to `$to`. */
export const CHOSEN_METRICS = `
  select * from metric_days
   where domain_id = $domainId and platform = $platform and day between $from::date and $to::date and ${IS_CHOSEN}`;

/** SQL for CPCs over rows of those. They are whole micros, so that money adds up alike by day and by campaign. */
const cpc = (cost: string, clicks: string): string => `round((${cost})::float8 / nullif(${clicks}, 0))`;
export const OVER_THE_DAY = 'over (partition by day)';
const CAMPAIGN_CPC = cpc('cost_micros', 'clicks');
const ACCOUNT_CPC = cpc(`sum(cost_micros::float8) ${OVER_THE_DAY}`, `sum(clicks::float8) ${OVER_THE_DAY}`);
export const CLICK_PRICE = `case when ${IS_UNKNOWN_CAMPAIGN} then ${ACCOUNT_CPC} else ${CAMPAIGN_CPC} end`;

/**
 * A click's price in micros: its campaign's CPC that day, or the account's when the campaign is unknown. Null without
 * that CPC, and for a campaign that is not chosen.
 */
export type PriceOf = (day: string, campaignId: string | null) => number | null;

export async function loadPrices(
  { db }: Dependencies,
  domainId: string,
  platform: Platform,
  { from, to }: DaySpan,
): Promise<PriceOf> {
  const bind = { domainId, platform, from, to };
  const [campaigns, rows] = await Promise.all([
    select<{ id: string | null }>(db, CAMPAIGN_IDS, bind),
    select<{ day: string; campaignId: string; own: number | null; overall: number | null }>(
      db,
      `select day, campaign_id as "campaignId", ${CAMPAIGN_CPC} as own, ${ACCOUNT_CPC} as overall
         from (${CHOSEN_METRICS}) metrics`,
      bind,
    ),
  ]);
  const known = new Set(campaigns.map(({ id }) => id));
  const ofCampaign = new Map(rows.map(({ day, campaignId, own }) => [`${day} ${campaignId}`, own]));
  const ofAccount = new Map(rows.map(({ day, overall }) => [day, overall]));
  return (day, campaignId) =>
    (known.has(campaignId) ? ofCampaign.get(`${day} ${campaignId}`) : ofAccount.get(day)) ?? null;
}
