import { chunk } from 'lodash-es';
import { Type, type Static, type TSchema } from 'typebox';
import { SECOND } from '../clock';
import { matches } from '../http/validate';
import type { Settings } from '../settings';

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  badge: number;
  sound: 'default';
  priority: 'high';
  channelId: string;
  data: object;
}

const Outcome = Type.Object({
  status: Type.String(),
  id: Type.Optional(Type.String({ maxLength: 200 })),
  details: Type.Optional(Type.Object({ error: Type.Optional(Type.String()) })),
});
/** A ticket or a receipt. */
export type PushOutcome = Static<typeof Outcome>;

const Tickets = Type.Object({ data: Type.Tuple([Outcome]) });
const Receipts = Type.Object({ data: Type.Record(Type.String(), Outcome) });
const RECEIPTS_PER_CALL = 300;

/** Expo's push service. Both calls throw when it refuses, hangs or answers nonsense. */
export interface PushClient {
  /** One message a call, because a single token of another Expo project would fail a whole batch. */
  send(message: PushMessage): Promise<PushOutcome>;
  /** Tickets that have no receipt yet are left out. */
  receipts(ticketIds: string[]): Promise<Record<string, PushOutcome>>;
}

export function createPushClient({ PUSH_URL, PUSH_ACCESS_TOKEN }: Settings, timeout = 10 * SECOND): PushClient {
  // The setting may be the service's origin, or any longer part of the send address.
  const base = PUSH_URL.replace(/\/(--(\/.*)?)?$/, '');

  async function post<Schema extends TSchema>(call: string, body: object, schema: Schema): Promise<Static<Schema>> {
    const response = await fetch(`${base}/--/api/v2/push/${call}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(PUSH_ACCESS_TOKEN && { Authorization: `Bearer ${PUSH_ACCESS_TOKEN}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(timeout),
    });
    const answer: unknown = await response.json().catch(() => null);
    if (!response.ok || !matches(schema, answer))
      throw new Error(`The push service answered ${response.status} unusably.`);
    return answer;
  }

  return {
    async send(message) {
      return (await post('send', [message], Tickets)).data[0];
    },
    async receipts(ticketIds) {
      const receipts: Record<string, PushOutcome> = {};
      for (const ids of chunk(ticketIds, RECEIPTS_PER_CALL)) {
        Object.assign(receipts, (await post('getReceipts', { ids }, Receipts)).data);
      }
      return receipts;
    },
  };
}
