import { Router } from 'express';
import pTimeout from 'p-timeout';
import { SECOND } from '../clock';
import { checkWritable } from '../db/availability';
import type { Dependencies } from '../dependencies';
import { metricsOf } from '../metrics';
import type { Running } from '../module';
import { hashToken } from '../secrets';
import { bearerToken } from './bearer-token';
import { ApiError } from './problem';

/** What a load balancer and Prometheus ask of every process, whatever its roles. */
export function probes(deps: Dependencies, services: Running[]): Router {
  return Router()
    .get('/healthz', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .get('/readyz', async (_request, response) => {
      const checks = Promise.all([checkWritable(deps.db), ...services.map((service) => service.checkReady?.())]);
      await pTimeout(checks, { milliseconds: 3 * SECOND, message: 'PostgreSQL does not answer' }).catch(
        (error: Error) => {
          deps.log.warn({ err: error }, 'not ready');
          throw new ApiError('unavailable', { retryAfterSeconds: 2 });
        },
      );
      response.json({ status: 'ok' });
    })
    .get('/metrics', async (request, response) => {
      const { METRICS_TOKEN } = deps.settings;
      if (!METRICS_TOKEN) throw new ApiError('not_found');
      if (hashToken(bearerToken(request) ?? '') !== hashToken(METRICS_TOKEN)) throw new ApiError('unauthorized');
      const registry = metricsOf(deps);
      response.type(registry.contentType).send(await registry.metrics());
    });
}
