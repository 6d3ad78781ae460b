export const googleListSchema = `
alter table blocks add column import_id uuid, add column auto_expires_at timestamptz;
alter table connections add column granted_at timestamptz;
alter table google_links add column list_full boolean not null default false;
alter table google_lists add column foreign_list jsonb not null default '[]';

-- Earlier imports are known by their times: over 100 blocks in a burst, some of them in the same millisecond.
update blocks set import_id = imports.id from (
  select domain_id, min(id::text)::uuid as id, min(created_at) as began, max(created_at) as ended from (
    select *, count(*) filter (where pause > '100 ms') over (partition by domain_id order by created_at) as burst from (
      select domain_id, id, created_at, created_at - lag(created_at) over (partition by domain_id order by created_at) as pause
        from blocks where source = 'manual') paused) numbered
   group by domain_id, burst having count(*) > greatest(100, count(distinct created_at))) imports
 where blocks.domain_id = imports.domain_id and source = 'manual' and created_at between began and ended;

create table left_behind_mails (
  id uuid primary key,
  email text not null,
  locale text not null,
  hostname text not null,
  platform text not null,
  external_account_id text not null,
  entries text[] not null,
  created_at timestamptz not null
);
`;
