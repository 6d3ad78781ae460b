export const networkSchema = `
create table network_lists (
  name text primary key,
  -- One range a line, each perhaps followed by a space and a tag.
  ranges text not null,
  digest text not null,
  entries integer not null,
  ipv4_addresses bigint not null,
  updated_at timestamptz not null
);
`;
