export const notificationsSchema = `
create table notifications (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  domain_id uuid not null references domains on delete cascade,
  kind text not null,
  target_id text not null,
  count integer not null,
  details jsonb not null,
  read boolean not null,
  created_at timestamptz not null
);
create index notifications_by_user on notifications (user_id, created_at desc, id desc);
create index notifications_unread on notifications (user_id) where not read;
create index notifications_by_kind on notifications (domain_id, kind, created_at desc);

create table push_tickets (
  id text primary key,
  notification_id uuid not null references notifications on delete cascade,
  token_hash text not null references sign_ins on delete cascade,
  push_token text not null,
  sent_at timestamptz not null
);
create index push_tickets_by_sign_in on push_tickets (token_hash);
create index push_tickets_by_notification on push_tickets (notification_id);
`;
