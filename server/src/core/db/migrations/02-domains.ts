export const domainsSchema = `
create table domains (
  id uuid primary key,
  user_id uuid not null references users,
  hostname text not null,
  display_name text not null,
  site_key text not null unique,
  salt text not null,
  verified boolean not null,
  auto_block boolean not null,
  fraud_threshold smallint not null check (fraud_threshold between 50 and 95),
  block_days smallint not null,
  rules jsonb not null,
  holdout boolean not null,
  time_zone text not null,
  report_time_zone text not null,
  proxy_misconfigured boolean not null,
  created_at timestamptz not null,
  deleting_since timestamptz
);
create index domains_by_user on domains (user_id, created_at, id);
create unique index domains_by_hostname on domains (user_id, hostname) where deleting_since is null;

create table idempotency_keys (
  key text not null,
  user_id uuid not null references users on delete cascade,
  domain_id uuid not null references domains on delete cascade,
  answer jsonb,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index idempotency_keys_by_domain on idempotency_keys (domain_id);

create table worker_heartbeats (
  pool_id text primary key,
  seen_at timestamptz not null
);
`;
