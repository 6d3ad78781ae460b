export const webhooksAndAlertMailSchema = `
alter table domains add has_webhooks boolean not null default false;

create table webhook_endpoints (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  url_sealed text not null,
  host text not null,
  secret_sealed text not null,
  events text[] not null,
  domain_ids uuid[],
  enabled boolean not null,
  disabled_reason text,
  failing_since timestamptz,
  created_at timestamptz not null
);
create index on webhook_endpoints (user_id);

create table webhook_deliveries (
  id uuid primary key,
  endpoint_id uuid not null references webhook_endpoints on delete cascade,
  domain_id uuid references domains on delete cascade,
  type text not null,
  items jsonb not null,
  count integer not null,
  gathering boolean not null,
  state text not null,
  attempts integer not null,
  status smallint,
  failure text,
  answer text,
  last_attempt_at timestamptz,
  next_attempt_at timestamptz,
  created_at timestamptz not null
);
create index on webhook_deliveries (endpoint_id, created_at, id);
create index on webhook_deliveries (endpoint_id, next_attempt_at, id) where next_attempt_at is not null;
create index on webhook_deliveries (endpoint_id, domain_id, type, id) where gathering;
create index on webhook_deliveries (domain_id);

alter table alert_episodes add told boolean not null default true;

create table mail_choices (
  user_id uuid not null references users on delete cascade,
  topic text not null,
  enabled boolean not null,
  primary key (user_id, topic)
);

create table mailed_alerts (
  user_id uuid not null references users on delete cascade,
  domain_id uuid not null,
  kind text not null,
  subject text not null,
  notification_id uuid not null references notifications on delete cascade,
  waiting integer not null,
  mailed_at timestamptz,
  primary key (user_id, domain_id, kind, subject)
);
create index on mailed_alerts (notification_id);

create table alert_mails (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  topics text[] not null,
  token_hash text unique,
  sent boolean not null,
  created_at timestamptz not null
);
create index on alert_mails (user_id, created_at);

-- Trouble that began earlier is mailed too. Whatever has been mended since is dropped before sending.
insert into mailed_alerts (user_id, domain_id, kind, subject, notification_id, waiting)
select distinct on (1, 2, 3, 4) user_id, domain_id, kind, coalesce(details ->> 'platform', ''), id, 1
  from notifications
 where kind in ('connectionExpired', 'accountProblem', 'trackerQuiet', 'listFull', 'syncFailed', 'quotaSpent', 'leadsStopped')
 order by 1, 2, 3, 4, created_at desc;
`;
