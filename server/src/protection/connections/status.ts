import type { ConnectionFault, ConnectionStatus } from '@clickweir/contract';
import { lockDomain } from '../../accounts/domains/model';
import { notify } from '../../accounts/notifications/notify';
import type { Dependencies } from '../../core/dependencies';
import { connections, lockConnection, type ConnectionRow } from './model';

/** Reconnecting mends a dead token, but not an account that refuses. */
const NOTICE_OF = { expired: 'connectionExpired', revoked: 'connectionExpired', error: 'accountProblem' } as const;

/** Records that a connection has stopped working, and tells its owner once. A token renewed meanwhile is left alone. */
export async function markBroken(
  deps: Dependencies,
  { id, domainId, platform, tokenSealed }: ConnectionRow,
  status: Exclude<ConnectionStatus, 'connected'>,
  fault: ConnectionFault | null = null,
): Promise<void> {
  const { db } = deps;
  await db.transaction(async (transaction) => {
    await lockDomain(db, domainId, transaction);
    const current = await lockConnection(db, id, transaction);
    if (current?.tokenSealed !== tokenSealed) return;
    await connections(db).update({ status, fault }, { where: { id }, transaction });
    const kind = NOTICE_OF[status];
    if (current.disconnectingSince || (current.status !== 'connected' && NOTICE_OF[current.status] === kind)) return;
    await notify(deps, { domainId, kind, targetId: id, platform, fault }, transaction);
  });
}
