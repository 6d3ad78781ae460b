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
  platform text not null,
  gclid text,
  gbraid text,
  wbraid text,
  msclkid text,
  campaign_id text,
  ad_group_id text,
  keyword text,
  ad_network text,
  placement text
) with (fillfactor = 90);
insert into clicks (domain_id, key, id, started_at, fake, caused_block, excluded, guarded, confirmed, platform, gclid,
                    campaign_id, keyword, ad_network, placement)
select domain_id, coalesce(click_key, 0), id, started_at, fake, caused_block, excluded, guarded, confirmed, platform, gclid,
       campaign_id, keyword, ad_network, placement
  from sessions where platform is not null;
alter table clicks add primary key (domain_id, key, id);
create index clicks_by_time on clicks (domain_id, started_at, id);
create index clicks_fake on clicks (domain_id, started_at, id) where fake;

create table conversions (
  domain_id uuid not null,
  session_id uuid not null,
  id uuid not null,
  converted_at timestamptz not null,
  primary key (domain_id, session_id, id)
);
insert into conversions select domain_id, id, id, last_hit_at from sessions where converted;

drop index sessions_by_time;
alter table sessions drop ad_click, drop click_key, drop fake, drop caused_block, drop excluded, drop guarded,
  drop confirmed, drop platform, drop gclid, drop campaign_id, drop keyword, drop ad_network, drop placement;
create index sessions_by_time on sessions (domain_id, started_at, id);
analyze clicks;
`;
