import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { apiRouter } from './accounts/api/router';
import { HOUR, SECOND } from './core/clock';
import type { Dependencies } from './core/dependencies';
import { createApp } from './core/http/app';
import { limitBodyTime } from './core/http/body-timeout';
import { messageClassesOf } from './core/http/message-classes';
import { startWorker } from './core/jobs/worker';
import type { Running } from './core/module';
import { hasRole } from './core/settings';
import { modules } from './modules';

export interface Server {
  port: number;
  /** Answers what it has accepted, lets running jobs end, and stops. The database stays open. */
  stop(): Promise<void>;
}

const SHUTDOWN_GRACE = 10 * SECOND;
const REQUEST_TIMEOUT = 30 * SECOND;
const UPLOAD_TIMEOUT = 2 * HOUR;

/** Starts the roles that the settings name, on a migrated database. */
export async function createServer(deps: Dependencies): Promise<Server> {
  const { settings } = deps;
  const services = modules
    .flatMap((module) => module.services ?? [])
    .filter(({ roles }) => roles.some((role) => hasRole(settings, role)));
  const running: Running[] = await Promise.all(services.map(async (service) => service.start(deps)));

  const handlers = modules.flatMap((module) => module.handlers ?? []);
  const app = createApp(deps, apiRouter(deps, handlers), running);
  // Idle connections outlast a reverse proxy's usual 60 seconds, so it never reuses one that is closing.
  const http = createHttpServer(
    {
      headersTimeout: REQUEST_TIMEOUT,
      requestTimeout: UPLOAD_TIMEOUT,
      keepAliveTimeout: 65 * SECOND,
      ...messageClassesOf(app),
    },
    app,
  );
  limitBodyTime(http, REQUEST_TIMEOUT);
  await once(http.listen(settings.PORT, settings.HOST), 'listening');

  const jobs = modules.flatMap((module) => module.jobs ?? []);
  if (hasRole(settings, 'worker')) running.push(startWorker(deps, jobs));

  return {
    port: (http.address() as AddressInfo).port,
    async stop() {
      const sweep = setInterval(() => http.closeIdleConnections(), 20);
      const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE);
      await once(http.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
      await Promise.all(running.map((service) => service.stop()));
    },
  };
}
