export const activitySchema = `
create table activity_entries (
  domain_id uuid not null,
  id uuid not null,
  created_at timestamptz not null,
  actor_kind text not null,
  actor_id uuid,
  actor text,
  action text not null,
  target text,
  count integer,
  change jsonb,
  primary key (domain_id, id)
);
create index activity_entries_by_time on activity_entries (domain_id, created_at, id);
create index activity_entries_by_actor on activity_entries (actor_id);

create table activity_subjects (
  domain_id uuid not null,
  entry_id uuid not null,
  value text not null,
  network cidr,
  primary key (domain_id, entry_id, value)
);
create index activity_subjects_by_value on activity_subjects (value, domain_id);
create index activity_subjects_by_network on activity_subjects (domain_id, network) where network is not null;
`;
