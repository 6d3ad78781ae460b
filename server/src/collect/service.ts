import type { Hit } from '@clickweir/contract';
import type { Request, Response } from 'express';
import { Gauge } from 'prom-client';
import { clientAddress } from '../http/client-address';
import { ApiError, invalidField, sendProblem } from '../http/problem';
import { metricsOf } from '../operations/metrics';
import type { Parts } from '../parts';
import type { Running } from '../subject';
import { enrich, type Arrival } from './enrich';
import { createGroupCommit } from './group-commit';
import { hitCounterOf, isRefusal, type Outcome, type Refused } from './outcomes';
import { readHit } from './read-hit';
import { createSiteLimit } from './site-limit';
import { sendTrackerScript } from './tracker-script';

const ANY_ORIGIN = { 'Access-Control-Allow-Origin': '*' };
const PREFLIGHT_HEADERS = {
  ...ANY_ORIGIN,
  'Access-Control-Allow-Methods': 'POST',
  'Access-Control-Allow-Headers': 'Content-Type',
  'Access-Control-Max-Age': '86400',
};

function refusalOf(outcome: Refused): ApiError {
  // Past the schema, only the address can still be at fault.
  if (outcome === 'invalid_input') return invalidField('url');
  if (outcome === 'unknown_site') return new ApiError(outcome, { errors: [{ field: 'site', code: 'invalid' }] });
  if (outcome === 'wrong_origin') return new ApiError(outcome, { errors: [{ field: 'Origin', code: 'invalid' }] });
  return new ApiError(outcome, outcome === 'internal_error' ? {} : { retryAfterSeconds: 2 });
}

function arrivalOf(parts: Parts, request: Request, hit: Hit): Arrival {
  const { headers } = request;
  const { ip, claimedClients, forwardedByOthers } = clientAddress(parts, request);
  // Our own proxies may add `Via` and `Forwarded` too, so those tell only of a request that came straight to us.
  const proxied = headers['x-forwarded-for'] ? forwardedByOthers : Boolean(headers.via ?? headers.forwarded);
  return { hit, ip, headers, at: parts.clock.now(), claimedClients, proxied };
}

/** Serves `GET /t.js` and `POST /t`. */
export function startCollector(parts: Parts): Running {
  const groupCommit = createGroupCommit(parts);
  const isWithinLimit = createSiteLimit(parts);
  const counter = hitCounterOf(parts);
  new Gauge({
    name: 'clickweir_hits_waiting',
    help: 'Hits that wait for a batch',
    registers: [metricsOf(parts)],
    collect() {
      this.set(groupCommit.countWaiting());
    },
  });

  function collect(arrival: Arrival): Outcome | Promise<Outcome> {
    if (!isWithinLimit(arrival.hit.site)) return 'rate_limited';
    const enriched = enrich(parts, arrival);
    return typeof enriched === 'string' ? enriched : groupCommit.store(enriched);
  }

  async function answerHit(request: Request, response: Response): Promise<void> {
    // A socket that has closed no longer tells its address, unless it was asked before.
    void request.socket.remoteAddress;
    await groupCommit.turnToRead();
    try {
      const outcome = await collect(arrivalOf(parts, request, await readHit(request)));
      if (isRefusal(outcome)) throw refusalOf(outcome);
      counter.inc({ outcome });
      response.writeHead(204, ANY_ORIGIN).end();
    } catch (error) {
      // The tracker reads the status of a refusal too, to know whether to resend.
      response.set(ANY_ORIGIN);
      counter.inc({ outcome: error instanceof ApiError ? error.problem.code : 'internal_error' });
      if (!(error instanceof ApiError)) throw error;
      sendProblem(response, error.problem);
    }
  }

  return {
    middleware(request, response, next) {
      const { method, path } = request;
      if (path === '/t' && method === 'POST') return answerHit(request, response);
      if (path === '/t' && method === 'OPTIONS') return response.writeHead(204, PREFLIGHT_HEADERS).end();
      if (path === '/t.js' && (method === 'GET' || method === 'HEAD'))
        return sendTrackerScript(parts, request, response);
      return next();
    },
    stop: groupCommit.drain,
  };
}
