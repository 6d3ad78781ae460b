import { LRUCache } from 'lru-cache';
import { SECOND } from '../../core/clock';
import { perServer, type Dependencies } from '../../core/dependencies';
import { hashToken, randomToken } from '../../core/secrets';
import { recordActivity } from '../activity/record';
import type { Actor } from '../users/actor';
import { domains, type DomainRow } from './model';

const PREFIX = 'cw_server_';

export const isServerKey = (token: string): boolean => token.startsWith(PREFIX);

export function findDomainOfServerKey({ db }: Dependencies, key: string): Promise<DomainRow | null> {
  return domains(db).findOne({ where: { serverKeyHash: hashToken(key), deletingSince: null }, raw: true });
}

// By site key. A proxy sends its key with every hit, which must not cost a query each.
const recentHashesOf = perServer(
  ({ db }) =>
    new LRUCache<string, string>({
      max: 10_000,
      ttl: 5 * SECOND,
      ignoreFetchAbort: true,
      async fetchMethod(siteKey) {
        const domain = await domains(db).findOne({ attributes: ['serverKeyHash'], where: { siteKey }, raw: true });
        return domain?.serverKeyHash ?? '';
      },
    }),
);

export async function isServerKeyOfSite(deps: Dependencies, key: string, siteKey: string): Promise<boolean> {
  return isServerKey(key) && hashToken(key) === (await recentHashesOf(deps).fetch(siteKey));
}

/** Replaces the domain's key. Only its hash is stored, so nobody can read it again. */
export async function renewServerKey(deps: Dependencies, actor: Actor, { id, siteKey }: DomainRow): Promise<string> {
  const key = PREFIX + randomToken();
  const renewed = {
    serverKeyHash: hashToken(key),
    serverKeyCreatedAt: deps.clock.now(),
    serverKeyMadeBy: actor.account.id,
  };
  await deps.db.transaction(async (transaction) => {
    await domains(deps.db).update(renewed, { where: { id }, transaction });
    await recordActivity(deps, actor, { domainId: id, action: 'serverKey.renewed' }, transaction);
  });
  recentHashesOf(deps).delete(siteKey);
  return key;
}
