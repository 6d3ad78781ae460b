import { Command } from 'commander';
import { migrate } from './core/db/migrate';
import { createParts } from './core/dependencies';
import { loadEnvironment } from './core/environment';
import { exitWithFault } from './core/exit';
import { createLog } from './core/log';
import type { WithParts } from './core/module';
import { readSettings } from './core/settings';
import { subjects } from './modules';

const withParts: WithParts = async (work) => {
  const parts = createParts(readSettings(loadEnvironment()), { log: createLog('warn', process.stderr) });
  try {
    await migrate(parts.settings.DATABASE_URL);
    await work(parts);
  } finally {
    await parts.db.close();
  }
};

const program = new Command('admin').description('Operate this Clickweir installation.');
for (const subject of subjects) subject.commands?.(program, withParts);
await program.parseAsync().catch(exitWithFault);
