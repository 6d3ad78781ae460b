import { Logger, runMigrations } from 'graphile-worker';
import type { Sequelize, Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { withMaintenanceConnection } from './connect';
import { distributeNewTables } from './distribute';
import { migrations } from './migrations';
import { execute, select } from './sql';
import { connectionStringOf } from './ssl-mode';

/** Records each migration in the transaction that runs it, which umzug's own storage cannot do. */
function storageIn(db: Sequelize, transaction: Transaction): UmzugStorage {
  return {
    async executed() {
      const rows = await select<{ name: string }>(db, 'select name from migrations', undefined, transaction);
      const unknown = rows.find(({ name }) => !(name in migrations));
      if (unknown)
        throw new Error(`The database was migrated by a newer Clickweir (${unknown.name}); upgrade this one.`);
      return rows.map(({ name }) => name);
    },
    async logMigration({ name }) {
      await execute(db, 'insert into migrations (name) values ($name)', { name }, transaction);
    },
    async unlogMigration({ name }) {
      await execute(db, 'delete from migrations where name = $name', { name }, transaction);
    },
  };
}

/** Brings the schema up to date, or up to the `last` migration, all or nothing. Processes that start together take turns. */
export function migrate(url: string, last?: string): Promise<void> {
  return withMaintenanceConnection(url, (db) =>
    db.transaction(async (transaction) => {
      await execute(db, "select pg_advisory_xact_lock(hashtext('clickweir migrations'))", undefined, transaction);
      await runMigrations({ connectionString: connectionStringOf(url), logger: new Logger(() => () => undefined) });
      await execute(db, 'create table if not exists migrations (name text primary key)', undefined, transaction);
      await new Umzug({
        migrations: Object.entries(migrations).map(([name, sql]) => ({
          name,
          async up() {
            // Citus passes a change of schema on to its workers only when it is sent by itself.
            for (const statement of sql.trim().split(/;\n/)) await execute(db, statement, undefined, transaction);
            await distributeNewTables(db, transaction);
          },
        })),
        storage: storageIn(db, transaction),
        logger: undefined,
      }).up(last ? { to: last } : {});
    }),
  );
}
