export const connectionsSchema = `
create table connections (
  id uuid primary key,
  domain_id uuid not null references domains on delete cascade,
  platform text not null check (platform in ('google', 'meta')),
  status text not null check (status in ('connected', 'expired', 'revoked', 'error')),
  fault text,
  provider_user_id text not null,
  token_sealed text not null,
  token_expires_at timestamptz,
  declined_permissions text[] not null default '{}',
  external_account_id text,
  account_name text,
  currency text,
  time_zone text,
  manager_id text,
  warnings text[] not null default '{}',
  all_campaigns boolean not null default true,
  connected_at timestamptz not null,
  last_sync_at timestamptz,
  disconnecting_since timestamptz,
  unique (domain_id, platform)
);

create table consents (
  id uuid primary key,
  domain_id uuid not null references domains on delete cascade,
  platform text not null,
  return_url text not null,
  state_hash text unique,
  claim_hash text unique,
  provider_user_id text,
  grant_sealed text,
  expires_at timestamptz not null
);
create index consents_by_domain on consents (domain_id);

create table campaigns (
  domain_id uuid not null,
  platform text not null,
  external_id text not null,
  id uuid not null,
  connection_id uuid not null,
  name text not null,
  status text not null,
  chosen boolean not null default true,
  primary key (domain_id, platform, external_id)
);

create table metric_days (
  domain_id uuid not null,
  platform text not null,
  day date not null,
  campaign_id text not null,
  clicks bigint not null,
  impressions bigint not null,
  conversions numeric not null,
  cost_micros bigint not null,
  invalid_clicks bigint,
  primary key (domain_id, platform, day, campaign_id)
);

create table keyword_days (
  domain_id uuid not null,
  keyword text not null,
  day date not null,
  campaign_id text not null,
  clicks bigint not null,
  cost_micros bigint not null,
  primary key (domain_id, keyword, day, campaign_id) include (cost_micros)
);
create index keyword_days_by_day on keyword_days (domain_id, day);
`;
