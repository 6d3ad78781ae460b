export const heartbeatClockSchema = `
alter table worker_heartbeats add clock_at timestamptz;
`;
