export const googleListSchema = `
alter table blocks add column import_id uuid, add column auto_expires_at timestamptz;
alter table connections add column granted_at timestamptz;
alter table google_links add column list_full boolean not null default false;
alter table google_lists add column foreign_list jsonb not null default '[]';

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
