import type { LeftBehind, Platform } from '@clickweir/contract';
import { recordActivity } from '../../accounts/activity/record';
import { lockDomain } from '../../accounts/domains/model';
import type { Actor } from '../../accounts/users/actor';
import { DAY, SECOND, shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { adaptersOf } from './adapters';
import { deleteUnusedGrant } from './end-grants';
import { accountChanged } from './events';
import { deleteFigures } from './figures';
import { connections, lockConnection, type ConnectionRow } from './model';

// Longer than any quota wait. Past it a deletion goes ahead, whatever is still on the platform.
const GIVE_UP_AFTER = 2 * DAY;

/** What would stay on the platforms if the domain were deleted now, because a token is dead. */
export async function findLeftBehind(deps: Dependencies, domainId: string, only?: Platform): Promise<LeftBehind[]> {
  const rows = await connections(deps.db).findAll({ where: { domainId, ...(only && { platform: only }) }, raw: true });
  const found = await Promise.all(
    rows.map(async (connection) => ({
      platform: connection.platform,
      externalAccountId: connection.externalAccountId ?? '',
      entries: await adaptersOf(deps)[connection.platform].findLeftBehind(deps, connection),
    })),
  );
  return found.filter(({ entries }) => entries.length > 0);
}

/** Does nothing when the user has reconnected meanwhile. */
function deleteConnection(deps: Dependencies, { id, domainId }: ConnectionRow): Promise<void> {
  const { db } = deps;
  return db.transaction(async (transaction) => {
    const domain = await lockDomain(db, domainId, transaction);
    const connection = await lockConnection(db, id, transaction);
    if (!connection?.disconnectingSince) return;
    await adaptersOf(deps)[connection.platform].forget?.(deps, connection, transaction);
    await connections(db).destroy({ where: { id }, transaction });
    if (domain) {
      await deleteFigures(deps, connection, transaction);
      await accountChanged.publish(deps, connection, transaction);
    }
    const { grantId } = connection;
    if (grantId) await enqueue(deps, deleteUnusedGrant, { grantId, revoke: true }, { transaction });
  });
}

async function releaseConnection(deps: Dependencies, connection: ConnectionRow): Promise<boolean> {
  const { disconnectingSince, platform } = connection;
  if (!disconnectingSince) return true;
  const isOverdue = shift(disconnectingSince, GIVE_UP_AFTER) <= deps.clock.now();
  const adapter = adaptersOf(deps)[platform];
  if (adapter.isSetUp(deps) && !isOverdue && !(await adapter.release(deps, connection))) return false;
  await deleteConnection(deps, connection);
  return true;
}

/** Takes the domain's entries off the platforms. True once that is done, or can never be. Safe to call again. */
export async function releaseDomain(deps: Dependencies, domainId: string): Promise<boolean> {
  const { db, clock } = deps;
  await connections(db).update({ disconnectingSince: clock.now() }, { where: { domainId, disconnectingSince: null } });
  const rows = await connections(db).findAll({ where: { domainId }, raw: true });
  const released = await Promise.all(rows.map((connection) => releaseConnection(deps, connection)));
  return released.every(Boolean);
}

export const finishDisconnect: Job<{ connectionId: string }> = {
  name: 'finishDisconnect',
  queue: 'bulk',
  async run(deps, { connectionId }) {
    const { db, clock } = deps;
    const connection = await connections(db).findByPk(connectionId, { raw: true });
    if (!connection?.disconnectingSince || (await releaseConnection(deps, connection))) return;
    const waited = clock.now().getTime() - connection.disconnectingSince.getTime();
    const runAt = shift(clock.now(), SECOND + waited / 10);
    await enqueue(deps, finishDisconnect, { connectionId }, { key: connectionId, runAt });
  },
};

export function beginDisconnect(deps: Dependencies, actor: Actor, connection: ConnectionRow): Promise<void> {
  const { id: connectionId, domainId, platform: target } = connection;
  const { db, clock } = deps;
  return db.transaction(async (transaction) => {
    const where = { id: connectionId, disconnectingSince: null };
    const [begun] = await connections(db).update({ disconnectingSince: clock.now() }, { where, transaction });
    if (begun) await recordActivity(deps, actor, { domainId, action: 'connection.ended', target }, transaction);
    await enqueue(deps, finishDisconnect, { connectionId }, { key: connectionId, transaction });
  });
}
