const IN_FAVOUR = ['read', 'browsed', 'converted', 'customer', 'forgiven', 'allowlisted'];
const COUNTS_AGAINST = IN_FAVOUR.map((code) => `@ != "${code}"`).join(' && ');

export const clicksSchema = `
create table clicks (
  domain_id uuid not null,
  key bigint not null,
  id uuid not null,
  started_at timestamptz not null,
  fake boolean not null,
  caused_block boolean not null,
  excluded boolean not null,
  guarded boolean not null,
  confirmed boolean not null,
  visitor_denied boolean not null,
  -- A row is read from its start, so what the ledger filters on comes before the long click ids.
  platform text not null,
  visitor_country text,
  visitor_device text not null,
  campaign_id text,
  ad_network text,
  placement text,
  reason_codes text,
  visitor_isp text,
  keyword text,
  visitor_ip inet not null,
  gclid text,
  msclkid text,
  gbraid text,
  wbraid text,
  ad_group_id text
) with (fillfactor = 90);
insert into clicks (domain_id, key, id, started_at, fake, caused_block, excluded, guarded, confirmed, platform, gclid,
                    campaign_id, keyword, ad_network, placement,
                    visitor_denied, visitor_ip, visitor_country, visitor_device, visitor_isp, reason_codes)
select s.domain_id, coalesce(click_key, 0), s.id, started_at, fake, caused_block, excluded, guarded, confirmed, platform,
       gclid, campaign_id, keyword, ad_network, placement, denied, s.ip, s.country, s.device_type, v.isp,
       nullif(translate(jsonb_path_query_array(reasons::jsonb, '$[*].code ? (${COUNTS_AGAINST})')::text, '[]",', ''), '')
  from sessions s left join visitors v on v.domain_id = s.domain_id and v.id = s.visitor_id
 where platform is not null
 order by s.domain_id, started_at;
alter table clicks add primary key (domain_id, key, id);
create index clicks_by_time on clicks (domain_id, started_at, id);
create index clicks_fake on clicks (domain_id, started_at, id) where fake;

drop index sessions_by_time;
alter table sessions drop ad_click, drop click_key, drop fake, drop caused_block, drop excluded, drop guarded,
  drop confirmed, drop platform, drop gclid, drop campaign_id, drop keyword, drop ad_network, drop placement;
create index sessions_by_time on sessions (domain_id, started_at, id);
analyze clicks;
`;
