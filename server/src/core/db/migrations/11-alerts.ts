export const alertsSchema = `
create table alert_episodes (
  kind text not null,
  domain_id uuid not null references domains on delete cascade,
  holds boolean not null,
  last_held_at timestamptz not null,
  primary key (kind, domain_id)
);
create index alert_episodes_by_domain on alert_episodes (domain_id);

create table digests (
  user_id uuid not null references users on delete cascade,
  week date not null,
  token_hash text unique,
  sent boolean not null default false,
  primary key (user_id, week)
);
`;
