import type { Platform } from '@clickweir/contract';
import { Transaction } from 'sequelize';
import { recordActivity } from '../../accounts/activity/record';
import { withDomainLock } from '../../accounts/domains/model';
import { requireRole, type DomainWithRole } from '../../accounts/domains/roles';
import type { Actor } from '../../accounts/users/actor';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { enqueue } from '../../core/jobs/job';
import { columnsOfAccount, updateAndActivate } from './account-choice';
import { adapterFor, adaptersOf } from './adapters';
import { deleteUnusedGrant } from './end-grants';
import { grants, type GrantRow } from './grants';
import { connections, lockConnection, WORKING, type ConnectionRow } from './model';

/** A reconnection may come from another login, which need not reach the account that was chosen before. */
async function recheckAccount(
  deps: Dependencies,
  connection: ConnectionRow,
  accountId: string,
): Promise<Partial<ConnectionRow>> {
  try {
    const account = await adaptersOf(deps)[connection.platform].inspectAccount(deps, connection, accountId);
    return typeof account === 'string' ? { status: 'error', fault: account } : columnsOfAccount(account);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { code, fault } = error.problem;
    if (code === 'connection_expired') return {};
    // If the platform is down, the first later call with this token finds any fault.
    return fault ? { status: 'error', fault } : WORKING;
  }
}

/** Makes the connection, or moves the existing one to this grant. The caller holds the domain's lock. */
async function attach(
  deps: Dependencies,
  actor: Actor,
  domainId: string,
  { id: grantId, platform, userId }: GrantRow,
  transaction: Transaction,
): Promise<ConnectionRow> {
  const { db, clock } = deps;
  const where = { domainId, platform };
  const existing = await connections(db).findOne({ where, lock: Transaction.LOCK.NO_KEY_UPDATE, transaction });
  const connection =
    existing ?? (await connections(db).create({ ...where, ...WORKING, connectedAt: clock.now() }, { transaction }));
  const action = existing ? 'connection.renewed' : 'connection.made';
  await recordActivity(deps, actor, { domainId, action, target: platform }, transaction);

  const former = connection.grantId && (await grants(db).findByPk(connection.grantId, { transaction }));
  if (former) {
    if (former.userId !== userId) await adaptersOf(deps)[platform].dropDerivedTokens?.(deps, connection, transaction);
    // Revoking could end the new token too, as a platform need not tell its logins apart.
    await enqueue(deps, deleteUnusedGrant, { grantId: former.id, revoke: false }, { transaction });
  }
  // One that was being taken apart does not work until it has been activated again.
  const status = connection.disconnectingSince ? 'expired' : connection.status;
  const attached = (await connection.update({ grantId, status, disconnectingSince: null }, { transaction })).get();
  return attached.externalAccountId ? attached : updateAndActivate(deps, attached, WORKING, transaction);
}

/** Gives a domain one of the actor's grants. An existing connection keeps its ad account and all else. */
export async function connectDomain(
  deps: Dependencies,
  actor: Actor,
  { domainId, platform }: { domainId: string; platform: Platform },
  takeGrant: (transaction: Transaction) => Promise<GrantRow | null>,
): Promise<ConnectionRow> {
  const { db } = deps;
  const attached = await withDomainLock(db, domainId, async (transaction) => {
    adapterFor(deps, await requireRole(db, actor, domainId, 'manager', transaction), platform);
    const grant = await takeGrant(transaction);
    return grant && attach(deps, actor, domainId, grant, transaction);
  });
  if (!attached) throw new ApiError('not_found');
  if (!attached.externalAccountId) return attached;

  const changes = await recheckAccount(deps, attached, attached.externalAccountId);
  const checked = await withDomainLock(db, domainId, async (transaction) => {
    const current = await lockConnection(db, attached.id, transaction);
    const isAsChecked =
      current?.grantId === attached.grantId && current.externalAccountId === attached.externalAccountId;
    return isAsChecked ? updateAndActivate(deps, current, changes, transaction) : current;
  });
  if (!checked) throw new ApiError('not_found');
  return checked;
}

/** Connects a domain with a consent that the actor gave earlier. */
export async function connectWithGrant(
  deps: Dependencies,
  actor: Actor,
  domain: DomainWithRole,
  grantId: string,
): Promise<ConnectionRow> {
  const own = { where: { id: grantId, userId: actor.id }, raw: true };
  const grant = await grants(deps.db).findOne(own);
  if (!grant) throw new ApiError('not_found');
  const lapsed = await connections(deps.db).count({ where: { grantId, status: ['expired', 'revoked'] } });
  if (lapsed > 0) throw new ApiError('connection_expired');
  return connectDomain(deps, actor, { domainId: domain.id, platform: grant.platform }, (transaction) =>
    grants(deps.db).findOne({ ...own, lock: Transaction.LOCK.KEY_SHARE, transaction }),
  );
}
