export const placementsSchema = `
alter table domains add auto_exclude_placements boolean not null default false;
alter table daily_totals add readers integer not null default 0, add non_readers integer not null default 0,
  add unattended integer not null default 0, add conversions integer not null default 0;

alter table google_entries add list text not null default 'addresses';
alter table google_entries drop constraint google_entries_pkey, add primary key (customer_id, list, value);

create table placement_days (
  domain_id uuid not null,
  value text not null,
  day date not null,
  campaign_id text not null,
  name text,
  clicks bigint not null,
  cost_micros bigint not null,
  primary key (domain_id, value, day, campaign_id)
);
create index placement_days_by_day on placement_days (domain_id, day);

create table suspect_placements (
  domain_id uuid not null,
  value text not null,
  clicks integer not null,
  readers integer not null,
  readers_elsewhere smallint not null,
  reported_clicks integer not null,
  confirmed boolean not null,
  spared boolean not null,
  cleared_at timestamptz,
  primary key (domain_id, value)
);

create table placement_exclusions (
  domain_id uuid not null,
  value text not null,
  source text not null,
  sync_state text not null,
  sync_reason text,
  sync_attempts smallint not null,
  next_attempt_at timestamptz,
  platform_ref text,
  created_at timestamptz not null,
  primary key (domain_id, value)
);

-- Domains that have had placements are counted again, from the first day whose sessions are kept.
update total_states set rebuild = '{"day": "2000-01-01"}'
 where domain_id in (select domain_id from list_values where dimension = 'placement' and value ~ '[.:]');
select graphile_worker.add_job('rebuildTotals', json_build_object('domainId', id)) from domains;
`;
