import { createHmac } from 'node:crypto';
import { stringify } from 'lossless-json';
import type { Static, TSchema } from 'typebox';
import { SECOND } from '../../core/clock';
import { declareDependency } from '../../core/dependencies';
import type { Settings } from '../../core/settings';
import { ErrorEnvelope, errorOf, GraphError } from './graph/errors';
import { fits, readJson } from './graph/json';
import { usageOf, type Usage } from './graph/usage';

export interface GraphRequest<Schema extends TSchema> {
  method?: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** Objects and arrays are sent as JSON. */
  params?: Record<string, unknown>;
  /** Numbers in the answer are read as text, unless `verbatim` is set. */
  answer: Schema;
  verbatim?: boolean;
  /** For a report that Meta must compute first. */
  slow?: boolean;
}

/** Makes one call under one token. Whatever goes wrong is thrown as a `GraphError`. */
export type Graph = <Schema extends TSchema>(request: GraphRequest<Schema>) => Promise<Static<Schema>>;

/** Hears what the headers of a successful call say of the quotas. */
export type UsageListener = (usage: Usage) => Promise<void> | void;

export interface MetaClient {
  appId: string;
  appSecret: string;
  graph(token?: string, onUsage?: UsageListener): Graph;
}

export function createMetaClient(settings: Settings, timeout = 10 * SECOND): MetaClient | null {
  const { META_APP_ID: appId, META_APP_SECRET: appSecret } = settings;
  if (!appId || !appSecret) return null;

  const send = async (request: GraphRequest<TSchema>, token?: string): Promise<[Response, string]> => {
    const { method = 'GET', path, params, slow } = request;
    const proof = token && createHmac('sha256', appSecret).update(token).digest('hex');
    const form = new URLSearchParams();
    for (const [name, value] of Object.entries({ ...params, access_token: token, appsecret_proof: proof })) {
      if (value !== undefined) form.set(name, typeof value === 'string' ? value : String(stringify(value)));
    }
    const url = `${settings.META_GRAPH_URL}/${settings.META_GRAPH_VERSION}/${path}`;
    const response = await fetch(method === 'POST' ? url : `${url}?${form.toString()}`, {
      method,
      body: method === 'POST' ? form : undefined,
      redirect: 'error',
      signal: AbortSignal.timeout(slow ? 3 * timeout : timeout),
    });
    return [response, await response.text()];
  };

  return {
    appId,
    appSecret,
    graph: (token, onUsage) => async (request) => {
      // The cause is dropped because it can hold the address, and with it the token.
      const [response, text] = await send(request, token).catch((cause: Error) => {
        throw new GraphError('temporary', `Meta did not answer (${cause.name}).`);
      });
      const usage = usageOf(response.headers);
      const body = readJson(text);
      if (fits(ErrorEnvelope, body)) throw errorOf(body, usage.rest, token);
      await onUsage?.(usage);

      const answer = request.verbatim ? readJson(text, true) : body;
      if (response.ok && fits(request.answer, answer)) return answer;
      const kind = response.status === 429 ? 'throttled' : 'temporary';
      throw new GraphError(kind, `Meta's answer (HTTP ${response.status}) could not be read.`);
    },
  };
}

/** Null when Meta is not set up on this server. */
export const metaClientOf = declareDependency<MetaClient | null>('the Meta client');
