import type { WebhookFailure } from '@clickweir/contract';
import { once } from 'node:events';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIP, type LookupFunction } from 'node:net';
import { TLSSocket } from 'node:tls';
import { useAgent, type RequestFilteringAgentFilter } from 'request-filtering-agent';
import { SECOND } from '../../core/clock';
import { declareDependency } from '../../core/dependencies';
import { trustProxies } from '../../core/http/trusted-proxies';
import { splitList, type Settings } from '../../core/settings';
import type { Resolve } from './resolver';

const ANSWER_BYTES = 1024;
const CHECK_TIMEOUT = 3 * SECOND;

/** An answer's status with the beginning of a refusal, or else why there was no answer. */
export type Outcome =
  | { status: number; failure: null; answer: string; retryAfter?: string }
  | { status: null; failure: WebhookFailure; answer: null; retryAfter?: undefined };

export const failedWith = (failure: WebhookFailure): Outcome => ({ status: null, failure, answer: null });

export const isAccepted = ({ status }: Pick<Outcome, 'status'>): boolean =>
  status !== null && status >= 200 && status < 300;

export interface WebhookClient {
  /** Never throws. */
  post(url: string, headers: Record<string, string>, body: string): Promise<Outcome>;
  /** Whether a request would now be refused for its address. No connection is made. */
  isRefused(url: string): Promise<boolean>;
}
export const webhookClientOf = declareDependency<WebhookClient>('the webhook client');

class Failure extends Error {
  constructor(readonly code: WebhookFailure) {
    super(code);
  }
}

function lookupWith(resolve: Resolve): LookupFunction {
  return (hostname, _options, done) => {
    const withFamily = (address: string): { address: string; family: number } => ({ address, family: isIP(address) });
    resolve(hostname).then(
      (addresses) => done(null, addresses.map(withFamily)),
      () => done(new Failure('unknown_host'), []),
    );
  };
}

async function readBeginning(response: IncomingMessage): Promise<string> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of response) {
    bytes = Buffer.concat([bytes, chunk as Buffer]);
    if (bytes.length >= ANSWER_BYTES) break;
  }
  // PostgreSQL stores no NUL in text.
  return bytes.toString('utf8', 0, ANSWER_BYTES).replaceAll('\0', '');
}

/**
 * Each request opens a connection of its own, and the agent checks the very address that it goes to, so neither a
 * spelling nor a change of DNS gets past. Node's client follows no redirect, and an agent of our own takes no proxy.
 */
export function createWebhookClient(settings: Settings, resolve: Resolve): WebhookClient {
  const isException = trustProxies(splitList(settings.WEBHOOK_ALLOWED_NETWORKS));
  const guard: RequestFilteringAgentFilter = (address, { range }) => {
    if (range === 'unicast' || isException(address)) return true;
    throw new Failure('private_address');
  };

  async function send(
    url: string,
    filter: RequestFilteringAgentFilter,
    { timeout, headers, body }: { timeout: number; headers?: Record<string, string>; body?: string },
  ): Promise<Outcome> {
    // The library's fixed refusals would come before the operator's exceptions, so the filter makes them.
    const agent = useAgent(url, { allowPrivateIPAddress: true, allowMetaIPAddress: true, filter });
    const connection = { agent, lookup: lookupWith(resolve), autoSelectFamily: true };
    let request: http.ClientRequest | undefined;
    try {
      const options = { ...connection, method: 'POST', headers, signal: AbortSignal.timeout(timeout) };
      request = (url.startsWith('https:') ? https : http).request(url, options);
      // An error after the answer has begun would otherwise end the process.
      request.on('error', () => undefined).end(body);
      const [response] = (await once(request, 'response', { signal: options.signal })) as [IncomingMessage];
      const status = response.statusCode ?? 0;
      const answer = isAccepted({ status }) ? '' : await readBeginning(response).catch(() => '');
      return { status, failure: null, answer, retryAfter: response.headers['retry-after'] };
    } catch (error) {
      if (error instanceof Failure) return failedWith(error.code);
      if ((error as Error).name === 'AbortError') return failedWith('timeout');
      const isDistrusted = request?.socket instanceof TLSSocket && request.socket.authorizationError;
      return failedWith(isDistrusted ? 'bad_certificate' : 'unreachable');
    } finally {
      agent.destroy();
    }
  }

  return {
    post: (url, headers, body) =>
      send(url, guard, { timeout: settings.WEBHOOK_TIMEOUT_SECONDS * SECOND, headers, body }),
    async isRefused(url) {
      const guardThenStop: RequestFilteringAgentFilter = (...address) => !guard(...address);
      return (await send(url, guardThenStop, { timeout: CHECK_TIMEOUT })).failure === 'private_address';
    },
  };
}
