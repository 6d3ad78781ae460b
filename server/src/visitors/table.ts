import { memoize, snakeCase } from 'lodash-es';

/** SQL for a table of traffic, whose rows are read and written many at a time. */
export interface Table {
  name: string;
  /** Every column under its field's name: `select ${table.columns} from ${table.name}`. */
  columns: string;
  toJson(rows: object[]): string;
  /** Inserts the rows that are bound, as JSON, to that parameter. */
  insert(parameter: string): string;
  /** The same, for rows that are stored already. */
  overwrite(parameter: string): string;
}

export function defineTable<Row>(name: string, types: Record<keyof Row & string, string>): Table {
  const fields = Object.entries<string>(types).map(([field, type]) => ({ field, type, column: snakeCase(field) }));
  const times = fields.filter(({ type }) => type === 'timestamptz');
  const names = fields.map(({ column }) => column).join();
  const record = fields.map(({ field, type }) => `"${field}" ${type}`).join();
  const changes = fields
    .filter(({ field }) => field !== 'domainId' && field !== 'id')
    .map(({ column }) => `${column} = excluded.${column}`)
    .join();
  const insert = (parameter: string): string =>
    `insert into ${name} (${names}) select * from json_to_recordset($${parameter}::json) as given(${record})`;
  return {
    name,
    columns: fields.map(({ field, column }) => `${name}.${column} as "${field}"`).join(),
    toJson(rows) {
      // Spelling out a time costs more than the rest of a row, and a batch's rows share many.
      const spell = memoize((time: number) => new Date(time).toISOString());
      return JSON.stringify(
        rows.map((row) => {
          const plain: Record<string, unknown> = { ...row };
          for (const { field } of times) if (plain[field] instanceof Date) plain[field] = spell(plain[field].getTime());
          return plain;
        }),
      );
    },
    insert,
    overwrite: (parameter) => `${insert(parameter)} on conflict (domain_id, id) do update set ${changes}`,
  };
}
