import { once } from 'node:events';
import { migrate } from './core/db/migrate';
import { loadEnvironment } from './core/environment';
import { exitWithFault } from './core/exit';
import { readSettings } from './core/settings';
import { createDependencies } from './modules';
import { createServer } from './server';

async function main(): Promise<void> {
  const deps = createDependencies(readSettings(loadEnvironment()));
  await migrate(deps.settings.DATABASE_URL);
  const server = await createServer(deps);
  deps.log.info({ port: server.port, roles: deps.settings.ROLES }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  deps.log.info('stopping');
  await server.stop();
  await deps.db.close();
}

await main().catch(exitWithFault);
