import { snakeCase } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { DomainNumbers } from './domain-numbers';
import { send, type Bind } from './sql';
import { tupleFormat, type ColumnTypes } from './tuples';

/** Rows for one table, which `writeRows` stores. */
export interface Write {
  statement(parameter: string): string;
  /** Each begins with its domain's id. */
  tuples: unknown[][];
}

/** SQL for a table whose rows are read and written many at a time. */
export interface Table<Row> {
  name: string;
  /** Every column under its field's name: `select ${table.columns} from ${table.name}`. */
  columns: string;
  /** Of rows that are known to be new, which is the cheapest. */
  insert(rows: Row[]): Write;
  insertMissing(rows: Row[]): Write;
  overwrite(rows: Row[]): Write;
}

/** `key` is the column that follows `domain_id` in the primary key. */
export function defineTable<Row extends { domainId: string }>(
  name: string,
  own: ColumnTypes<Omit<Row, 'domainId'>>,
  key = 'id',
): Table<Row> {
  const types = { domainId: 'domain', ...own } as ColumnTypes<Row>;
  const { columns, pack, unpack } = tupleFormat(types);
  const changes = columns
    .filter((column) => column !== 'domain_id' && column !== key)
    .map((column) => `${column} = excluded.${column}`);
  const insertInto = `insert into ${name} (${columns.join()})`;
  const writing = (onConflict: string) => {
    const statement = (parameter: string): string => `${insertInto} ${unpack(`$${parameter}::jsonb`)} ${onConflict}`;
    return (rows: Row[]): Write => ({ statement, tuples: rows.map(pack) });
  };
  return {
    name,
    columns: Object.keys(types)
      .map((field) => `${name}.${snakeCase(field)} as "${field}"`)
      .join(),
    insert: writing(''),
    insertMissing: writing('on conflict do nothing'),
    overwrite: writing(`on conflict (domain_id, ${key}) do update set ${changes.join()}`),
  };
}

/** Stores rows of any number of tables in one statement. */
export async function writeRows(db: Sequelize, writes: Write[], transaction: Transaction): Promise<void> {
  const domains = new DomainNumbers();
  const bind: Bind = {};
  const statements = writes
    .filter(({ tuples }) => tuples.length > 0)
    .map(({ statement, tuples }, index) => {
      for (const tuple of tuples) tuple[0] = domains.numberOf(tuple[0] as string);
      bind[`rows${index}`] = JSON.stringify(tuples);
      return `write${index} as (${statement(`rows${index}`)})`;
    });
  bind.domainIds = domains.ids;
  if (statements.length > 0) await send(db, `with ${statements.join()} select`, bind, transaction);
}
