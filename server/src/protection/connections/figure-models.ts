import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';

export const campaigns = defineModel('campaigns', {
  domainId: column.uuid.key(),
  platform: column.text.key(),
  externalId: column.text.key(),
  id: column.uuid.key(),
  connectionId: column.uuid,
  name: column.text,
  status: column.text,
  chosen: column.boolean,
});
export type PlatformCampaign = Pick<RowOf<typeof campaigns>, 'externalId' | 'name' | 'status'>;

export const campaignDays = defineModel('metric_days', {
  domainId: column.uuid.key(),
  platform: column.text.key(),
  day: column.day.key(),
  campaignId: column.text.key(),
  clicks: column.bigint,
  impressions: column.bigint,
  conversions: column.numeric.of<number>(),
  costMicros: column.bigint,
  /** Null on a platform that does not report them. */
  invalidClicks: column.bigint.nullable(),
});
export type CampaignDay = Omit<RowOf<typeof campaignDays>, 'domainId' | 'platform'>;

export const keywordDays = defineModel('keyword_days', {
  domainId: column.uuid.key(),
  keyword: column.text.key(),
  day: column.day.key(),
  campaignId: column.text.key(),
  clicks: column.bigint,
  costMicros: column.bigint,
});
export type KeywordDay = Omit<RowOf<typeof keywordDays>, 'domainId'>;

export const placementDays = defineModel('placement_days', {
  domainId: column.uuid.key(),
  value: column.text.key(),
  day: column.day.key(),
  campaignId: column.text.key(),
  name: column.text.nullable(),
  clicks: column.bigint,
  costMicros: column.bigint,
});
export type PlacementDay = Omit<RowOf<typeof placementDays>, 'domainId'>;
