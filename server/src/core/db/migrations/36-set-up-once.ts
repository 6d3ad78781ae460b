export const setUpOnceSchema = `
create table grants (
  id uuid primary key,
  user_id uuid references users on delete set null,
  platform text not null,
  provider_user_id text,
  token_sealed text not null,
  token_expires_at timestamptz,
  declined_permissions text[] not null,
  granted_at timestamptz not null
);
create index grants_by_user on grants (user_id);

-- Nobody can tell here which of a login's tokens still work, so each is kept until that login's next consent.
insert into grants
select connections.id, user_id, platform, nullif(provider_user_id, 'unknown'), token_sealed, token_expires_at,
       declined_permissions, coalesce(granted_at, connected_at)
  from connections left join domains on domains.id = domain_id;

alter table connections add column grant_id uuid;
update connections set grant_id = id;
alter table connections add foreign key (grant_id) references grants;
alter table connections
  drop column provider_user_id,
  drop column token_sealed,
  drop column token_expires_at,
  drop column declined_permissions,
  drop column granted_at;
create index connections_by_grant on connections (grant_id);

alter table consents add column user_id uuid;
update consents set user_id = domains.user_id from domains where domains.id = domain_id;
alter table consents alter user_id set not null;
alter table consents add foreign key (user_id) references users on delete cascade;

create table domain_defaults (
  user_id uuid primary key references users on delete cascade,
  settings jsonb not null,
  entries jsonb not null
);
`;
