import { Command } from 'commander';
import { migrate } from './db/migrate';
import { loadEnvironment } from './environment';
import { createLog } from './log';
import { exitWithFault } from './operations/exit';
import { createParts } from './parts';
import { readSettings } from './settings';
import type { WithParts } from './subject';
import { subjects } from './subjects';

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
