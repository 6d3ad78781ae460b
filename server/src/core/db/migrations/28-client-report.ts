export const clientReportSchema = `
alter table connections add figures_since date;
-- The first fetch covered 62 of the account's days, of which the first may be a day later than in UTC.
update connections set figures_since = (connected_at at time zone 'UTC')::date - 60 where last_sync_at is not null;

create table report_brands (
  user_id uuid primary key references users on delete cascade,
  name text not null default '',
  logo text
);

create table report_recipients (
  id uuid primary key,
  domain_id uuid not null references domains on delete cascade,
  email text not null,
  locale text not null,
  unsubscribed boolean not null,
  removed boolean not null,
  created_at timestamptz not null,
  unique (domain_id, email)
);

create table report_mailings (
  recipient_id uuid not null references report_recipients on delete cascade,
  last_day date not null,
  token_hash text unique,
  sent boolean not null default false,
  primary key (recipient_id, last_day)
);
`;
