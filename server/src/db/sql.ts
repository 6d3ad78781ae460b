import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';
import { markIfPrepared } from './prepared';

/** Values for the `$name` parameters of a statement. */
export type Bind = Record<string, unknown>;

/** The rows of any statement that returns some. `bigint` arrives as a number, and `date` as `YYYY-MM-DD`. */
export function select<Row extends object>(
  db: Sequelize,
  sql: string,
  bind?: Bind,
  transaction?: Transaction,
): Promise<Row[]> {
  return db.query<Row>(markIfPrepared(sql, transaction), { type: QueryTypes.SELECT, bind, transaction });
}

/** Runs a statement, and gives the number of rows that it changed. */
export function execute(db: Sequelize, sql: string, bind?: Bind, transaction?: Transaction): Promise<number> {
  return db.query(markIfPrepared(sql, transaction), { type: QueryTypes.BULKUPDATE, bind, transaction });
}
