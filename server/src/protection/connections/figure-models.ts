import { type DaySpan } from '@clickweir/contract';
import { column } from '../../core/db/column';
import { defineModel, type RowOf, type ValuesOf } from '../../core/db/model';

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

const clickCostColumns = {
  domainId: column.uuid.key(),
  day: column.day.key(),
  campaignId: column.text.key(),
  clicks: column.bigint,
  costMicros: column.bigint,
};
export type ClickCost = Omit<ValuesOf<typeof clickCostColumns>, 'domainId'>;

export const keywordDays = defineModel('keyword_days', { ...clickCostColumns, keyword: column.text.key() });
export type KeywordDay = Omit<RowOf<typeof keywordDays>, 'domainId'>;

export const placementDays = defineModel('placement_days', {
  ...clickCostColumns,
  value: column.text.key(),
  name: column.text.nullable(),
});
export type PlacementDay = Omit<RowOf<typeof placementDays>, 'domainId'>;

/** All that a platform reports for the days of `span`, with one row for each key. */
export interface Figures {
  span: DaySpan;
  /** Added or updated. A stored campaign that is not among them stays. */
  campaigns: PlatformCampaign[];
  campaignDays: CampaignDay[];
  keywordDays?: KeywordDay[];
  placementDays?: PlacementDay[];
}
