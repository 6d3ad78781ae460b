/** The filters that are one column of `clicks`. */
export const COLUMNS = {
  platform: 'platform',
  campaignId: 'campaign_id',
  keyword: 'keyword',
  network: 'ad_network',
  placement: 'placement',
  country: 'visitor_country',
  deviceType: 'visitor_device',
  isp: 'visitor_isp',
};
