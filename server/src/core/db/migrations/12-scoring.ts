export const scoringSchema = `
-- Recent clicks by device, address and so on, under a hash. No other index, so that updates stay inside their page.
create table trails (
  domain_id uuid not null,
  key bigint not null,
  touched_at timestamptz not null,
  state json not null,
  primary key (domain_id, key)
) with (fillfactor = 80);

-- A stretch of time for which an offender was blocked, or would have been but for the holdout.
create table block_spells (
  domain_id uuid not null,
  territory cidr not null,
  started_at timestamptz not null,
  ends_at timestamptz not null,
  held_out boolean not null,
  repeats integer not null,
  repeat_days real not null,
  returns integer not null,
  offences json not null,
  -- Days since 1970, which add up several times as fast as intervals.
  start_day float8 generated always as (date_part('epoch', started_at - timestamptz 'epoch') / 86400) stored,
  end_day float8 generated always as (date_part('epoch', ends_at - timestamptz 'epoch') / 86400) stored,
  primary key (domain_id, territory, started_at)
) with (fillfactor = 90);
create index block_spells_held_out on block_spells (domain_id) where held_out;
create index block_spells_served on block_spells (domain_id, territory)
  include (start_day, end_day, repeats, repeat_days) where not held_out and end_day > start_day;
`;
