export const blocksSchema = `
create table blocks (
  domain_id uuid not null,
  id uuid not null,
  kind text not null check (kind in ('ip', 'range', 'device')),
  value text collate "C" not null,
  network cidr check ((network is null) = (kind = 'device')),
  source text not null check (source in ('auto', 'manual')),
  sync_state text not null check (sync_state in ('pending', 'synced', 'failed', 'removing')),
  sync_reason text,
  sync_attempts smallint not null default 0,
  next_attempt_at timestamptz,
  platform_ref text,
  reason text,
  visitor_id uuid,
  confirmed boolean not null default false,
  last_offence_at timestamptz,
  expires_at timestamptz,
  created_at timestamptz not null,
  primary key (domain_id, id),
  unique (domain_id, value)
);
create index blocks_by_id on blocks (id);
create index blocks_by_age on blocks (domain_id, created_at, id);
create index blocks_by_hand on blocks (domain_id, created_at, id) where source = 'manual';
create index blocks_of_ranges on blocks (domain_id, network) where kind = 'range';
create index blocks_failed on blocks (domain_id) where sync_state = 'failed';
create index blocks_unsettled on blocks (domain_id)
  where sync_state = 'removing' or (sync_state = 'pending' and sync_reason is null);
create index blocks_by_expiry on blocks (expires_at) where expires_at is not null and sync_state <> 'removing';

create table allowlist_entries (
  domain_id uuid not null,
  id uuid not null,
  kind text not null check (kind in ('ip', 'range', 'device')),
  value text collate "C" not null,
  network cidr check ((network is null) = (kind = 'device')),
  note text,
  created_at timestamptz not null,
  primary key (domain_id, id),
  unique (domain_id, value)
);
create index allowlist_entries_by_id on allowlist_entries (id);
`;
