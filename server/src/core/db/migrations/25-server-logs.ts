export const serverLogsSchema = `
alter table domains
  add column proxies text[] not null default '{}',
  add column last_log_at timestamptz,
  add column server_key_hash text unique,
  add column server_key_created_at timestamptz;

create table tracker_reports (
  domain_id uuid primary key,
  last_at timestamptz not null
);
insert into tracker_reports select domain_id, max(last_seen) from visitors group by domain_id;

alter table blocks add used_once boolean not null default false;
`;
