export const sourcesSchema = `
create table tracker_reports (
  domain_id uuid primary key,
  last_at timestamptz not null
);
insert into tracker_reports select domain_id, max(last_seen) from visitors group by domain_id;

alter table blocks add used_once boolean not null default false;
`;
