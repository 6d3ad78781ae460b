import cors from 'cors';
import { Router, type Request, type Response } from 'express';
import { Gauge } from 'prom-client';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { DAY, SECOND } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { clientAddress } from '../../core/http/client-address';
import { ApiError, invalidField, sendProblem } from '../../core/http/problem';
import { metricsOf } from '../../core/metrics';
import type { Running } from '../../core/module';
import type { Arrival } from './arrival';
import { BatchWriter } from './batch-writer';
import { carriesServerKey, withNamedVisitor } from './named-visitor';
import { hitCounterOf, isRefusal, type HitResult, type Refused } from './outcomes';
import { readHit } from './read-hit';
import { startRefusalRecorder } from './refused-origins/recorder';
import { sharedVerdictOf } from './shared-verdict';
import { sendTrackerScript } from './tracker-script';

const anyOrigin = cors({ methods: 'POST', allowedHeaders: 'Content-Type', maxAge: DAY / SECOND });

function refusalOf(outcome: Refused): ApiError {
  // Past the schema, only the address can still be at fault.
  if (outcome === 'invalid_input') return invalidField('url');
  if (outcome === 'unknown_site') return new ApiError(outcome, { errors: [{ field: 'site', code: 'invalid' }] });
  if (outcome === 'wrong_origin') return new ApiError(outcome, { errors: [{ field: 'Origin', code: 'invalid' }] });
  return new ApiError(outcome, outcome === 'internal_error' ? {} : { retryAfterSeconds: 2 });
}

async function readArrival(deps: Dependencies, request: Request): Promise<Arrival> {
  const { headers } = request;
  // This comes before the body, because a socket that has closed no longer tells its address.
  const { ip, claimedClients, forwardedByOthers } = clientAddress(deps, request);
  // Our own proxies may add `Via` and `Forwarded` too, so those tell only of a request that came straight to us.
  const proxied = headers['x-forwarded-for'] ? forwardedByOthers : Boolean(headers.via ?? headers.forwarded);
  const arrival = { hit: await readHit(request), ip, headers, at: deps.clock.now(), claimedClients, proxied };
  return carriesServerKey(headers) ? withNamedVisitor(deps, arrival) : arrival;
}

/** Serves `GET /t.js` and `POST /t`. */
export function startCollector(deps: Dependencies): Running {
  const writer = new BatchWriter(deps);
  const siteLimit = new RateLimiterMemory({ points: deps.settings.SITE_HITS_PER_SECOND, duration: 1 });
  const refusals = startRefusalRecorder(deps);
  const counter = hitCounterOf(deps);
  new Gauge({
    name: 'clickweir_hits_waiting',
    help: 'Hits that wait for a batch',
    registers: [metricsOf(deps)],
    collect() {
      this.set(writer.queue.size);
    },
  });

  const collect = (arrival: Arrival): Promise<HitResult> =>
    siteLimit.consume(arrival.hit.site).then(
      () => writer.store(arrival),
      () => ({ outcome: 'rate_limited' }),
    );

  async function answerHit(request: Request, response: Response): Promise<void> {
    try {
      const arrival = await readArrival(deps, request);
      const result = await collect(arrival);
      const { outcome } = result;
      if (outcome === 'wrong_origin') refusals.note(arrival);
      if (isRefusal(outcome)) throw refusalOf(outcome);
      counter.inc({ outcome });
      const verdict = sharedVerdictOf(result);
      // The tracker takes a 200 for a web server's page in the collector's place.
      if (verdict) response.status(201).type('text').end(verdict);
      else response.status(204).end();
    } catch (error) {
      counter.inc({ outcome: error instanceof ApiError ? error.problem.code : 'internal_error' });
      if (!(error instanceof ApiError)) throw error;
      sendProblem(response, error.problem);
    }
  }

  return {
    middleware: Router()
      .post('/t', anyOrigin, answerHit)
      .options('/t', anyOrigin)
      .get('/t.js', anyOrigin, (request, response) => sendTrackerScript(deps, request, response)),
    async stop() {
      await Promise.all([writer.finish(), refusals.stop()]);
    },
  };
}
