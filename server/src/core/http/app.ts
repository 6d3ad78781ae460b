import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { apiRouter } from '../../accounts/api/router';
import type { Handler } from '../../accounts/handler';
import type { Parts } from '../dependencies';
import type { Running } from '../module';
import { hasRole } from '../settings';
import { probes } from './probes';
import { answerErrors, ApiError } from './problem';
import { webApp } from './web-app';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // react-native-web writes its style sheets at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
  // Any opener policy cuts the consent pop-up off from the app when it comes back from the provider.
  crossOriginOpenerPolicy: false,
});

export function createApp(parts: Parts, handlers: Handler[], services: Running[]): Express {
  const middleware = services.flatMap((service) => service.middleware ?? []);
  const app = express().disable('x-powered-by').disable('etag');
  // The collector comes first, so that a hit passes through nothing else.
  app.use(...middleware, securityHeaders, probes(parts, services));
  if (hasRole(parts.settings, 'api')) app.use(compression()).use('/api', apiRouter(parts, handlers)).use(webApp());
  app.use(() => {
    throw new ApiError('not_found');
  });
  return app.use(answerErrors(parts.log));
}
