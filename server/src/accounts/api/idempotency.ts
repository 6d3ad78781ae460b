import type { RouteDefinition } from '@clickweir/contract';
import type { Request } from 'express';
import { castArray, get } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { SECOND, shift } from '../../core/clock';
import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { hashToken } from '../../core/secrets';
import { requireRole } from '../domains/roles';
import type { Actor } from '../users/actor';

// A first try that has given no answer for this long died with its process.
const ABANDONED_AFTER = 45 * SECOND;

const idempotencyKeys = defineModel('idempotency_keys', {
  userId: column.uuid.key(),
  key: column.text.key(),
  /** The answer is deleted with this domain. A call that creates the domain sets it with the answer. */
  domainId: column.uuid.nullable(),
  /** Null while the call is running. */
  answer: column.jsonb.of<{ body?: unknown }>().nullable(),
  createdAt: column.timer,
});
type KeyRow = RowOf<typeof idempotencyKeys>;
type KeyedCall = Pick<KeyRow, 'userId' | 'key' | 'domainId'>;

/** Hashes the `Idempotency-Key` with the request's method, address and body, so a reused key cannot replay another call. */
export function idempotencyKeyOf(actor: Actor, request: Request, body: unknown): string | undefined {
  const key = request.get('Idempotency-Key');
  // A key's answers are filed under its owner, and must not mix with the owner's or another key's.
  const sender = actor.kind === 'person' ? [] : [actor.id];
  return key && hashToken(JSON.stringify([key, request.method, request.originalUrl, body, ...sender]));
}

/** Access is checked against the domain of the first call, because a resent deletion names a record that is gone. */
export async function findFirstAnswer(
  { db }: Dependencies,
  actor: Actor,
  { needs, response }: RouteDefinition,
  key: string,
): Promise<KeyRow['answer']> {
  const first = await idempotencyKeys(db).findOne({ where: { userId: actor.account.id, key }, raw: true });
  if (!first?.answer) return null;
  // Deleting a domain or handing it over ends the very role that it takes, and its answer is empty.
  const endedOwnership = needs === 'owner' && !response;
  if (first.domainId && !endedOwnership) await requireRole(db, actor, first.domainId, needs);
  return first.answer;
}

/** Does the work and keeps its answer for resends. A refusal changed nothing, so it is not kept. */
export async function answerOnce(
  { db, clock }: Dependencies,
  call: KeyedCall,
  work: () => unknown,
  domainInAnswer?: string,
): Promise<unknown> {
  const claimed = await execute(
    db,
    `insert into idempotency_keys as held (user_id, key, domain_id, created_at) values ($userId, $key, $domainId, $now)
     on conflict (user_id, key) do update set created_at = $now
     where held.answer is null and held.created_at < $abandoned`,
    { ...call, now: clock.now(), abandoned: shift(clock.now(), -ABANDONED_AFTER) },
  );
  if (!claimed) throw new ApiError('unavailable', { detail: 'This request is still running.', retryAfterSeconds: 1 });

  const where = { userId: call.userId, key: call.key };
  let body: unknown;
  try {
    body = await work();
  } catch (error) {
    await idempotencyKeys(db).destroy({ where });
    throw error;
  }
  const domainId = domainInAnswer ? String(get(body, domainInAnswer)) : call.domainId;
  await idempotencyKeys(db).update({ answer: { body }, domainId }, { where });
  return body;
}

/** Drops the kept answers that are a copy of records which are being deleted. */
export async function forgetAnswersAbout(
  { db }: Dependencies,
  domainId: string | string[],
  id: string | string[],
  transaction?: Transaction,
): Promise<void> {
  const answer = { body: { id: { [Op.in]: castArray(id) } } };
  await idempotencyKeys(db).destroy({ where: { domainId, answer }, transaction });
}
