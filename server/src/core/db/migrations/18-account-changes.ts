export const accountChangesSchema = `
alter table push_tickets alter notification_id drop not null;
alter table idempotency_keys alter domain_id drop not null;
alter table mail_challenges alter locale drop not null;

create table push_refusals (
  token_hash text primary key references sign_ins on delete cascade,
  code text not null,
  message text not null
);

update notifications spike
   set details = details || jsonb_build_object('day', (spike.created_at at time zone coalesce(zone.name, 'UTC'))::date)
  from domains left join pg_timezone_names zone on zone.name = report_time_zone
 where domains.id = spike.domain_id and kind = 'fraudSpike';
`;
