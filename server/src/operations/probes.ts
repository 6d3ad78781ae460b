import { Router } from 'express';
import { select } from '../db/sql';
import { bearerToken } from '../http/bearer-token';
import { ApiError } from '../http/problem';
import type { Parts } from '../parts';
import { hashToken } from '../secrets';
import { metricsOf } from './metrics';

/** What a load balancer and Prometheus ask of every process, whatever its roles. */
export function probes(parts: Parts): Router {
  return Router()
    .get('/healthz', (_request, response) => {
      response.json({ status: 'ok' });
    })
    .get('/readyz', async (_request, response) => {
      await select(parts.db, 'select 1');
      response.json({ status: 'ok' });
    })
    .get('/metrics', async (request, response) => {
      const { METRICS_TOKEN } = parts.settings;
      if (!METRICS_TOKEN) throw new ApiError('not_found');
      if (hashToken(bearerToken(request) ?? '') !== hashToken(METRICS_TOKEN)) throw new ApiError('unauthorized');
      const registry = metricsOf(parts);
      response.type(registry.contentType).send(await registry.metrics());
    });
}
