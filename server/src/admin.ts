import { Command } from 'commander';
import { migrate } from './core/db/migrate';
import { loadEnvironment } from './core/environment';
import { exitWithFault } from './core/exit';
import { createLog } from './core/log';
import type { WithDependencies } from './core/module';
import { readSettings } from './core/settings';
import { createDependencies, modules } from './modules';

const withDependencies: WithDependencies = async (work) => {
  const deps = createDependencies(readSettings(loadEnvironment()), { log: createLog('warn', process.stderr) });
  try {
    await migrate(deps.settings.DATABASE_URL);
    await work(deps);
  } finally {
    await deps.db.close();
  }
};

const program = new Command('admin').description('Operate this Clickweir installation.');
for (const module of modules) module.commands?.(program, withDependencies);
await program.parseAsync().catch(exitWithFault);
