import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { isPipelined, untilSent } from './pipeline';
import { markPrepared } from './prepared';

/** Values for the `$name` parameters of a statement. */
export type Bind = Record<string, unknown>;

const textOf = (sql: string, transaction?: Transaction): string => (isPipelined(transaction) ? markPrepared(sql) : sql);

/** The rows of any statement that returns some. `bigint` arrives as a number, and `date` as `YYYY-MM-DD`. */
export function select<Row extends object>(
  db: Sequelize,
  sql: string,
  bind?: Bind,
  transaction?: Transaction,
): Promise<Row[]> {
  return db.query<Row>(textOf(sql, transaction), { type: QueryTypes.SELECT, bind, transaction });
}

/** Runs a statement, and gives the number of rows that it changed. */
export function execute(db: Sequelize, sql: string, bind?: Bind, transaction?: Transaction): Promise<number> {
  return db.query(textOf(sql, transaction), { type: QueryTypes.BULKUPDATE, bind, transaction });
}

/** Runs a statement whose answer is of no interest, which a pipelined transaction then does not wait for. */
export async function send(db: Sequelize, sql: string, bind: Bind, transaction?: Transaction): Promise<void> {
  await untilSent(execute(db, sql, bind, transaction), transaction);
}

/** The one clock that all processes share. */
export async function databaseTime(db: Sequelize): Promise<Date> {
  const [row] = await select<{ now: Date }>(db, 'select now()');
  return (row as { now: Date }).now;
}
