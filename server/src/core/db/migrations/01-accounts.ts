export const accountsSchema = `
create table users (
  id uuid primary key,
  email text not null,
  password_hash text,
  plan text not null check (plan in ('free', 'pro', 'enterprise')),
  locale text not null,
  push_enabled boolean not null,
  weekly_digest boolean not null,
  created_at timestamptz not null,
  deleting_since timestamptz
);
create unique index users_by_email on users (email) where deleting_since is null;

create table sign_ins (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  push_token text unique,
  expires_at timestamptz not null
);
create index sign_ins_by_user on sign_ins (user_id);

create table mail_challenges (
  id uuid primary key,
  email text not null,
  purpose text not null,
  locale text not null,
  password_hash text,
  token_hash text unique,
  code_hash text,
  tries integer not null,
  expires_at timestamptz not null
);
create index mail_challenges_by_email on mail_challenges (email);

-- The columns are those that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`;
