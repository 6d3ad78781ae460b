export const otherHostnamesSchema = `
alter table domains add other_hostnames text[] not null default '{}', add needs_consent boolean;

create table refused_origins (
  domain_id uuid primary key,
  hosts jsonb not null,
  dismissed text[] not null
);
`;
