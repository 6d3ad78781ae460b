import { randomUUID } from 'node:crypto';
import express, { type Response } from 'express';
import type { PushMessage, PushOutcome } from '../../server/src/notifications/push-client';
import { listen, type Listening } from '../support/listen';

export interface PushStandIn extends Listening {
  /** `receivedAt` is `performance.now()`. */
  messages: (PushMessage & { receivedAt: number })[];
  /** Tokens whose app was removed, and where the service says so. */
  unregistered: Map<string, 'ticket' | 'receipt'>;
  fault: 'hang' | 'throttle' | 'nonsense' | null;
}

function refuse(response: Response, status: number, code: string): void {
  response.status(status).json({ errors: [{ code, message: code }] });
}

const failure = (error: string): PushOutcome & { message: string } => ({
  status: 'error',
  message: error,
  details: { error },
});

/** Expo's push service, with its documented limits and errors. */
export async function startPushStandIn(): Promise<PushStandIn> {
  const receipts = new Map<string, PushOutcome>();

  function accept(message: PushMessage): PushOutcome {
    const removedIn = standIn.unregistered.get(message.to);
    if (removedIn === 'ticket' || !/^Expo(nent)?PushToken\[.+\]$/.test(message.to))
      return failure('DeviceNotRegistered');
    if (Buffer.byteLength(JSON.stringify(message)) > 4096) return failure('MessageTooBig');
    const id = randomUUID();
    receipts.set(id, removedIn ? failure('DeviceNotRegistered') : { status: 'ok' });
    if (!removedIn) standIn.messages.push({ ...message, receivedAt: performance.now() });
    return { status: 'ok', id };
  }

  const app = express()
    .use(express.json({ limit: '1mb' }), (_request, response, next) => {
      if (standIn.fault === 'throttle') refuse(response, 429, 'TOO_MANY_REQUESTS');
      else if (standIn.fault === 'nonsense') response.send('<html>Bad gateway</html>');
      else if (standIn.fault !== 'hang') next();
    })
    .post('/--/api/v2/push/send', (request, response) => {
      const body = request.body as PushMessage | PushMessage[];
      if (!Array.isArray(body)) response.json({ data: accept(body) });
      else if (body.length > 100) refuse(response, 400, 'PUSH_TOO_MANY_NOTIFICATIONS');
      else response.json({ data: body.map(accept) });
    })
    .post('/--/api/v2/push/getReceipts', (request, response) => {
      const { ids } = request.body as { ids: string[] };
      if (ids.length > 1000) refuse(response, 400, 'PUSH_TOO_MANY_RECEIPTS');
      else response.json({ data: Object.fromEntries(ids.map((id) => [id, receipts.get(id)])) });
    })
    .get('/', (_request, response) => void response.json(standIn.messages));

  const standIn: PushStandIn = { ...(await listen(app)), messages: [], unregistered: new Map(), fault: null };
  return standIn;
}
