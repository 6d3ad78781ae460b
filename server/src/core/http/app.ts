import compression from 'compression';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Dependencies } from '../dependencies';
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
