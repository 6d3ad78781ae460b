import type { PushRefusal } from '@clickweir/contract';
import { DataTypes } from 'sequelize';
import { defineModel } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import { signIns } from '../users/sign-ins';
import type { PushOutcome } from './push-client';

/** A sign-in that takes pushes. */
export interface Phone {
  tokenHash: string;
  pushToken: string;
}

interface TicketRow extends Phone {
  id: string;
  /** Null for a test push. */
  notificationId: string | null;
  sentAt: Date;
}

export const tickets = defineModel<TicketRow>('push_tickets', {
  id: { type: DataTypes.TEXT, primaryKey: true },
  notificationId: DataTypes.UUID,
  tokenHash: DataTypes.TEXT,
  pushToken: DataTypes.TEXT,
  sentAt: DataTypes.DATE,
});

/** Why a phone's last push failed. It stays until a later one is delivered. */
export const refusals = defineModel<PushRefusal & { tokenHash: string }>('push_refusals', {
  tokenHash: { type: DataTypes.TEXT, primaryKey: true },
  code: DataTypes.TEXT,
  message: DataTypes.TEXT,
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
