import type { WebhookMessage } from '@clickweir/contract';
import { Webhook } from 'standardwebhooks';
import { SECOND } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { bodyFor } from './chat-tools';
import { failedWith, isAccepted, webhookClientOf, type Outcome } from './client';
import type { DeliveryRow, EndpointRow } from './model';

/** Signs a message by the Standard Webhooks scheme, and posts it once. */
export async function attempt(
  deps: Dependencies,
  { urlSealed, secretSealed }: EndpointRow,
  messageId: string,
  message: WebhookMessage,
): Promise<Outcome> {
  const { secrets, clock } = deps;
  if (!secrets.canDecrypt(urlSealed) || !secrets.canDecrypt(secretSealed)) return failedWith('key_changed');
  const url = secrets.decrypt(urlSealed);
  const body = bodyFor(new URL(url), message);
  const now = clock.now();
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Clickweir',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(now.getTime() / SECOND)),
    'webhook-signature': new Webhook(secrets.decrypt(secretSealed)).sign(messageId, now, body),
  };
  return webhookClientOf(deps).post(url, headers, body);
}

/** What the log keeps of an attempt. Without `retryAt`, a failure is final. */
export function logOf(
  outcome: Outcome,
  at: Date,
  retryAt: Date | null = null,
): Pick<DeliveryRow, 'state' | 'status' | 'failure' | 'answer' | 'lastAttemptAt' | 'nextAttemptAt'> {
  const common = { status: outcome.status, failure: outcome.failure, lastAttemptAt: at };
  if (isAccepted(outcome)) return { ...common, state: 'delivered', answer: null, nextAttemptAt: null };
  return { ...common, state: retryAt ? 'pending' : 'failed', answer: outcome.answer || null, nextAttemptAt: retryAt };
}
