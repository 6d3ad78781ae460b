import { camelCase, map } from 'lodash-es';
import { withoutFullLength, type Account, type Metrics, type PlacementType } from './account';
import { exclusionName } from './exclusions';
import type { Behaviours } from './world';

/** Values by their names in the query language, and `name` for the row's own resource name. */
export type Row = Record<string, string | number | boolean | null | undefined>;

interface Resource {
  fields: string[];
  rows(account: Account, query: { byDate: boolean; behaviours: Behaviours }): Row[];
}

const named = (prefix: string, names: string): string[] => names.split(' ').map((name) => `${prefix}.${name}`);
const ACCOUNT_FIELDS = 'id descriptive_name currency_code time_zone manager test_account status';
const CAMPAIGN_FIELDS = [...named('campaign', 'id name status'), 'segments.date'];

function accountRow(prefix: string, account: Account): Row {
  return {
    [`${prefix}.id`]: account.id,
    [`${prefix}.descriptive_name`]: account.name || undefined,
    [`${prefix}.currency_code`]: account.currency,
    [`${prefix}.time_zone`]: account.timeZone,
    [`${prefix}.manager`]: account.clients !== null,
    [`${prefix}.test_account`]: account.isTest,
    [`${prefix}.status`]: account.isTest ? 'CLOSED' : account.status,
  };
}

/** A row for each item: its campaign's fields, and its own. */
function campaignRows<Item extends { campaignId: string; date?: string }>(
  account: Account,
  items: Item[],
  ownFields?: (item: Item, index: number) => Row,
): Row[] {
  const campaigns = new Map(account.campaigns.map((campaign) => [campaign.id, campaign]));
  return items.map((item, index) => ({
    name: `customers/${account.id}/campaigns/${item.campaignId}`,
    'campaign.id': item.campaignId,
    'campaign.name': campaigns.get(item.campaignId)?.name ?? `Campaign ${item.campaignId}`,
    'campaign.status': campaigns.get(item.campaignId)?.status ?? 'ENABLED',
    'segments.date': item.date,
    ...ownFields?.(item, index),
  }));
}

// 64-bit integers travel as strings, and doubles as numbers.
function metricsRow({ clicks = 0, impressions = 0, conversions = 0, costMicros = 0, invalidClicks = 0 }: Metrics): Row {
  return {
    'metrics.clicks': String(clicks),
    'metrics.impressions': String(impressions),
    'metrics.conversions': conversions,
    'metrics.cost_micros': String(Math.round(costMicros)),
    'metrics.invalid_clicks': String(invalidClicks),
  };
}

/** For each type: the field of an exclusion that names such a placement, and how its address in a report begins. */
const PLACEMENT_TYPES: Record<PlacementType, { field: string; urlStart: string }> = {
  WEBSITE: { field: 'placement.url', urlStart: '' },
  MOBILE_APPLICATION: { field: 'mobile_application.app_id', urlStart: 'https://store.example/' },
  YOUTUBE_CHANNEL: { field: 'youtube_channel.channel_id', urlStart: 'youtube.com/channel/' },
  YOUTUBE_VIDEO: { field: 'youtube_video.video_id', urlStart: 'youtube.com/video/' },
};

/** The group view has a video's channel in its place, and the detail view has no channels. */
function placementView(view: string, without: PlacementType): Resource {
  return {
    fields: [
      ...CAMPAIGN_FIELDS,
      ...named(view, 'placement placement_type display_name target_url'),
      ...named('metrics', 'clicks impressions conversions cost_micros'),
    ],
    rows: (account) =>
      campaignRows(
        account,
        account.placementDays.filter(({ type }) => type !== without),
        ({ placement, type = 'WEBSITE', name = placement, ...day }, index) => ({
          ...metricsRow(day),
          name: `customers/${account.id}/${camelCase(view)}s/${day.campaignId}~${index}`,
          [`${view}.placement`]: placement,
          [`${view}.placement_type`]: type,
          [`${view}.display_name`]: name,
          [`${view}.target_url`]: PLACEMENT_TYPES[type].urlStart + placement,
        }),
      ),
  };
}

export const RESOURCES: Record<string, Resource> = {
  customer: {
    fields: named('customer', `${ACCOUNT_FIELDS} auto_tagging_enabled final_url_suffix tracking_url_template`),
    rows: (account) => [
      {
        ...accountRow('customer', account),
        name: `customers/${account.id}`,
        'customer.auto_tagging_enabled': account.autoTagging,
        'customer.final_url_suffix': account.finalUrlSuffix || undefined,
      },
    ],
  },
  customer_client: {
    fields: named('customer_client', `${ACCOUNT_FIELDS} level`),
    rows: (manager) =>
      manager.family().map(({ account, level }) => ({
        ...accountRow('customer_client', account),
        name: `customers/${manager.id}/customerClients/${account.id}`,
        'customer_client.level': String(level),
      })),
  },
  customer_negative_criterion: {
    fields: named(
      'customer_negative_criterion',
      `id type ip_block.ip_address ${map(PLACEMENT_TYPES, 'field').join(' ')}`,
    ),
    rows: (account, { behaviours }) => [
      // An account's list also holds excluded content labels, which a query must filter out.
      {
        name: exclusionName(account, '1'),
        'customer_negative_criterion.id': '1',
        'customer_negative_criterion.type': 'CONTENT_LABEL',
      },
      ...account.placementExclusions.map(({ id, type, target }) => ({
        name: exclusionName(account, id),
        'customer_negative_criterion.id': id,
        'customer_negative_criterion.type': type === 'WEBSITE' ? 'PLACEMENT' : type,
        [`customer_negative_criterion.${PLACEMENT_TYPES[type].field}`]: target,
      })),
      ...account.exclusions.map(({ id, cidr }) => ({
        name: exclusionName(account, id),
        'customer_negative_criterion.id': id,
        'customer_negative_criterion.type': 'IP_BLOCK',
        'customer_negative_criterion.ip_block.ip_address': behaviours.readsBackFullLength
          ? cidr
          : withoutFullLength(cidr),
      })),
    ],
  },
  campaign: {
    fields: [...CAMPAIGN_FIELDS, ...named('metrics', 'clicks impressions conversions cost_micros invalid_clicks')],
    rows: (account, { byDate }) =>
      byDate
        ? campaignRows(account, account.campaignDays, metricsRow)
        : campaignRows(
            account,
            account.campaigns.map(({ id }) => ({ campaignId: id })),
          ),
  },
  keyword_view: {
    fields: [...CAMPAIGN_FIELDS, 'ad_group_criterion.keyword.text', ...named('metrics', 'clicks cost_micros')],
    rows: (account) =>
      campaignRows(account, account.keywordDays, (day, index) => ({
        ...metricsRow(day),
        name: `customers/${account.id}/keywordViews/${day.campaignId}~${index}`,
        'ad_group_criterion.keyword.text': day.keyword,
      })),
  },
  group_placement_view: placementView('group_placement_view', 'YOUTUBE_VIDEO'),
  detail_placement_view: placementView('detail_placement_view', 'YOUTUBE_CHANNEL'),
  conversion_action: {
    fields: named('conversion_action', 'id name type status owner_customer'),
    rows: (account) =>
      account.conversionActions.map(({ id, name, type }) => ({
        name: `customers/${account.id}/conversionActions/${id}`,
        'conversion_action.id': id,
        'conversion_action.name': name,
        'conversion_action.type': type,
        'conversion_action.status': 'ENABLED',
        'conversion_action.owner_customer': `customers/${account.id}`,
      })),
  },
  click_view: {
    fields: [...CAMPAIGN_FIELDS, ...named('click_view', 'gclid keyword_info.text'), 'ad_group.id', 'metrics.clicks'],
    rows: (account) =>
      campaignRows(account, account.clicks, ({ gclid, keyword, adGroupId, date }) => ({
        name: `customers/${account.id}/clickViews/${date}~${gclid}`,
        'click_view.gclid': gclid,
        'click_view.keyword_info.text': keyword,
        'ad_group.id': adGroupId,
        'metrics.clicks': '1',
      })),
  },
};
