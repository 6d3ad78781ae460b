import { randomUUID } from 'node:crypto';
import express, { type RequestHandler, type Response } from 'express';
import { castArray, groupBy, map, size } from 'lodash-es';
import type { PushMessage, PushOutcome } from '../../server/src/accounts/notifications/push-client';
import { listen, type Listening } from '../support/listen';

type PushError =
  | 'DeviceNotRegistered'
  | 'MessageTooBig'
  | 'MessageRateExceeded'
  | 'MismatchSenderId'
  | 'InvalidCredentials'
  | 'DeveloperError'
  | 'ExpoError'
  | 'ProviderError';

interface Refusal {
  error: PushError;
  by: 'ticket' | 'receipt';
}

export interface PushStandIn extends Listening {
  /** `receivedAt` is `performance.now()`. */
  messages: (PushMessage & { receivedAt: number })[];
  /** By token: the error that its pushes meet, and where the service reports it. */
  refusals: Map<string, Refusal>;
  /** Tokens of another Expo project. */
  foreignTokens: Set<string>;
  /** Set when the project has turned on enhanced push security. */
  accessToken: string | null;
  /** With `late_receipts`, no receipt is ready yet. */
  fault: 'hang' | 'throttle' | 'down' | 'nonsense' | 'late_receipts' | null;
}

const LIMITS = { recipients: 100, receipts: 1000, bytes: 4096 };

function refuse(response: Response, status: number, code: string, details?: object): void {
  response.status(status).json({ errors: [{ code, message: 'The request was refused.', details }] });
}

/** Expo's push service, with its documented limits and errors. */
export async function startPushStandIn(): Promise<PushStandIn> {
  const receipts = new Map<string, PushOutcome>();

  function refusalOf(message: PushMessage): Refusal | undefined {
    if (!/^Expo(nent)?PushToken\[.+\]$/.test(message.to)) return { error: 'DeviceNotRegistered', by: 'ticket' };
    if (Buffer.byteLength(JSON.stringify(message)) > LIMITS.bytes) return { error: 'MessageTooBig', by: 'receipt' };
    return standIn.refusals.get(message.to);
  }

  function accept(message: PushMessage): PushOutcome {
    const refusal = refusalOf(message);
    const outcome = refusal
      ? { status: 'error', message: `"${message.to}" could not be reached.`, details: { error: refusal.error } }
      : { status: 'ok' };
    if (refusal?.by === 'ticket') return outcome;
    if (!refusal) standIn.messages.push({ ...message, receivedAt: performance.now() });
    const id = randomUUID();
    receipts.set(id, outcome);
    return { status: 'ok', id };
  }

  const admit: RequestHandler = ({ headers }, response, next) => {
    const { fault, accessToken } = standIn;
    if (fault === 'throttle') refuse(response, 429, 'TOO_MANY_REQUESTS');
    else if (fault === 'down') refuse(response, 503, 'INTERNAL_SERVER_ERROR');
    else if (fault === 'nonsense') response.send('<html>Bad gateway</html>');
    else if (accessToken && headers.authorization !== `Bearer ${accessToken}`) refuse(response, 401, 'UNAUTHORIZED');
    else if (fault !== 'hang') next();
  };

  const send: RequestHandler = (request, response) => {
    const body = request.body as PushMessage | PushMessage[];
    const messages = castArray(body).flatMap((message) => castArray(message.to).map((to) => ({ ...message, to })));
    const projects = groupBy(map(messages, 'to'), (to) => (standIn.foreignTokens.has(to) ? '@other/app' : '@our/app'));
    if (messages.some(({ to }) => typeof to !== 'string')) return refuse(response, 400, 'VALIDATION_ERROR');
    if (messages.length > LIMITS.recipients) return refuse(response, 400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (size(projects) > 1) return refuse(response, 400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', projects);
    const tickets = messages.map(accept);
    response.json({ data: Array.isArray(body) || tickets.length > 1 ? tickets : tickets[0] });
  };

  const getReceipts: RequestHandler = (request, response) => {
    const { ids } = request.body as { ids: string[] };
    if (ids.length > LIMITS.receipts) return refuse(response, 400, 'PUSH_TOO_MANY_RECEIPTS');
    const ready = standIn.fault === 'late_receipts' ? [] : ids;
    response.json({ data: Object.fromEntries(ready.map((id) => [id, receipts.get(id)])) });
  };

  const app = express()
    .get('/', (_request, response) => void response.json(standIn.messages))
    .use(express.json({ limit: '1mb' }), admit)
    .post('/--/api/v2/push/send', send)
    .post('/--/api/v2/push/getReceipts', getReceipts);

  const standIn: PushStandIn = {
    ...(await listen(app)),
    messages: [],
    refusals: new Map(),
    foreignTokens: new Set(),
    accessToken: null,
    fault: null,
  };
  return standIn;
}
