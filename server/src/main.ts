import { once } from 'node:events';
import { migrate } from './db/migrate';
import { loadEnvironment } from './environment';
import { exitWithFault } from './operations/exit';
import { createParts } from './parts';
import { createServer } from './server';
import { readSettings } from './settings';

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
