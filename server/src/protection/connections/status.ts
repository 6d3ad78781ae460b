import type { ConnectionFault, ConnectionStatus, SyncReason } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { lockDomain } from '../../accounts/domains/model';
import { notify } from '../../accounts/notifications/notify';
import type { Dependencies } from '../../core/dependencies';
import { connections, findOnSameGrant, lockConnection, type ConnectionRow } from './model';

/** Reconnecting mends a dead token, but not an account that refuses. */
const NOTICE_OF = { expired: 'connectionExpired', revoked: 'connectionExpired', error: 'accountProblem' } as const;

interface Breakage {
  status: Exclude<ConnectionStatus, 'connected'>;
  fault: ConnectionFault | null;
  grantId?: null;
}

/** What a block waits for while its domain's connection is broken. */
export const waitingFor = (status: Breakage['status']): SyncReason =>
  status === 'error' ? 'account_problem' : 'connection_expired';

/** Tells the domain's people, unless they have been told already. The caller holds the domain's lock. */
export async function saveBroken(
  deps: Dependencies,
  current: ConnectionRow,
  breakage: Breakage,
  transaction: Transaction,
): Promise<void> {
  const { id, domainId, platform } = current;
  await connections(deps.db).update(breakage, { where: { id }, transaction });
  const kind = NOTICE_OF[breakage.status];
  if (current.disconnectingSince || (current.status !== 'connected' && NOTICE_OF[current.status] === kind)) return;
  await notify(deps, { domainId, kind, targetId: id, platform, fault: breakage.fault }, transaction);
}

/**
 * Records that a connection has stopped working. A dead token stops every connection that shares it, and one that was
 * renewed meanwhile is left alone.
 */
export async function markBroken(
  deps: Dependencies,
  connection: ConnectionRow,
  status: Breakage['status'],
  fault: Breakage['fault'] = null,
): Promise<void> {
  const { db } = deps;
  const mark = ({ id, domainId }: ConnectionRow): Promise<boolean> =>
    db.transaction(async (transaction) => {
      await lockDomain(db, domainId, transaction);
      const current = await lockConnection(db, id, transaction);
      if (!current?.grantId || current.grantId !== connection.grantId) return false;
      await saveBroken(deps, current, { status, fault }, transaction);
      return true;
    });
  // A call also fails when its connection has just lost the grant, which says nothing of the token.
  if (!(await mark(connection)) || status === 'error') return;
  for (const other of await findOnSameGrant(db, connection)) await mark(other);
}
