import { snakeCase } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { rowPacker, type ColumnTypes } from './binary-rows';
import { send, type Bind } from './sql';

/** Rows for one table, which `writeRows` stores. Null when there are none. */
export type Write = { statement(parameter: string): string; rows: Buffer } | null;

/** SQL for a table whose rows are read and written many at a time. */
export interface Table<Row> {
  name: string;
  types: ColumnTypes<Row>;
  /** Every column under its field's name: `select ${table.columns} from ${table.name}`. */
  columns: string;
  /** Of rows that are known to be new, which is the cheapest. */
  insert(rows: Row[]): Write;
  insertMissing(rows: Row[]): Write;
  overwrite(rows: Row[]): Write;
  /** Inserts those that are known to be new, and overwrites the others. */
  save(rows: Row[], isNew: (row: Row, index: number) => boolean): Write[];
}

/** To be overwritten, a table must have its first two columns as its key. */
export function defineTable<Row>(name: string, types: ColumnTypes<Row>): Table<Row> {
  const fields = Object.keys(types);
  const columns = fields.map(snakeCase);
  const changes = columns.slice(2).map((column) => `${column} = excluded.${column}`);
  const pack = rowPacker(types);
  const writing = (onConflict: string) => {
    const statement = (parameter: string): string =>
      `insert into ${name} select * from unnest($${parameter}::${name}[]) ${onConflict}`;
    return (rows: Row[]): Write => (rows.length > 0 ? { statement, rows: pack(rows) } : null);
  };
  const insert = writing('');
  const overwrite = writing(`on conflict (${columns.slice(0, 2).join()}) do update set ${changes.join()}`);
  return {
    name,
    types,
    columns: fields.map((field, index) => `${name}.${columns[index]} as "${field}"`).join(),
    insert,
    insertMissing: writing('on conflict do nothing'),
    overwrite,
    save(rows, isNew) {
      const [added, stored]: [Row[], Row[]] = [[], []];
      rows.forEach((row, index) => (isNew(row, index) ? added : stored).push(row));
      return [insert(added), overwrite(stored)];
    },
  };
}

/** Stores rows of any number of tables in one statement. */
export async function writeRows(db: Sequelize, writes: Write[], transaction: Transaction): Promise<void> {
  const bind: Bind = {};
  const statements = writes
    .filter((write) => write !== null)
    .map(({ statement, rows }, index) => {
      bind[`rows${index}`] = rows;
      return `write${index} as (${statement(`rows${index}`)})`;
    });
  if (statements.length > 0) await send(db, `with ${statements.join()} select`, bind, transaction);
}
