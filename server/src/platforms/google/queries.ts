import type { DaySpan } from '@clickweir/contract';
import { Type } from 'typebox';
import type { Query } from './client';
import { Sparse } from './failure';
import { Criterion } from './mutate-outcomes';

// Protobuf's JSON writes a 64-bit integer as text, and allows a number.
const Int64 = Type.Union([Type.String({ pattern: '^-?\\d{1,18}$' }), Type.Integer({ minimum: -1e15, maximum: 1e15 })]);
const Text = Type.String();
const Identified = Type.Object({ id: Int64 });
const segments = Type.Object({ date: Type.String({ format: 'date' }) });

const accountFields = {
  descriptiveName: Text,
  currencyCode: Text,
  timeZone: Text,
  manager: Type.Boolean(),
  testAccount: Type.Boolean(),
  status: Text,
};
const accountColumns = (resource: string): string =>
  ['id', 'descriptive_name', 'currency_code', 'time_zone', 'manager', 'test_account', 'status']
    .map((field) => `${resource}.${field}`)
    .join(', ');

export const Customer = Sparse({
  ...accountFields,
  autoTaggingEnabled: Type.Boolean(),
  finalUrlSuffix: Text,
  trackingUrlTemplate: Text,
});

export const customerQuery = {
  text: `SELECT ${accountColumns('customer')}, customer.auto_tagging_enabled, customer.final_url_suffix, customer.tracking_url_template FROM customer`,
  row: Type.Object({ customer: Customer }),
};

export const clientsQuery = {
  text: `SELECT ${accountColumns('customer_client')}, customer_client.level FROM customer_client`,
  row: Type.Object({ customerClient: Type.Object({ id: Int64, ...Sparse(accountFields).properties }) }),
};

const ExclusionRow = Type.Object({
  customerNegativeCriterion: Type.Object({ resourceName: Text, ...Criterion.properties }),
});
export type ExclusionQuery = Query<typeof ExclusionRow>;

function criteriaQuery(fields: string[], types: string): ExclusionQuery {
  const table = 'customer_negative_criterion';
  const columns = ['id', ...fields].map((field) => `${table}.${field}`).join(', ');
  return { text: `SELECT ${columns} FROM ${table} WHERE ${table}.type ${types}`, row: ExclusionRow };
}
export const exclusionsQuery = criteriaQuery(['ip_block.ip_address'], "= 'IP_BLOCK'");
export const placementExclusionsQuery = criteriaQuery(
  ['placement.url', 'mobile_application.app_id', 'youtube_channel.channel_id', 'youtube_video.video_id'],
  "IN ('PLACEMENT', 'MOBILE_APPLICATION', 'YOUTUBE_CHANNEL', 'YOUTUBE_VIDEO')",
);

export const Campaign = Type.Object({ id: Int64, ...Sparse({ name: Text, status: Text }).properties });

export const campaignsQuery = {
  text: 'SELECT campaign.id, campaign.name, campaign.status FROM campaign',
  row: Type.Object({ campaign: Campaign }),
};

const metrics = Type.Optional(
  Sparse({ clicks: Int64, impressions: Int64, conversions: Type.Number(), costMicros: Int64, invalidClicks: Int64 }),
);
const during = ({ from, to }: DaySpan): string => `WHERE segments.date BETWEEN '${from}' AND '${to}'`;

const CampaignDayRow = Type.Object({ campaign: Campaign, segments, metrics });
export const campaignDaysQuery = (span: DaySpan): Query<typeof CampaignDayRow> => ({
  text: `SELECT campaign.id, campaign.name, campaign.status, segments.date, metrics.clicks, metrics.impressions, metrics.conversions, metrics.cost_micros, metrics.invalid_clicks FROM campaign ${during(span)}`,
  row: CampaignDayRow,
  isReport: true,
});

export const DayRow = Type.Object({ campaign: Identified, segments, metrics });

const KeywordDayRow = Type.Object({
  ...DayRow.properties,
  adGroupCriterion: Type.Optional(Sparse({ keyword: Sparse({ text: Text }) })),
});
export const keywordDaysQuery = (span: DaySpan): Query<typeof KeywordDayRow> => ({
  text: `SELECT campaign.id, ad_group_criterion.keyword.text, segments.date, metrics.clicks, metrics.cost_micros FROM keyword_view ${during(span)}`,
  row: KeywordDayRow,
  isReport: true,
});

export const PlacementView = Sparse({ placement: Text, placementType: Text, displayName: Text });
const PlacementDayRow = Type.Object({
  ...DayRow.properties,
  groupPlacementView: Type.Optional(PlacementView),
  detailPlacementView: Type.Optional(PlacementView),
});
// Most placements show an ad that nobody clicks, and would multiply the rows.
const placementQuery = (view: string, conditions: string): Query<typeof PlacementDayRow> => ({
  text: `SELECT campaign.id, ${view}.placement, ${view}.placement_type, ${view}.display_name, segments.date, metrics.clicks, metrics.cost_micros FROM ${view} ${conditions} AND metrics.clicks > 0`,
  row: PlacementDayRow,
  isReport: true,
});
export const placementDaysQuery = (span: DaySpan): Query<typeof PlacementDayRow> =>
  placementQuery('group_placement_view', during(span));
export const videoDaysQuery = (span: DaySpan): Query<typeof PlacementDayRow> =>
  placementQuery('detail_placement_view', `${during(span)} AND detail_placement_view.placement_type = 'YOUTUBE_VIDEO'`);

const ClickRow = Sparse({
  clickView: Sparse({ gclid: Text, keywordInfo: Sparse({ text: Text }) }),
  campaign: Identified,
  adGroup: Identified,
});
export const clicksQuery = (day: string): Query<typeof ClickRow> => ({
  text: `SELECT click_view.gclid, click_view.keyword_info.text, campaign.id, ad_group.id, segments.date FROM click_view WHERE segments.date = '${day}'`,
  row: ClickRow,
  isReport: true,
});
