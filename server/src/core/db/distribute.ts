import type { Sequelize } from 'sequelize';
import { listShardedTables } from './sharded-tables';
import { select } from './sql';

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

/** Has Citus shard every table of traffic by domain, side by side. Run again, it takes up only new tables. */
export async function distribute(db: Sequelize, report: (line: string) => void): Promise<void> {
  const [available] = await select(db, "select 1 from pg_available_extensions where name = 'citus'");
  if (!available) throw new Error('This PostgreSQL server does not have the Citus extension.');
  const obstacles = await findShardingObstacles(db);
  if (obstacles.length > 0) throw new Error(`The database cannot be distributed: ${obstacles.join('; ')}.`);

  await db.query('create extension if not exists citus');
  const distributed = await select<{ name: string }>(db, 'select logicalrelid::text as name from pg_dist_partition');
  for (const table of await listShardedTables(db)) {
    const isDone = distributed.some(({ name }) => name === table);
    if (!isDone) await select(db, "select create_distributed_table($table::regclass, 'domain_id')", { table });
    report(`${table}: ${isDone ? 'already distributed' : 'distributed'}`);
  }
}
