import { once } from 'node:events';
import { migrate } from './core/db/migrate';
import { checkDatabase, checkRoomForConnections } from './core/db/preflight';
import { loadEnvironment } from './core/environment';
import { exitWithFault } from './core/exit';
import { connectionsOfServer } from './core/jobs/worker';
import { readSettings } from './core/settings';
import { createDependencies } from './modules';
import { createServer } from './server';

async function main(): Promise<void> {
  const settings = readSettings(loadEnvironment());
  const DATABASE_URL = await checkDatabase(settings.DATABASE_URL);
  await checkRoomForConnections(DATABASE_URL, connectionsOfServer(settings));
  await migrate(DATABASE_URL);
  const deps = createDependencies({ ...settings, DATABASE_URL });
  const server = await createServer(deps);
  deps.log.info({ port: server.port, roles: deps.settings.ROLES }, 'listening');

  // A service manager may signal both npm and this process, and npm passes its signal on. The second must not end it.
  process.on('SIGTERM', () => undefined);
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  deps.log.info('stopping');
  await server.stop();
  await deps.db.close();
}

await main().catch(exitWithFault);
