import { lockDomain } from '../../accounts/domains/model';
import type { Parts } from '../../core/dependencies';
import type { Job } from '../../core/jobs/job';
import type { Service } from '../../core/module';
import { updateAndActivate } from './account-choice';
import { connections, lockConnection, type ConnectionRow } from './model';
import { markBroken } from './status';

function restore(parts: Parts, { id, domainId }: ConnectionRow): Promise<void> {
  const { db } = parts;
  return db.transaction(async (transaction) => {
    const current = (await lockDomain(db, domainId, transaction)) && (await lockConnection(db, id, transaction));
    if (current?.fault !== 'key_changed') return;
    await updateAndActivate(parts, current, { status: 'connected', fault: null }, transaction);
  });
}

/** Expires the connections whose token no configured key opens, and restores them if that key comes back. */
export const checkTokenKeys: Job = {
  name: 'checkTokenKeys',
  lane: 'bulk',
  cron: '*/10 * * * *',
  async run(parts) {
    for (const connection of await connections(parts.db).findAll({ raw: true })) {
      const isReadable = parts.secrets.canDecrypt(connection.tokenSealed);
      const isMarked = connection.fault === 'key_changed';
      if (isReadable && isMarked) await restore(parts, connection);
      if (!isReadable && !isMarked) await markBroken(parts, connection, 'expired', 'key_changed');
    }
  },
};

/** The key changes with a restart, so the first answer after one already tells of it. */
export const tokenKeysService: Service = {
  roles: ['api', 'worker'],
  async start(parts) {
    await checkTokenKeys.run(parts, {});
    return { stop: () => Promise.resolve() };
  },
};
