import { MINUTE } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { hashToken, randomToken } from '../../core/secrets';
import type { Actor } from '../users/actor';
import { findUserById } from '../users/model';
import { apiKeys } from './model';

const PREFIX = 'cw_key_';
const LAST_USE_PRECISION = MINUTE;

export const newApiKeyToken = (): string => PREFIX + randomToken();
export const isApiKey = (token: string): boolean => token.startsWith(PREFIX);

export async function findApiKeyActor({ db, clock }: Dependencies, token: string): Promise<Actor | null> {
  const key = await apiKeys(db).findOne({ where: { tokenHash: hashToken(token) } });
  const account = key && (await findUserById(db, key.ownerId));
  if (!account) return null;

  const { id, name, role, domainIds, lastUsedAt } = key;
  const now = clock.now();
  if (!lastUsedAt || Math.abs(now.getTime() - lastUsedAt.getTime()) >= LAST_USE_PRECISION) {
    await key.update({ lastUsedAt: now });
  }
  return { kind: 'apiKey', id, name, account, permission: { role, domainIds } };
}
