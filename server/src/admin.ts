import { Command } from 'commander';
import { migrate } from './core/db/migrate';
import { checkDatabase } from './core/db/preflight';
import { loadEnvironment } from './core/environment';
import { exitWithFault } from './core/exit';
import { createLog } from './core/log';
import type { WithDependencies } from './core/module';
import { readSettings } from './core/settings';
import { createDependencies, modules } from './modules';

// Beside a server's 17 connections, this still fits PgBouncer's default pool of 20.
const POOL_SIZE = 3;

const withDependencies: WithDependencies = async (work) => {
  const settings = readSettings(loadEnvironment());
  const DATABASE_URL = await checkDatabase(settings.DATABASE_URL);
  const deps = createDependencies(
    { ...settings, DATABASE_URL },
    { log: createLog('warn', process.stderr), poolSize: POOL_SIZE },
  );
  try {
    await migrate(DATABASE_URL);
    await work(deps);
  } finally {
    await deps.db.close();
  }
};

const program = new Command('admin').description('Operate this Clickweir installation.');
for (const module of modules) module.commands?.(program, withDependencies);
await program.parseAsync().catch(exitWithFault);
