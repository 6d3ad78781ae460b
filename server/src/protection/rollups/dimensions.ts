import { NO_KEYWORD, NO_VALUE, type Platform } from '@clickweir/contract';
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

export const DIMENSIONS = {
  site: { value: `'${NO_VALUE}'`, limit: 1 },
  // Hours since the day began: a day has 23 or 25 when the clocks change.
  hour: { value: "floor(date_part('epoch', started_at - $start::timestamptz) / 3600)::integer::text", limit: 48 },
  googleCampaign: { value: campaignOn('google'), limit: 2_000 },
  metaCampaign: { value: campaignOn('meta'), limit: 2_000 },
  keyword: { value: when('ad_click', orNone('keyword', NO_KEYWORD)), limit: 50_000 },
  network: { value: when('ad_click', orNone('ad_network')), limit: 200 },
  placement: { value: when('ad_click', orNone('placement')), limit: 50_000 },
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

/** Each column of `daily_totals`, and which sessions it counts. The running sums take the first three. */
const MEASURES = {
  visits: 'true',
  ad_clicks: 'ad_click',
  fake_clicks: 'ad_click and fake',
  blocked_clicks: 'ad_click and fake and under_block',
  denied_clicks: 'denied and platform is not null',
  blocked_visitors: 'caused_block',
  // A click that is in Google's click report got through its exclusion.
  saved_clicks: "ad_click and fake and platform = 'google' and excluded and not confirmed",
  unguarded_clicks: 'ad_click and fake and not (guarded or under_block or caused_block)',
};

const MEASURE_NAMES = Object.keys(MEASURES);
export const changesAny = (counts: number[], ...measures: (keyof typeof MEASURES)[]): boolean =>
  measures.some((name) => counts[MEASURE_NAMES.indexOf(name)] !== 0);

/** A piece of SQL for each measure, joined by commas. */
export function eachMeasure(write: (column: string, index: number) => string = String): string {
  return Object.keys(MEASURES).map(write).join(', ');
}

/** SQL that adds up entries (a sign and the counted columns) of the day that begins at `$start`, by dimension and value. */
export function countEntries(entries: string): string {
  const values = Object.entries(DIMENSIONS).map(([name, { value }]) => `('${name}', ${value})`);
  const amounts = Object.entries(MEASURES).map(([name, counts]) => `sign * ((${counts}) is true)::integer as ${name}`);
  return `
    select dimension, left(value, ${MAX_VALUE_LENGTH}) as value, ${eachMeasure((name) => `sum(${name}) as ${name}`)}
      from (select *, ${amounts.join(', ')} from (${entries}) entries offset 0) amounts,
           lateral (values ${values.join(', ')}) counted_under (dimension, value)
     where value is not null
     group by 1, 2`;
}
