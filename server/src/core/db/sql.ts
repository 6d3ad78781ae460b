import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';

/** Values for the `$name` parameters of a statement. */
export type Bind = Record<string, unknown>;

export type Runner = (sql: string, bind?: Bind) => Promise<{ rows: object[]; rowCount: number | null }>;

/** A store runs all SQL in its transaction. It keeps each text prepared, so values there must be bound. */
export const runners = new WeakMap<Transaction, Runner>();

/** The rows of any statement that returns some. `bigint` arrives as a number, and `date` as `YYYY-MM-DD`. */
export async function select<Row extends object>(
  db: Sequelize,
  sql: string,
  bind?: Bind,
  transaction?: Transaction,
): Promise<Row[]> {
  const run = transaction && runners.get(transaction);
  const rows = run ? (await run(sql, bind)).rows : (await db.query(sql, { bind, transaction }))[0];
  // Left in the driver's result, the rows of a long export would pile up until a full garbage collection.
  return rows.splice(0) as Row[];
}

/** Runs a statement, and gives the number of rows that it changed. */
export async function execute(db: Sequelize, sql: string, bind?: Bind, transaction?: Transaction): Promise<number> {
  const run = transaction && runners.get(transaction);
  if (run) return (await run(sql, bind)).rowCount ?? 0;
  return db.query(sql, { type: QueryTypes.BULKUPDATE, bind, transaction });
}

/** The one clock that all processes share. */
export async function databaseTime(db: Sequelize): Promise<Date> {
  const [row] = await select<{ now: Date }>(db, 'select now()');
  return (row as { now: Date }).now;
}
