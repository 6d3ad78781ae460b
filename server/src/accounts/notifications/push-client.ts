import type { PushData } from '@clickweir/contract';
import { chunk } from 'lodash-es';
import { Type, type Static } from 'typebox';
import { SECOND } from '../../core/clock';
import { declareDependency } from '../../core/dependencies';
import { matches } from '../../core/http/validate';
import type { Settings } from '../../core/settings';

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  badge: number;
  sound: 'default';
  priority: 'high';
  channelId: string;
  data?: PushData;
}

const Outcome = Type.Object({
  status: Type.String(),
  id: Type.Optional(Type.String({ maxLength: 200 })),
  message: Type.Optional(Type.String()),
  details: Type.Optional(Type.Object({ error: Type.Optional(Type.String()) })),
});
/** A ticket or a receipt. */
export type PushOutcome = Static<typeof Outcome>;

const Tickets = Type.Object({ data: Type.Tuple([Outcome]) });
const Receipts = Type.Object({ data: Type.Record(Type.String(), Outcome) });
const RequestErrors = Type.Object({ errors: Type.Array(Type.Object({ code: Type.String(), message: Type.String() })) });
const RECEIPTS_PER_CALL = 300;

interface Answer {
  status: number;
  body: unknown;
  /** Why the whole request failed, if the service says. */
  error?: { code: string; message: string };
}

/** The service is down, busy or answering nonsense, so a later try may work. */
export class PushUnavailable extends Error {}

function unusable({ status, error }: Answer): PushUnavailable {
  const cause = error ? `${error.code}: ${error.message}` : 'unusably.';
  return new PushUnavailable(`The push service answered ${status} ${cause}`);
}

/** Expo's push service. Both calls may throw `PushUnavailable`. */
export interface PushClient {
  /** One message a call, because a single token of another Expo project would fail a whole batch. */
  send(message: PushMessage): Promise<PushOutcome>;
  /** Tickets that have no receipt yet are left out. */
  receipts(ticketIds: string[]): Promise<Record<string, PushOutcome>>;
}

export function createPushClient({ PUSH_URL, PUSH_ACCESS_TOKEN }: Settings, timeout = 10 * SECOND): PushClient {
  // The setting may be the service's origin, or any longer part of the send address.
  const base = PUSH_URL.replace(/\/(--(\/.*)?)?$/, '');

  async function post(call: string, payload: object): Promise<Answer> {
    const response = await fetch(`${base}/--/api/v2/push/${call}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(PUSH_ACCESS_TOKEN && { Authorization: `Bearer ${PUSH_ACCESS_TOKEN}` }),
      },
      body: JSON.stringify(payload),
      signal: AbortSignal.timeout(timeout),
    }).catch((cause: unknown) => {
      throw new PushUnavailable('The push service could not be reached.', { cause });
    });
    const body: unknown = await response.json().catch(() => null);
    return { status: response.status, body, error: matches(RequestErrors, body) ? body.errors[0] : undefined };
  }

  return {
    async send(message) {
      const answer = await post('send', [message]);
      const { status, body, error } = answer;
      if (status === 200 && matches(Tickets, body)) return body.data[0];
      const isFinal = status >= 400 && status < 500 && status !== 429;
      if (!isFinal || !error) throw unusable(answer);
      return { status: 'error', message: error.message, details: { error: error.code } };
    },
    async receipts(ticketIds) {
      const receipts: Record<string, PushOutcome> = {};
      for (const ids of chunk(ticketIds, RECEIPTS_PER_CALL)) {
        const answer = await post('getReceipts', { ids });
        if (!matches(Receipts, answer.body)) throw unusable(answer);
        Object.assign(receipts, answer.body.data);
      }
      return receipts;
    },
  };
}

export const pushClientOf = declareDependency<PushClient>('the push client');
