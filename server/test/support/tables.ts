import { escapeRegExp, map } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import { select } from '../../src/core/db/sql';

export async function listTables(db: Sequelize): Promise<string[]> {
  return map(await select(db, "select tablename from pg_tables where schemaname = 'public' order by 1"), 'tablename');
}

/** The tables, the job queue among them, in which any of these texts occurs. */
export async function tablesHolding(db: Sequelize, marks: unknown[]): Promise<string[]> {
  const pattern = marks.map((mark) => escapeRegExp(String(mark))).join('|');
  const holding = [];
  for (const table of [...(await listTables(db)), 'graphile_worker._private_jobs']) {
    const found = await select(db, `select from ${table} stored where stored::text ~* $pattern limit 1`, { pattern });
    if (found.length > 0) holding.push(table);
  }
  return holding;
}

/** By table, a text that changes whenever a row does. */
export async function fingerprintTables(db: Sequelize): Promise<Record<string, string>> {
  const prints = {};
  for (const table of await listTables(db)) {
    prints[table] = map(await select(db, `select md5(stored::text) from ${table} stored order by 1`), 'md5').join();
  }
  return prints;
}
