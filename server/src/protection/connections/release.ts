import type { LeftBehind, Platform } from '@clickweir/contract';
import { Op } from 'sequelize';
import { lockDomain } from '../../accounts/domains/model';
import { DAY, SECOND, shift } from '../../core/clock';
import type { Parts } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { refreshReportTimeZone } from '../rollups/time-zone';
import { adapterOf } from './adapters';
import { consents } from './consent';
import { deleteFigures } from './figures';
import { connections, lockConnection, type ConnectionRow } from './model';

// Longer than any quota wait. Past it a deletion goes ahead, whatever is still on the platform.
const GIVE_UP_AFTER = 2 * DAY;

/** What would stay on the platforms if the domain were deleted now, because a token is dead. */
export async function findLeftBehind(parts: Parts, domainId: string, only?: Platform): Promise<LeftBehind[]> {
  const rows = await connections(parts.db).findAll({ where: { domainId, ...(only && { platform: only }) }, raw: true });
  const found = await Promise.all(
    rows.map(async (connection) => ({
      platform: connection.platform,
      externalAccountId: connection.externalAccountId ?? '',
      entries: await adapterOf(connection.platform).findLeftBehind(parts, connection),
    })),
  );
  return found.filter(({ entries }) => entries.length > 0);
}

/** False when the user has reconnected meanwhile. */
function deleteConnection(parts: Parts, { id, domainId }: ConnectionRow): Promise<boolean> {
  const { db } = parts;
  return db.transaction(async (transaction) => {
    const domain = await lockDomain(db, domainId, transaction);
    const connection = await lockConnection(db, id, transaction);
    if (!connection?.disconnectingSince) return false;
    await adapterOf(connection.platform).forget?.(parts, connection, transaction);
    await connections(db).destroy({ where: { id }, transaction });
    if (domain) {
      await deleteFigures(parts, connection, transaction);
      await refreshReportTimeZone(parts, domainId, transaction);
    }
    return true;
  });
}

/** Revoking ends every token that the person gave this installation, so it waits for the last of them. */
async function revokeIfLast(parts: Parts, connection: ConnectionRow): Promise<void> {
  const { db, clock, log } = parts;
  const { platform, providerUserId } = connection;
  const where = { platform, providerUserId };
  const unclaimed = await consents(db).count({ where: { ...where, expiresAt: { [Op.gt]: clock.now() } } });
  if (!parts[platform] || unclaimed > 0 || (await connections(db).count({ where })) > 0) return;
  await adapterOf(platform)
    .revoke(parts, connection)
    .catch((error: unknown) => log.info({ err: error, platform }, 'a deleted token could not be revoked'));
}

async function releaseConnection(parts: Parts, connection: ConnectionRow): Promise<boolean> {
  const { disconnectingSince, platform } = connection;
  if (!disconnectingSince) return true;
  const isOverdue = shift(disconnectingSince, GIVE_UP_AFTER) <= parts.clock.now();
  if (parts[platform] && !isOverdue && !(await adapterOf(platform).release(parts, connection))) return false;
  if (await deleteConnection(parts, connection)) await revokeIfLast(parts, connection);
  return true;
}

/** Takes the domain's entries off the platforms. True once that is done, or can never be. Safe to call again. */
export async function releaseDomain(parts: Parts, domainId: string): Promise<boolean> {
  const { db, clock } = parts;
  await connections(db).update({ disconnectingSince: clock.now() }, { where: { domainId, disconnectingSince: null } });
  const rows = await connections(db).findAll({ where: { domainId }, raw: true });
  const released = await Promise.all(rows.map((connection) => releaseConnection(parts, connection)));
  return released.every(Boolean);
}

export const finishDisconnect: Job<{ connectionId: string }> = {
  name: 'finishDisconnect',
  lane: 'bulk',
  async run(parts, { connectionId }) {
    const { db, clock } = parts;
    const connection = await connections(db).findByPk(connectionId, { raw: true });
    if (!connection?.disconnectingSince || (await releaseConnection(parts, connection))) return;
    const waited = clock.now().getTime() - connection.disconnectingSince.getTime();
    const runAt = shift(clock.now(), SECOND + waited / 10);
    await enqueue(parts, finishDisconnect, { connectionId }, { key: connectionId, runAt });
  },
};

export function beginDisconnect(parts: Parts, connectionId: string): Promise<void> {
  const { db, clock } = parts;
  return db.transaction(async (transaction) => {
    const where = { id: connectionId, disconnectingSince: null };
    await connections(db).update({ disconnectingSince: clock.now() }, { where, transaction });
    await enqueue(parts, finishDisconnect, { connectionId }, { key: connectionId, transaction });
  });
}
