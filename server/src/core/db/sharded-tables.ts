import type { Sequelize, Transaction } from 'sequelize';
import { select } from './sql';

/**
 * The tables whose primary key begins with `domain_id`. They have no foreign keys, so that Citus can distribute them,
 * and a deleted domain's rows leave them in batches.
 */
export async function listShardedTables(db: Sequelize, transaction?: Transaction): Promise<string[]> {
  const rows = await select<{ name: string }>(
    db,
    `select quote_ident(c.relname) as name
       from pg_index i
       join pg_class c on c.oid = i.indrelid and c.relnamespace = current_schema()::regnamespace
       join pg_attribute a on a.attrelid = c.oid and a.attnum = i.indkey[0]
      where i.indisprimary and a.attname = 'domain_id'
      order by 1`,
    undefined,
    transaction,
  );
  return rows.map(({ name }) => name);
}
