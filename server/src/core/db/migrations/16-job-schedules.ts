export const jobSchedulesSchema = `
create table job_schedules (
  name text primary key,
  due_at timestamptz not null
);
`;
