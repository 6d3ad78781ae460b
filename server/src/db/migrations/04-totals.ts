export const totalsSchema = `
-- What the collector has committed and no fold has added up yet. One row holds a batch's changes to one quarter-hour.
create table total_changes (
  domain_id uuid not null,
  quarter timestamptz not null,
  id uuid not null,
  recorded_at timestamptz not null,
  size integer not null,
  entries jsonb not null,
  primary key (domain_id, quarter, id)
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000, vacuum_truncate = false);
alter table total_changes alter entries set storage external;

-- Whoever changes a domain's totals holds this row's lock.
create table total_states (
  domain_id uuid primary key,
  lists jsonb not null default '{}',
  swept_at timestamptz,
  rebuild jsonb
) with (fillfactor = 50);

create table daily_totals (
  domain_id uuid not null,
  day date not null,
  visits integer not null,
  ad_clicks integer not null,
  fake_clicks integer not null,
  blocked_clicks integer not null,
  denied_clicks integer not null,
  blocked_visitors integer not null,
  dimension text collate "C" not null,
  value text collate "C" not null,
  primary key (domain_id, dimension, day, value)
) with (fillfactor = 85);

-- Each array is a running sum: element 1 counts through last_day, element 2 through the day before, and so on.
create table running_totals (
  domain_id uuid not null,
  last_day date not null,
  named_after date not null,
  ever_fake boolean not null,
  dimension text collate "C" not null,
  value text collate "C" not null,
  visits integer[] not null,
  ad_clicks integer[] not null,
  fake_clicks integer[] not null,
  primary key (domain_id, dimension, value)
) with (fillfactor = 85);
create index running_totals_with_fraud on running_totals (domain_id, dimension) where ever_fake;

create table block_totals (
  domain_id uuid not null,
  quarter timestamptz not null,
  blocks integer not null,
  primary key (domain_id, quarter)
) with (fillfactor = 85);
`;
