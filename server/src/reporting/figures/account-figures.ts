import {
  costPerClick,
  NO_VALUE,
  percentage,
  type DaySpan,
  type Figures,
  type Platform,
  type PricedClicks,
  type SavedClicks,
} from '@clickweir/contract';
import { groupBy, map, mapValues, snakeCase } from 'lodash-es';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { loadAccountHistory } from '../../protection/connections/former-accounts';
import { OVER_THE_DAY } from '../../protection/connections/prices';
import {
  CAMPAIGN_DAYS,
  DAY_SUMS,
  type MONEY,
  selectCampaignDays,
  sumEach,
  type AccountScope,
} from '../../protection/rollups/campaign-days';
import { addUp, type SiteCounts } from '../../protection/rollups/days';

const ARRIVED = 'coalesce("adClicks" + "deniedClicks", 0)';
const UNSEEN = `greatest(clicks - ${ARRIVED}, 0)::float8`;
/** A click that names no campaign did arrive, so those are shared out among the campaigns that lack some that day. */
const MISSING = `round(${UNSEEN} * greatest(0,
  1 - coalesce(sum(${ARRIVED}) filter (where campaign_id = '${NO_VALUE}') ${OVER_THE_DAY}, 0)
      / nullif(sum(${UNSEEN}) ${OVER_THE_DAY}, 0)))`;
const whileTracked = (amount: string): string => `case when day > $trackedSince::date then ${amount} end`;

const SUMS = {
  ...DAY_SUMS,
  adClicks: '"adClicks"',
  fakeClicks: '"fakeClicks"',
  blockedClicks: '"blockedClicks"',
  blockedVisitors: '"blockedVisitors"',
  trackedClicks: whileTracked('clicks'),
  missingClicks: whileTracked('missing'),
};
export type AccountSums = Record<keyof typeof SUMS, number>;
export const NO_SUMS: AccountSums = mapValues(SUMS, () => 0);

export async function findAccountScope(
  { db }: Dependencies,
  domainId: string,
  platform: Platform,
): Promise<AccountScope> {
  return { domainId, platform, accountIndexes: (await loadAccountHistory(db, domainId)).indexesOf(platform) };
}

const sumsBy = (key: string): string =>
  `select ${key}, ${sumEach(SUMS)} from (select *, ${MISSING} as missing from (${CAMPAIGN_DAYS}) days) compared group by 1`;

export type AccountDay = AccountSums & { day: string };

export function readDaySums({ db }: Dependencies, scope: AccountScope, span: DaySpan): Promise<AccountDay[]> {
  return selectCampaignDays(db, sumsBy('day'), scope, span, { trackedSince: null });
}

const STORED_SUMS = map(DAY_SUMS, (_amount, name) => `${snakeCase(name)} as "${name}"`).join();

/** The connected account's DAY_SUMS. It is far quicker, and leaves the site's own counts at zero. */
export async function readStoredDaySums(
  { db }: Dependencies,
  domainId: string,
  platform: Platform,
  { from, to }: DaySpan,
): Promise<AccountDay[]> {
  const days = await select<{ day: string }>(
    db,
    `select day, ${STORED_SUMS} from money_days where domain_id = $domainId and platform = $platform and day between $from and $to`,
    { domainId, platform, from, to },
  );
  return days.map((day) => ({ ...NO_SUMS, ...day }));
}

/** `trackedSince` is the day of the first visit. Only the clicks of later days can be missing. */
export async function readCampaignSums(
  { db }: Dependencies,
  scope: AccountScope,
  span: DaySpan,
  trackedSince: string | null = null,
): Promise<(AccountSums & { campaignId: string })[]> {
  const sql = sumsBy('campaign_id');
  const rows = await selectCampaignDays<AccountSums>(db, sql, scope, span, { trackedSince });
  return map(groupBy(rows, 'campaign_id'), (parts, campaignId) => ({ campaignId, ...addUp(NO_SUMS, parts) }));
}

type FraudFigures = Pick<Figures, 'adClicks' | 'fakeClicks' | 'fraudRate'>;

export function fraudFiguresOf({ adClicks, fakeClicks }: Omit<FraudFigures, 'fraudRate'>): FraudFigures {
  return { adClicks, fakeClicks, fraudRate: percentage(fakeClicks, adClicks) };
}

/** Clicks have no known price until the platform has delivered its figures. */
export function pricedClicks(clicks: number, micros: number, isDelivered: boolean): PricedClicks {
  return { clicks, micros: isDelivered || clicks === 0 ? micros : null };
}

export type MoneySums = Record<keyof typeof MONEY, number>;

export function moneyOf(sums: MoneySums, isDelivered: boolean): { savings: SavedClicks; fakeSpend: PricedClicks } {
  const { savingsClicks, savingsMicros, expectedClicks, fakeSpendClicks, fakeSpendMicros } = sums;
  return {
    savings: { ...pricedClicks(savingsClicks, savingsMicros, isDelivered), expectedClicks },
    fakeSpend: pricedClicks(fakeSpendClicks, fakeSpendMicros, isDelivered),
  };
}

/** `seen` gives the site's counts when they are not to be limited to this account's clicks. */
export function figuresOf(
  { platform, isDelivered }: { platform: Platform; isDelivered: boolean },
  sums: AccountSums,
  seen: Pick<SiteCounts, 'adClicks' | 'fakeClicks' | 'blockedClicks' | 'deniedClicks'> = sums,
): Figures {
  const { clicks, impressions, conversions, costMicros } = sums;
  const reported = (figure: number | null): number | null => (isDelivered ? figure : null);
  const invalidClicks = platform === 'meta' ? null : reported(sums.invalidClicks);
  const { savings, fakeSpend } = moneyOf(sums, isDelivered);
  return {
    clicks: reported(clicks),
    impressions: reported(impressions),
    // Sums of fractions pick up binary noise, as in 0.1 + 0.2.
    conversions: reported(Number(conversions.toFixed(6))),
    costMicros: reported(costMicros),
    ctr: reported(percentage(clicks, impressions)),
    cpcMicros: reported(costPerClick(costMicros, clicks)),
    invalidClicks,
    invalidRate: percentage(invalidClicks, clicks),
    ...fraudFiguresOf(seen),
    blockedClicks: seen.blockedClicks,
    deniedClicks: seen.deniedClicks,
    savingsMicros: savings.micros,
    fakeSpendMicros: fakeSpend.micros,
  };
}
