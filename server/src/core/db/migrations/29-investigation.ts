export const investigationSchema = `
-- Most visitors click once or never. The index by time finds those, so the collector writes no further index for them.
drop index visitors_by_time;
create index visitors_by_time on visitors (domain_id, last_seen, id, ad_clicks, ip);
create index visitors_by_ad_clicks on visitors (domain_id, ad_clicks, last_seen, id, risk_score)
  include (ip, device_fingerprint, isp, city) where ad_clicks > 1;

alter table blocks add column note text;
create index blocks_with_notes on blocks (domain_id) where note is not null;
`;
