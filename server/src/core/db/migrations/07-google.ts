export const googleSchema = `
create table google_lists (
  customer_id text primary key,
  foreign_entries integer not null default 0,
  read_at timestamptz,
  full_with integer,
  full_at timestamptz
);

create table google_links (
  connection_id uuid not null references connections on delete cascade,
  customer_id text not null references google_lists,
  manager_id text,
  audit_due boolean not null,
  list_failures integer not null,
  report_failures integer not null,
  next_report_at timestamptz not null,
  long_report_day date,
  primary key (connection_id, customer_id)
);
create index google_links_by_customer on google_links (customer_id);

create table google_entries (
  customer_id text not null references google_lists on delete cascade,
  value text collate "C" not null,
  resource_name text,
  listed boolean not null,
  sent_at timestamptz,
  primary key (customer_id, value)
);

create table google_operations (
  quarter timestamptz not null,
  domain_id uuid references domains on delete set null,
  for_reports boolean not null,
  operations bigint not null,
  unique (quarter, domain_id, for_reports)
);

create table google_pauses (
  scope text primary key,
  ends_at timestamptz not null
);

create index blocks_by_sync_state on blocks (domain_id, sync_state, sync_reason);
`;
