/** SQL for `value in (query)` that PostgreSQL always hashes. With a plain IN, a wrong estimate has it scan for each row. */
export const isAmong = (value: string, query: string): string =>
  `(${value} in (select unnest(array(${query})))) is true`;
