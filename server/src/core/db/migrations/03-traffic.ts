// Ids begin with their time, so most of these indexes grow at one end and stay in memory however large they get.
export const trafficSchema = `
create table visitors (
  domain_id uuid not null,
  id uuid not null,
  ip inet not null,
  device_fingerprint text collate "C" not null,
  country text,
  city text collate "C",
  isp text collate "C",
  asn bigint,
  device_type text not null,
  browser text,
  os text,
  flags jsonb not null,
  risk_score smallint not null,
  first_seen timestamptz not null,
  last_seen timestamptz not null,
  session_count integer not null default 0,
  ad_clicks integer not null default 0,
  fake_clicks integer not null default 0,
  page_views bigint not null default 0,
  duration_sec bigint,
  last_session_id uuid,
  recent_sessions json not null default '[]',
  primary key (domain_id, id)
);
create index visitors_by_address on visitors (domain_id, ip, device_fingerprint);
create index visitors_by_device on visitors (domain_id, device_fingerprint);
create index visitors_by_time on visitors (domain_id, last_seen, id, ip);
create index visitors_by_isp on visitors (domain_id, isp, last_seen, id, risk_score) where isp is not null;
create index visitors_by_city on visitors (domain_id, city, last_seen, id, risk_score) where city is not null;
create index visitors_at_risk on visitors (domain_id, last_seen, id, risk_score, ip) where risk_score >= 50;

create table visitor_places (
  domain_id uuid not null,
  kind text collate "C" not null check (kind in ('isp', 'city')),
  name text collate "C" not null,
  folded text collate "C" not null,
  primary key (domain_id, kind, name)
);

create table sessions (
  domain_id uuid not null,
  id uuid not null,
  visitor_id uuid not null,
  started_at timestamptz not null,
  last_hit_at timestamptz not null,
  ip inet not null,
  device_fingerprint text collate "C" not null,
  user_agent text,
  country text,
  device_type text not null,
  duration_sec integer,
  interactions integer,
  page_views integer not null,
  converted boolean not null,
  landing_path text not null,
  referrer text,
  utm_source text,
  utm_medium text,
  utm_campaign text,
  ad_click boolean not null,
  platform text,
  gclid text,
  fbclid text,
  click_key bigint,
  keyword text,
  campaign_id text,
  ad_network text,
  placement text,
  risk_score smallint not null,
  reasons json not null,
  base_score smallint,
  address_kind text,
  threshold smallint not null default 70,
  evidence json not null default '{}',
  fake boolean not null,
  under_block boolean not null,
  caused_block boolean not null default false,
  denied boolean not null,
  confirmed boolean not null,
  primary key (domain_id, id)
) with (fillfactor = 90);
create index sessions_by_time on sessions (domain_id, started_at, id, ad_click, fake);
create index sessions_by_visitor on sessions (domain_id, visitor_id, started_at, id);
create index sessions_by_click on sessions (domain_id, click_key) where click_key is not null;
create index sessions_fake on sessions (domain_id, started_at, id) where fake;

create table views (
  domain_id uuid not null,
  id uuid not null,
  session_id uuid not null,
  opened_at timestamptz not null,
  seconds integer,
  interactions integer,
  primary key (domain_id, id)
) with (fillfactor = 90);
`;
