export const conversionsSchema = `
alter table domains add share_verdict boolean not null default false;

create table conversions (
  domain_id uuid not null,
  session_id uuid,
  id uuid not null,
  converted_at timestamptz not null,
  source text not null default 'tracker',
  order_id text,
  value_micros bigint,
  currency text,
  answers json not null default '[]',
  name_key text,
  email_key text,
  phone_key text,
  answer_reasons json not null default '[]',
  fraud_score smallint not null default 0,
  reasons json not null default '[]',
  label text not null default 'unreviewed',
  retraction text,
  retract_at timestamptz,
  primary key (domain_id, id)
);
insert into conversions (domain_id, session_id, id, converted_at, fraud_score, reasons)
select domain_id, id, id, last_hit_at, risk_score, reasons from sessions where converted;

create index conversions_by_time on conversions (domain_id, converted_at, id);
create index conversions_labelled on conversions (domain_id, label, converted_at, id) where label <> 'unreviewed';
create index conversions_by_session on conversions (domain_id, session_id);
create index conversions_by_email on conversions (domain_id, email_key, converted_at) where email_key is not null;
create index conversions_by_phone on conversions (domain_id, phone_key, converted_at) where phone_key is not null;
create index conversions_to_retract on conversions (domain_id, retract_at) where retract_at is not null;

create table google_retraction_settings (
  connection_id uuid not null,
  customer_id text not null,
  enabled boolean not null,
  action_id text not null,
  action_name text not null,
  owner_id text not null,
  primary key (connection_id, customer_id),
  foreign key (connection_id, customer_id) references google_links (connection_id, customer_id) on delete cascade
);
`;
