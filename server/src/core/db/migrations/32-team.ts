export const teamSchema = `
alter table users add came_by_invitation boolean not null default false;

create table members (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  email text not null,
  user_id uuid references users on delete cascade,
  role text not null check (role in ('viewer', 'manager')),
  domain_ids uuid[],
  token_hash text unique,
  expires_at timestamptz not null,
  created_at timestamptz not null
);
create index members_by_owner on members (owner_id, created_at, id);
create index members_by_user on members (user_id);
create index members_invited on members (email) where user_id is null;

create table api_keys (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  name text not null,
  role text not null check (role in ('viewer', 'manager')),
  domain_ids uuid[],
  token_hash text not null unique,
  token_end text not null,
  last_used_at timestamptz,
  created_at timestamptz not null
);
create index api_keys_by_owner on api_keys (owner_id, created_at, id);
`;
