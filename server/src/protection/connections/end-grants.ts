import { map } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { lockDomain } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { adaptersOf } from './adapters';
import { consents } from './consent';
import { grants, type GrantRow } from './grants';
import { connections } from './model';
import { saveBroken } from './status';

/** Revoking ends every token that the login gave this installation, whoever holds them, so it waits for the last. */
async function revokeIfLast(deps: Dependencies, grant: GrantRow): Promise<void> {
  const { db, clock, log, secrets } = deps;
  const { platform, providerUserId, tokenSealed } = grant;
  const where = { platform, providerUserId };
  const unclaimed = { ...where, claimHash: { [Op.ne]: null }, expiresAt: { [Op.gt]: clock.now() } };
  const others = (await consents(db).count({ where: unclaimed })) + (await grants(db).count({ where }));
  const adapter = adaptersOf(deps)[platform];
  if (others > 0 || !adapter.isSetUp(deps) || !secrets.canDecrypt(tokenSealed)) return;
  await adapter
    .revoke(deps, secrets.decrypt(tokenSealed))
    .catch((error: unknown) => log.info({ err: error, platform }, 'a deleted token could not be revoked'));
}

/** Deletes a grant that a connection has let go of, unless another still uses it. */
export const deleteUnusedGrant: Job<{ grantId: string; revoke: boolean }> = {
  name: 'deleteUnusedGrant',
  queue: 'bulk',
  async run(deps, { grantId, revoke }) {
    const { db } = deps;
    const deleted = await db.transaction(async (transaction) => {
      const grant = await grants(db).findByPk(grantId, { lock: true, transaction });
      if (!grant || (await connections(db).count({ where: { grantId }, transaction })) > 0) return null;
      await grant.destroy({ transaction });
      return grant;
    });
    if (deleted && revoke) await revokeIfLast(deps, deleted);
  },
};

/**
 * Takes a person's grants from the domains that they no longer manage. Our entries stay on the platforms, since
 * removing them would take that person's token, and pass to whoever reconnects.
 */
export async function endGrantsFor(
  deps: Dependencies,
  { userId, domainIds }: { userId: string; domainIds: string[] },
  transaction: Transaction,
): Promise<void> {
  const { db } = deps;
  // Connecting checks the role under this lock, so no connection can be made unseen meanwhile.
  for (const id of domainIds.toSorted()) await lockDomain(db, id, transaction);
  const given = await grants(db).findAll({ attributes: ['id'], where: { userId }, transaction });
  const where = { domainId: domainIds, grantId: map(given, 'id') };
  for (const connection of await connections(db).findAll({ where, raw: true, transaction })) {
    await saveBroken(deps, connection, { grantId: null, status: 'revoked', fault: 'consent_ended' }, transaction);
    await adaptersOf(deps)[connection.platform].dropDerivedTokens?.(deps, connection, transaction);
  }
  for (const { id } of given) await enqueue(deps, deleteUnusedGrant, { grantId: id, revoke: true }, { transaction });
}
