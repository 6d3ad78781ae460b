import { costPerClick, NO_VALUE, percentage, type DaySpan, type Figures, type Platform } from '@clickweir/contract';
import { mapValues } from 'lodash-es';
import { select } from '../db/sql';
import type { Parts } from '../parts';
import { SITE_COUNTS, type SiteCounts } from '../totals/days';
import { CHOSEN_METRICS, CLICK_PRICE, OVER_THE_DAY } from './prices';

/** One platform's campaign days, where its own figures meet the site's. */
export const CAMPAIGN_DAYS = `
  (${CHOSEN_METRICS}) metrics
  full join (select domain_id, day, value collate "default" as campaign_id, ${SITE_COUNTS}
               from daily_totals
              where domain_id = any($domainIds::uuid[]) and dimension = $dimension
                and day between $from and $to) seen using (domain_id, day, campaign_id)`;

const ARRIVED = 'coalesce("adClicks" + "deniedClicks", 0)';
const UNSEEN = `greatest(clicks - ${ARRIVED}, 0)::float8`;
/** A click that names no campaign did arrive, so those are shared out among the campaigns that lack some that day. */
const MISSING = `round(${UNSEEN} * greatest(0,
  1 - coalesce(sum(${ARRIVED}) filter (where campaign_id = '${NO_VALUE}') ${OVER_THE_DAY}, 0)
      / nullif(sum(${UNSEEN}) ${OVER_THE_DAY}, 0)))`;

export const SUMS = {
  clicks: 'clicks',
  impressions: 'impressions',
  conversions: 'conversions',
  costMicros: 'cost_micros',
  invalidClicks: 'invalid_clicks',
  adClicks: '"adClicks"',
  fakeClicks: '"fakeClicks"',
  blockedClicks: '"blockedClicks"',
  deniedClicks: '"deniedClicks"',
  blockedVisitors: '"blockedVisitors"',
  savingsMicros: '"blockedClicks" * price',
  fakeSpendMicros: '"fakeClicks" * price',
  unpricedClicks: 'case when price is null then "fakeClicks" end',
  missingClicks: 'case when day > $trackedSince::date then missing end',
};
export type AccountSums = Record<keyof typeof SUMS, number>;
export const NO_SUMS: AccountSums = mapValues(SUMS, () => 0);

export interface AccountRequest {
  domainIds: string[];
  platform: Platform;
  span: DaySpan;
  /** The day of the first visit. Only the clicks of later days can be missing. */
  trackedSince?: string;
}

function readSums<Keys extends object>(
  { db }: Parts,
  { domainIds, platform, span, trackedSince }: AccountRequest,
  keys: string,
): Promise<(AccountSums & Keys)[]> {
  const sums = Object.entries(SUMS).map(([name, amount]) => `coalesce(sum(${amount}), 0)::float8 as "${name}"`);
  return select(
    db,
    `select ${keys}, ${sums.join(', ')}
       from (select *, ${CLICK_PRICE} as price, ${MISSING} as missing from ${CAMPAIGN_DAYS}) priced
      group by 1, 2`,
    { ...span, domainIds, platform, dimension: `${platform}Campaign`, trackedSince: trackedSince ?? null },
  );
}

export type AccountDay = AccountSums & { domainId: string; day: string };

export function readAccountDays(parts: Parts, request: AccountRequest): Promise<AccountDay[]> {
  return readSums(parts, request, 'domain_id as "domainId", day');
}

export function readCampaignSums(
  parts: Parts,
  request: AccountRequest,
): Promise<(AccountSums & { campaignId: string })[]> {
  return readSums(parts, request, 'domain_id as "domainId", campaign_id as "campaignId"');
}

export function fraudFiguresOf({
  adClicks,
  fakeClicks,
}: Pick<SiteCounts, 'adClicks' | 'fakeClicks'>): Pick<Figures, 'adClicks' | 'fakeClicks' | 'fraudRate'> {
  return { adClicks, fakeClicks, fraudRate: percentage(fakeClicks, adClicks) };
}

/** `seen` gives the site's counts when they are not to be limited to this platform's clicks. */
export function figuresOf(platform: Platform, sums: AccountSums, seen: Omit<SiteCounts, 'visits'> = sums): Figures {
  const { clicks, impressions, conversions, costMicros, savingsMicros, fakeSpendMicros } = sums;
  const invalidClicks = platform === 'meta' ? null : sums.invalidClicks;
  return {
    clicks,
    impressions,
    // Sums of fractions pick up binary noise, as in 0.1 + 0.2.
    conversions: Number(conversions.toFixed(6)),
    costMicros,
    ctr: percentage(clicks, impressions),
    cpcMicros: costPerClick(costMicros, clicks),
    invalidClicks,
    invalidRate: percentage(invalidClicks, clicks),
    ...fraudFiguresOf(seen),
    blockedClicks: seen.blockedClicks,
    deniedClicks: seen.deniedClicks,
    savingsMicros,
    fakeSpendMicros,
  };
}
