import type { Platform } from '@clickweir/contract';
import { map } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { recordActivity } from '../../accounts/activity/record';
import { withDomainLock } from '../../accounts/domains/model';
import type { Actor } from '../../accounts/users/actor';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { hashToken } from '../../core/secrets';
import { updateAndActivate } from './account-choice';
import { adaptersOf } from './adapters';
import { connectDomain } from './connect';
import { consents } from './consent';
import { grants, type GrantRow } from './grants';
import { connections, findOnSameGrant, lockConnection, WORKING, type ConnectionRow } from './model';
import type { Grant } from './platform';

/** Stores the grant in place of those that the same person gave with the same login, on every domain that used them. */
async function saveGrant(
  { db, secrets, clock }: Dependencies,
  giver: { userId: string; platform: Platform },
  grantSealed: string,
  transaction: Transaction,
): Promise<GrantRow> {
  const { token, ...given } = JSON.parse(secrets.decrypt(grantSealed)) as Grant;
  const { providerUserId } = given;
  const earlier = providerUserId
    ? await grants(db).findAll({ where: { ...giver, providerUserId }, order: ['id'], lock: true, transaction })
    : [];
  const grant = await grants(db).create(
    { ...given, ...giver, tokenSealed: secrets.encrypt(token), grantedAt: clock.now() },
    { transaction },
  );
  await connections(db).update({ grantId: grant.id }, { where: { grantId: map(earlier, 'id') }, transaction });
  await grants(db).destroy({ where: { id: map(earlier, 'id') }, transaction });
  return grant;
}

/** Sets another domain going again, now that its grant has a new token. */
async function resume(
  deps: Dependencies,
  actor: Actor,
  { id, domainId, grantId, platform }: ConnectionRow,
): Promise<void> {
  await withDomainLock(deps.db, domainId, async (transaction) => {
    const current = await lockConnection(deps.db, id, transaction);
    if (current?.grantId !== grantId || current.disconnectingSince) return;
    if (current.status === 'connected') {
      await adaptersOf(deps)[platform].renewDerivedTokens?.(deps, current, transaction);
    } else if (current.status === 'error') {
      // An account's own fault ends only when the platform shows that it has.
      await updateAndActivate(deps, current, {}, transaction);
    } else {
      await updateAndActivate(deps, current, WORKING, transaction);
      await recordActivity(deps, actor, { domainId, action: 'connection.renewed', target: platform }, transaction);
    }
  });
}

/** Makes the connection or renews it, along with the person's other connections of the same login. */
export async function redeemClaim(deps: Dependencies, actor: Actor, claim: string): Promise<ConnectionRow> {
  const { db, clock } = deps;
  const consent = await consents(db).findOne({
    where: { claimHash: hashToken(claim), userId: actor.id, expiresAt: { [Op.gt]: clock.now() } },
  });
  if (!consent?.grantSealed || !deps.secrets.canDecrypt(consent.grantSealed)) throw new ApiError('not_found');
  const { id, userId, platform, grantSealed } = consent;

  const connection = await connectDomain(deps, actor, consent, async (transaction) => {
    const isFirstUse = await consents(db).destroy({ where: { id }, transaction });
    return isFirstUse ? saveGrant(deps, { userId, platform }, grantSealed, transaction) : null;
  });
  for (const other of await findOnSameGrant(db, connection)) await resume(deps, actor, other);
  return connection;
}
