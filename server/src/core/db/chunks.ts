import type { Sequelize } from 'sequelize';
import type { Bind } from './sql';

/** Few enough that a piece is garbage before it reaches the old heap, where it would linger. */
export const ROWS_PER_READ = 200;

/** Reads a list piece by piece, so that a slow download holds neither memory nor a database connection. */
export async function* readInChunks<Row>(read: (limit: number, last?: Row) => Promise<Row[]>): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await read(ROWS_PER_READ, rows.at(-1));
    yield rows;
  } while (rows.length === ROWS_PER_READ);
}

/** Like `select`, but takes the rows out of the driver's result, which otherwise holds them until a full collection. */
export async function selectChunk<Row>(db: Sequelize, sql: string, bind: Bind): Promise<Row[]> {
  const [rows] = await db.query(sql, { bind });
  return rows.splice(0) as Row[];
}
