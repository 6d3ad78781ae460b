export const serverLogsSchema = `
alter table domains
  add column proxies text[] not null default '{}',
  add column last_log_at timestamptz,
  add column server_key_hash text unique,
  add column server_key_created_at timestamptz;
`;
