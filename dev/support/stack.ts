import type { Client } from '../../server/src/core/db/connect';
import { migrate } from '../../server/src/core/db/migrate';
import { type Dependencies } from '../../server/src/core/dependencies';
import { createLog } from '../../server/src/core/log';
import { readSettings } from '../../server/src/core/settings';
import { createDependencies, type Replacements } from '../../server/src/modules';
import { createServer } from '../../server/src/server';
import { startStandIns, type StandInPorts, type StandIns } from '../stand-ins';
import { apiClient, type ApiClient } from './api-client';
import { createMigratedDatabase, type OwnDatabase, type Purpose } from './database';
import { addUser, localEnvironment, type SignedInUser, type UserChoices } from './installation';
import { runDueJobs, runJob } from './run-jobs';

export interface StackOptions {
  purpose?: Purpose;
  /** A new one, unless given. It is dropped with the stack. */
  database?: OwnDatabase;
  ports?: StandInPorts;
  settings?: Record<string, string>;
  /** With a clock among them no worker runs, and jobs wait for `runDueJobs`. */
  deps?: Replacements;
}

export interface Stack extends Omit<StandIns, 'settings'> {
  url: string;
  /** What another process needs to join this installation. */
  environment: Record<string, string>;
  deps: Dependencies;
  logLines: string[];
  anonymous: ApiClient;
  addUser(choices?: UserChoices): Promise<SignedInUser>;
  runJob(name: string, payload?: object): Promise<void>;
  runDueJobs(): Promise<void>;
}

/** Tests commit many thousands of times, and none crashes PostgreSQL, so they need not wait for the disk. */
async function skipDisk(connection: unknown): Promise<void> {
  await (connection as Client).query('set synchronous_commit = off');
}

/** A whole installation in this process: a database of its own, the stand-ins, and the real server. */
export async function startStack({
  purpose = 'test',
  database: existing,
  ports,
  settings,
  deps: given,
}: StackOptions = {}): Promise<Stack> {
  const database = existing ?? (await createMigratedDatabase(purpose));
  if (existing) await migrate(existing.url);
  const standIns = await startStandIns(ports);
  const environment: Record<string, string> = {
    ...localEnvironment(database.url, standIns),
    ...(given?.clock && { ROLES: 'collector,api' }),
    ...settings,
  };
  const logLines: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logLines.push(line);
      if (line.startsWith('{"level":50')) console.error(line);
    },
  });
  // A developer may try a real chat tool. A test may reach only its own receiver.
  const resolve = purpose === 'dev' ? undefined : standIns.receiver.resolve;
  const deps = createDependencies(readSettings(environment), { log, resolve, ...given });
  if (purpose === 'test') deps.db.addHook('afterConnect', skipDisk);
  const server = await createServer(deps);
  const url = `http://localhost:${server.port}`;
  // The system chose the port, so the server learns its own address only now.
  environment.PUBLIC_URL = settings?.PUBLIC_URL ?? url;
  Object.assign(deps.settings, readSettings(environment));
  standIns.meta.webhookUrl = `${url}/api/webhooks/meta`;
  return {
    ...standIns,
    url,
    environment,
    deps,
    logLines,
    anonymous: apiClient(url),
    addUser: (choices) => addUser(deps, url, choices),
    runJob: (name, payload) => runJob(deps, name, payload),
    runDueJobs: () => runDueJobs(deps),
    async stop() {
      await server.stop();
      await Promise.all([standIns.stop(), deps.db.close()]);
      await database.drop();
    },
  };
}
