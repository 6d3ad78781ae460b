import type { Request } from 'express';
import { SECOND, shift } from '../clock';
import { execute, select } from '../db/sql';
import type { DomainRow } from '../domains/model';
import type { Parts } from '../parts';
import { hashToken } from '../secrets';
import { ApiError } from './problem';

// A first try that has given no answer for this long died with its process.
const ABANDONED_AFTER = 45 * SECOND;

/** Names this request's `Idempotency-Key` together with what it asks, so a reused key cannot replay another call. */
export function idempotencyKeyOf(request: Request, body: unknown): string | undefined {
  const key = request.get('Idempotency-Key');
  if (!key || request.method === 'GET') return undefined;
  return hashToken(JSON.stringify([key, request.method, request.originalUrl, body]));
}

/** Asked before the access check, because a resent deletion names a record that is gone. */
export async function findFirstAnswer({ db }: Parts, userId: string, key: string): Promise<{ body?: unknown } | null> {
  const [row] = await select<{ answer: { body?: unknown } | null }>(
    db,
    'select answer from idempotency_keys where user_id = $userId and key = $key',
    { userId, key },
  );
  return row?.answer ?? null;
}

/** Does the work and keeps its answer for resends. A refusal changed nothing, so it is not kept. */
export async function answerOnce(
  { db, clock }: Parts,
  domain: DomainRow,
  key: string,
  work: () => unknown,
): Promise<unknown> {
  const row = { userId: domain.userId, key };
  const thisRow = 'user_id = $userId and key = $key';
  const claimed = await execute(
    db,
    `insert into idempotency_keys as held (user_id, key, domain_id, created_at) values ($userId, $key, $domainId, $now)
     on conflict (user_id, key) do update set created_at = $now
     where held.answer is null and held.created_at < $abandoned`,
    { ...row, domainId: domain.id, now: clock.now(), abandoned: shift(clock.now(), -ABANDONED_AFTER) },
  );
  if (!claimed) throw new ApiError('unavailable', { detail: 'This request is still running.', retryAfterSeconds: 1 });

  let body: unknown;
  try {
    body = await work();
  } catch (error) {
    await execute(db, `delete from idempotency_keys where ${thisRow}`, row);
    throw error;
  }
  await execute(db, `update idempotency_keys set answer = $answer where ${thisRow}`, {
    ...row,
    answer: JSON.stringify({ body }),
  });
  return body;
}
