import type { PackedField } from '../../protection/rollups/click-packs';

/** The column of `clicks` that each filter looks at. */
export const COLUMNS = {
  platform: 'platform',
  campaignId: 'campaign_id',
  keyword: 'keyword',
  network: 'ad_network',
  placement: 'placement',
  country: 'visitor_country',
  deviceType: 'visitor_device',
  isp: 'visitor_isp',
  ip: 'visitor_ip',
  reason: 'reason_codes',
} satisfies Record<PackedField, string>;
