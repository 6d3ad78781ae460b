import { once } from 'node:events';
import { migrate } from './core/db/migrate';
import { createParts } from './core/dependencies';
import { loadEnvironment } from './core/environment';
import { exitWithFault } from './core/exit';
import { readSettings } from './core/settings';
import { createServer } from './server';

async function main(): Promise<void> {
  const parts = createParts(readSettings(loadEnvironment()));
  await migrate(parts.settings.DATABASE_URL);
  const server = await createServer(parts);
  parts.log.info({ port: server.port, roles: parts.settings.ROLES }, 'listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  parts.log.info('stopping');
  await server.stop();
  await parts.db.close();
}

await main().catch(exitWithFault);
