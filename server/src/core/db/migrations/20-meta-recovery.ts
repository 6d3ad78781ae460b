export const metaRecoverySchema = `
alter table meta_setups
  add column former_audience_ids text[] not null default '{}',
  add column failed_syncs integer not null default 0,
  add column left_behind_accepted boolean not null default false;
alter table meta_pages add column paused_until timestamptz;
alter table lead_forms add column quiet_since timestamptz;

create table erased_leads (
  external_id text not null,
  domain_id uuid not null references domains on delete cascade,
  erased_at timestamptz not null,
  primary key (external_id, domain_id)
);
`;
