import { NO_KEYWORD, NO_VALUE, type Platform } from '@clickweir/contract';
import { mapValues, snakeCase, without } from 'lodash-es';
import { campaignValueOn } from './campaign-values';

interface DimensionRule {
  /** SQL for the value that a session counts under; null leaves the session out. */
  value: string;
  /** How many values a domain may have in use. Anyone can make up a keyword or a path. */
  limit: number;
}

const MAX_VALUE_LENGTH = 300;

const orNone = (column: string, none = NO_VALUE): string => `coalesce(nullif(${column}, ''), '${none}')`;
const when = (condition: string, value: string): string => `case when ${condition} then ${value} end`;
const campaignOn = (platform: Platform): string =>
  when(`(ad_click or denied) and platform = '${platform}'`, campaignValueOn(platform));
const FROM_GOOGLE_PLACEMENT = "ad_click and platform = 'google' and placement <> ''";

export const DIMENSIONS = {
  site: { value: `'${NO_VALUE}'`, limit: 1 },
  // Hours since the day began: a day has 23 or 25 when the clocks change.
  hour: { value: "floor(date_part('epoch', started_at - $start::timestamptz) / 3600)::integer::text", limit: 48 },
  googleCampaign: { value: campaignOn('google'), limit: 2_000 },
  metaCampaign: { value: campaignOn('meta'), limit: 2_000 },
  keyword: { value: when('ad_click', orNone('keyword', NO_KEYWORD)), limit: 50_000 },
  network: { value: when('ad_click', orNone('ad_network')), limit: 200 },
  placement: { value: when('ad_click', orNone('placement')), limit: 50_000 },
  googlePlacement: { value: when(FROM_GOOGLE_PLACEMENT, 'placement'), limit: 50_000 },
  country: { value: orNone('country'), limit: 1_000 },
  device: { value: 'device_type', limit: 10 },
  source: { value: orNone('utm_source'), limit: 5_000 },
  medium: { value: orNone('utm_medium'), limit: 5_000 },
  campaign: { value: orNone('utm_campaign'), limit: 10_000 },
  referrer: { value: orNone('referrer'), limit: 20_000 },
  page: { value: orNone('landing_path'), limit: 100_000 },
} satisfies Record<string, DimensionRule>;
export type Dimension = keyof typeof DIMENSIONS;
export const DIMENSION_NAMES = Object.keys(DIMENSIONS) as Dimension[];
/** These are read day by day, from `daily_totals`. The others are lists, read from `running_totals`. */
export const DAILY_DIMENSIONS: Dimension[] = ['site', 'hour', 'googleCampaign', 'metaCampaign', 'googlePlacement'];

/** Each measure, and which sessions it counts. */
const MEASURES = {
  visits: 'true',
  adClicks: 'ad_click',
  fakeClicks: 'ad_click and fake',
  blockedClicks: 'ad_click and fake and under_block',
  deniedClicks: 'denied and platform is not null',
  blockedVisitors: 'caused_block',
  // A click that is in Google's click report got through its exclusion.
  savedClicks: "ad_click and fake and platform = 'google' and excluded and not confirmed",
  unguardedClicks: 'ad_click and fake and not (guarded or under_block or caused_block)',
  readers: `${FROM_GOOGLE_PLACEMENT} and did_read`,
  nonReaders: `${FROM_GOOGLE_PLACEMENT} and not did_read`,
  unattended: `${FROM_GOOGLE_PLACEMENT} and not did_read and (looks_unattended or converted)`,
  conversions: `${FROM_GOOGLE_PLACEMENT} and converted`,
};
export type SiteCounts = Record<keyof typeof MEASURES, number>;
export const NO_COUNTS: SiteCounts = mapValues(MEASURES, () => 0);
const ALL_MEASURES = Object.keys(MEASURES) as (keyof SiteCounts)[];
/** The others count only clicks from placements. A campaign's conversions are those that its platform reports. */
export const CAMPAIGN_MEASURES = without(ALL_MEASURES, 'readers', 'nonReaders', 'unattended', 'conversions');

/** SQL for each measure, joined by commas. By default, its column. */
export function eachMeasure(
  write: (column: string, name: keyof SiteCounts) => string = String,
  names = ALL_MEASURES,
): string {
  return names.map((name) => write(snakeCase(name), name)).join(', ');
}

/** A measure of `daily_totals` under its name in SiteCounts. It can be negative between a change of zone and its rebuild. */
export const asCount = (column: string, name: string): string => `greatest(${column}, 0) as "${name}"`;

/** SQL that adds up entries (a sign and the counted columns) of the day that begins at `$start`, by dimension and value. */
export function countEntries(entries: string): string {
  const values = Object.entries(DIMENSIONS).map(([name, { value }]) => `('${name}', ${value})`);
  const amounts = eachMeasure((column, name) => `sign * ((${MEASURES[name]}) is true)::integer as ${column}`);
  return `
    select dimension, left(value, ${MAX_VALUE_LENGTH}) as value, ${eachMeasure((name) => `sum(${name}) as ${name}`)}
      from (select *, ${amounts} from (${entries}) entries offset 0) amounts,
           lateral (values ${values.join(', ')}) counted_under (dimension, value)
     where value is not null
     group by 1, 2`;
}
