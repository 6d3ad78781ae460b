export const totalsSchema = `
-- What the collector has committed and no fold has added up yet. One row holds a batch's changes to one quarter-hour.
create table total_changes (
  domain_id uuid not null,
  quarter timestamptz not null,
  id uuid not null,
  recorded_at timestamptz not null,
  size integer not null,
  added jsonb not null,
  removed jsonb not null,
  primary key (domain_id, quarter, id)
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000, vacuum_truncate = false);
alter table total_changes alter added set storage external, alter removed set storage external;

-- Whoever changes a domain's totals holds this row's lock.
create table total_states (
  domain_id uuid primary key,
  lists jsonb not null default '{}',
  swept_at timestamptz,
  swept_size integer not null default 0,
  kept_since timestamptz,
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

-- A value has a row of its own in the totals of the days after named_after, or of all days when that is null.
create table list_values (
  domain_id uuid not null,
  slot integer not null,
  named_after date,
  dimension text collate "C" not null,
  value text collate "C" not null,
  primary key (domain_id, dimension, value) include (slot, named_after)
);
-- Its condition always holds. It keeps a planner without statistics from looking a value up by this index.
create index list_values_by_slot on list_values (domain_id, dimension, slot) where slot >= 0;

create table free_slots (
  domain_id uuid not null,
  dimension text collate "C" not null,
  slot integer not null,
  primary key (domain_id, dimension, slot)
);

-- For each slot of the chunk, its visits, ad clicks and fake clicks through that day, as big-endian 32-bit integers.
create table running_totals (
  domain_id uuid not null,
  chunk integer not null,
  day date not null,
  dimension text collate "C" not null,
  sums bytea not null,
  primary key (domain_id, dimension, chunk, day)
) with (fillfactor = 50, toast_tuple_target = 8160);

create table block_totals (
  domain_id uuid not null,
  quarter timestamptz not null,
  blocks integer not null,
  primary key (domain_id, quarter)
) with (fillfactor = 85);
`;
