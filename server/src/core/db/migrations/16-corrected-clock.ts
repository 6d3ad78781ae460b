export const correctedClockSchema = `
create table job_schedules (
  name text primary key,
  due_at timestamptz not null
);
alter table worker_heartbeats add clock_at timestamptz;
`;
