/** Small chunks are freed by the quick garbage collections. Larger ones outlive those, and pile up. */
export const ROWS_PER_READ = 200;

/** Reads a list in chunks, so that a slow download holds neither memory nor a database connection. */
export async function* readInChunks<Row>(read: (limit: number, last?: Row) => Promise<Row[]>): AsyncGenerator<Row[]> {
  let rows: Row[] = [];
  do {
    rows = await read(ROWS_PER_READ, rows.at(-1));
    yield rows;
  } while (rows.length === ROWS_PER_READ);
}
