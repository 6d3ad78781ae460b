import compression from 'compression';
import express, { type Express, type Router } from 'express';
import type { Dependencies } from '../dependencies';
import type { Running } from '../module';
import { hasRole } from '../settings';
import { probes } from './probes';
import { answerErrors, ApiError } from './problem';
import { securityHeaders } from './security-headers';
import { webApp } from './web-app';

export function createApp(deps: Dependencies, api: Router, services: Running[]): Express {
  const middleware = services.flatMap((service) => service.middleware ?? []);
  const app = express().disable('x-powered-by').disable('etag');
  // The collector comes first, so that a hit passes through nothing else.
  app.use(...middleware, securityHeaders, probes(deps, services));
  if (hasRole(deps.settings, 'api')) app.use(compression()).use('/api', api).use(webApp());
  app.use(() => {
    throw new ApiError('not_found');
  });
  return app.use(answerErrors(deps.log));
}
