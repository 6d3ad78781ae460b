export const networkSchema = `
create table network_files (
  name text primary key,
  digest text not null,
  size integer not null,
  entries integer not null,
  ipv4_addresses bigint not null,
  updated_at timestamptz not null
);

-- The location files are too large for one statement.
create table network_file_pieces (
  name text not null references network_files on delete cascade,
  start integer not null,
  bytes bytea not null,
  primary key (name, start)
);
`;
