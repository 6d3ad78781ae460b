import { column } from '../../core/db/column';
import { defineModel, type RowOf } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import { signIns } from '../users/sign-ins';
import type { PushOutcome } from './push-client';

/** A sign-in that takes pushes. */
export type Phone = Pick<RowOf<typeof tickets>, 'tokenHash' | 'pushToken'>;

export const tickets = defineModel('push_tickets', {
  id: column.text.key(),
  /** Null for a test push. */
  notificationId: column.uuid.nullable(),
  tokenHash: column.text,
  pushToken: column.text,
  sentAt: column.timer,
});

/** Why a phone's last push failed. It stays until a later one is delivered. */
export const refusals = defineModel('push_refusals', {
  tokenHash: column.text.key(),
  code: column.text,
  message: column.text,
});

export function isThrottled({ details }: PushOutcome): boolean {
  return details?.error === 'MessageRateExceeded';
}

/** Takes a ticket or a receipt that reports an error. */
export async function recordRefusal(
  { db, log }: Dependencies,
  { tokenHash, pushToken }: Phone,
  { details, message = '' }: PushOutcome,
): Promise<void> {
  if (details?.error === 'DeviceNotRegistered') {
    await signIns(db).update({ pushToken: null }, { where: { tokenHash, pushToken } });
    return;
  }
  // Expo quotes the token, with which anyone could push to that phone.
  const refusal = { code: details?.error ?? 'ExpoError', message: message.replaceAll(pushToken, 'this phone') };
  log.warn({ refusal }, 'a push was refused');
  await refusals(db).upsert({ tokenHash, ...refusal });
}
