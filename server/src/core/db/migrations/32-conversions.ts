export const conversionsSchema = `
alter table domains add share_verdict boolean not null default false;

alter table conversions drop constraint conversions_pkey;
alter table conversions add constraint conversions_pkey primary key (domain_id, id);
alter table conversions
  alter session_id drop not null,
  add source text not null default 'tracker',
  add order_id text,
  add value_micros bigint,
  add currency text,
  add answers json not null default '[]',
  add name_key text,
  add email_key text,
  add phone_key text,
  add answer_reasons json not null default '[]',
  add fraud_score smallint not null default 0,
  add reasons json not null default '[]',
  add label text not null default 'unreviewed',
  add retraction text,
  add retract_at timestamptz;
update conversions set fraud_score = risk_score, reasons = sessions.reasons
  from sessions where sessions.domain_id = conversions.domain_id and sessions.id = session_id and converted;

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
