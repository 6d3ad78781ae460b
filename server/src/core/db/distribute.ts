import { difference, map } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { listShardedTables } from './sharded-tables';
import { execute, select } from './sql';

/** What keeps Citus from distributing the sharded tables, in words. Works on plain PostgreSQL. */
export async function findShardingObstacles(db: Sequelize): Promise<string[]> {
  const rows = await select<{ obstacle: string }>(
    db,
    `with sharded as (select unnest($tables::regclass[]) as id)
     select format('the unique index %s does not begin with domain_id', indexrelid::regclass) as obstacle
       from pg_index
       join sharded on id = indrelid
       left join pg_attribute on attrelid = indrelid and attnum = indkey[0]
      where (indisunique or indisexclusion) and attname is distinct from 'domain_id'
     union
     select format('%s is a foreign key', conname)
       from pg_constraint join sharded on id in (conrelid, confrelid)
      where contype = 'f'
     union
     select format('%s is a trigger', tgname) from pg_trigger join sharded on id = tgrelid where not tgisinternal`,
    { tables: await listShardedTables(db) },
  );
  return rows.map(({ obstacle }) => obstacle).sort();
}

export async function hasCitus(db: Sequelize, transaction?: Transaction): Promise<boolean> {
  return (await select(db, "select from pg_extension where extname = 'citus'", undefined, transaction)).length > 0;
}

async function listDistributedTables(db: Sequelize, transaction?: Transaction): Promise<string[]> {
  if (!(await hasCitus(db, transaction))) return [];
  const sql = "select logicalrelid::text as name from pg_dist_partition where partmethod = 'h'";
  return map(await select<{ name: string }>(db, sql, undefined, transaction), 'name');
}

async function distributeTable(db: Sequelize, table: string, transaction?: Transaction): Promise<void> {
  await select(db, "select create_distributed_table($table::regclass, 'domain_id')", { table }, transaction);
  // Citus leaves a copy of the rows on the coordinator, where neither erasure nor retention would reach them.
  await select(db, 'select truncate_local_data_after_distributing_table($table::regclass)', { table }, transaction);
}

/** Has Citus shard every table of traffic by domain, side by side. */
export async function distribute(db: Sequelize, report: (line: string) => void): Promise<void> {
  const [available] = await select(db, "select 1 from pg_available_extensions where name = 'citus'");
  if (!available) throw new Error('This PostgreSQL server does not have the Citus extension.');
  const obstacles = await findShardingObstacles(db);
  if (obstacles.length > 0) throw new Error(`The database cannot be distributed: ${obstacles.join('; ')}.`);

  await execute(db, 'create extension if not exists citus');
  const distributed = await listDistributedTables(db);
  for (const table of await listShardedTables(db)) {
    const isDone = distributed.includes(table);
    if (!isDone) await distributeTable(db, table);
    report(`${table}: ${isDone ? 'already distributed' : 'distributed'}`);
  }
}

/** In a database that has been distributed, takes up the tables that a migration added. Elsewhere it does nothing. */
export async function distributeNewTables(db: Sequelize, transaction: Transaction): Promise<void> {
  const distributed = await listDistributedTables(db, transaction);
  if (!distributed.includes('sessions')) return;
  for (const table of difference(await listShardedTables(db, transaction), distributed))
    await distributeTable(db, table, transaction);
}
