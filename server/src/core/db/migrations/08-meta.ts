export const metaSchema = `
create table meta_setups (
  connection_id uuid primary key references connections on delete cascade,
  domain_id uuid not null unique,
  pages_chosen boolean not null,
  account_id text,
  pixel_id text,
  pixel_name text,
  protecting boolean not null,
  protection_state text not null,
  protection_message text,
  events_message text,
  audience_id text,
  history_read_at timestamptz,
  unread_days jsonb,
  paused_until timestamptz,
  warned_of_expiry timestamptz
);

create table meta_calls (
  connection_id uuid not null references meta_setups on delete cascade,
  account_id text not null,
  points smallint not null,
  counts_until timestamptz not null
);
create index meta_calls_by_account on meta_calls (account_id);

create table meta_ad_sets (
  connection_id uuid not null references meta_setups on delete cascade,
  id text not null,
  name text not null,
  state text not null,
  message text,
  primary key (connection_id, id)
);

create table meta_pages (
  connection_id uuid not null references meta_setups on delete cascade,
  id text not null,
  name text not null,
  token_sealed text not null,
  state text not null,
  message text,
  imported boolean not null,
  subscribed_at timestamptz,
  primary key (connection_id, id)
);
create index meta_pages_by_id on meta_pages (id);

create table lead_forms (
  connection_id uuid not null,
  page_id text not null,
  id text not null,
  name text not null,
  active boolean not null,
  locale text,
  questions jsonb not null,
  read_until timestamptz,
  primary key (connection_id, page_id, id),
  foreign key (connection_id, page_id) references meta_pages on delete cascade
);

create table lead_deliveries (
  connection_id uuid not null,
  page_id text not null,
  external_id text not null,
  form_id text,
  attempts smallint not null default 0,
  announced_at timestamptz not null,
  due_at timestamptz not null,
  primary key (connection_id, page_id, external_id),
  foreign key (connection_id, page_id) references meta_pages on delete cascade
);

create table meta_exclusions (
  connection_id uuid not null references meta_setups on delete cascade,
  visitor_id uuid not null,
  session_id uuid not null,
  fbp text,
  fbc text,
  noted_at timestamptz not null,
  waiting boolean not null,
  sent_at timestamptz,
  primary key (connection_id, visitor_id)
);
create index meta_exclusions_waiting on meta_exclusions (connection_id, noted_at) where waiting;

create table leads (
  id uuid primary key,
  domain_id uuid not null references domains on delete cascade,
  connection_id uuid not null,
  external_id text not null,
  form_id text,
  form_name text not null,
  campaign_id text,
  source text,
  organic boolean not null,
  answers jsonb not null,
  name_key text,
  email_key text,
  phone_key text,
  fraud_score smallint not null,
  reasons jsonb not null,
  label text not null check (label in ('unreviewed', 'real', 'fake')),
  notified boolean not null,
  received_at timestamptz not null,
  unique (domain_id, external_id)
);
create index leads_by_age on leads (domain_id, received_at, id);
create index leads_by_label on leads (domain_id, label, received_at, id);
create index leads_by_form on leads (domain_id, form_id, received_at, id) include (label, fraud_score);
create index leads_by_email on leads (domain_id, email_key, received_at);
create index leads_by_phone on leads (domain_id, phone_key, received_at);
create index labelled_leads_by_email on leads (domain_id, email_key, received_at) where label <> 'unreviewed';
create index labelled_leads_by_phone on leads (domain_id, phone_key, received_at) where label <> 'unreviewed';
create index leads_by_expiry on leads (received_at);
`;
