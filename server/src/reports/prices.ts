import type { DaySpan, Platform } from '@clickweir/contract';
import { select } from '../db/sql';
import type { Parts } from '../parts';

/** The platform's figures for the campaigns that each of `$domainIds` has chosen, from `$from` to `$to`. */
export const CHOSEN_METRICS = `
  select m.* from metric_days m
   where m.domain_id = any($domainIds::uuid[]) and m.platform = $platform and m.day between $from::date and $to::date
     and not exists (select from campaigns c
                      where c.domain_id = any($domainIds::uuid[]) and c.domain_id = m.domain_id
                        and c.platform = m.platform and c.external_id = m.campaign_id and not c.chosen)`;

/** SQL for CPCs over rows of those. They are whole micros, so that money adds up alike by day and by campaign. */
const cpc = (cost: string, clicks: string): string => `round((${cost})::float8 / nullif(${clicks}, 0))`;
export const OVER_THE_DAY = 'over (partition by domain_id, day)';
const ACCOUNT_CPC = cpc(`sum(cost_micros::float8) ${OVER_THE_DAY}`, `sum(clicks::float8) ${OVER_THE_DAY}`);
export const CLICK_PRICE = `coalesce(${cpc('cost_micros', 'clicks')}, ${ACCOUNT_CPC})`;

/** A click's price in micros: its campaign's CPC that day, or else the account's. Null when neither is known. */
export type PriceOf = (day: string, campaignId: string | null) => number | null;

export async function loadPrices(
  { db }: Parts,
  domainId: string,
  platform: Platform,
  { from, to }: DaySpan,
): Promise<PriceOf> {
  const rows = await select<{ day: string; campaignId: string; price: number | null; accountCpc: number | null }>(
    db,
    `select day, campaign_id as "campaignId", ${CLICK_PRICE} as price, ${ACCOUNT_CPC} as "accountCpc"
       from (${CHOSEN_METRICS}) metrics`,
    { domainIds: [domainId], platform, from, to },
  );
  const ofCampaign = new Map(rows.map(({ day, campaignId, price }) => [`${day} ${campaignId}`, price]));
  const ofAccount = new Map(rows.map(({ day, accountCpc }) => [day, accountCpc]));
  return (day, campaignId) => ofCampaign.get(`${day} ${campaignId}`) ?? ofAccount.get(day) ?? null;
}
