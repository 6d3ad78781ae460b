import { lockDomain } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import { scheduledJob } from '../../core/jobs/job';
import type { Service } from '../../core/module';
import { updateAndActivate } from './account-choice';
import { connections, lockConnection, type ConnectionRow } from './model';
import { markBroken } from './status';

function restore(deps: Dependencies, { id, domainId }: ConnectionRow): Promise<void> {
  const { db } = deps;
  return db.transaction(async (transaction) => {
    const current = (await lockDomain(db, domainId, transaction)) && (await lockConnection(db, id, transaction));
    if (current?.fault !== 'key_changed') return;
    await updateAndActivate(deps, current, { status: 'connected', fault: null }, transaction);
  });
}

/** Expires the connections whose token no configured key opens, and restores them if that key comes back. */
export const checkTokenKeys = scheduledJob('checkTokenKeys', '*/10 * * * *', async (deps) => {
  for (const connection of await connections(deps.db).findAll({ raw: true })) {
    const isReadable = deps.secrets.canDecrypt(connection.tokenSealed);
    const isMarked = connection.fault === 'key_changed';
    if (isReadable && isMarked) await restore(deps, connection);
    if (!isReadable && !isMarked) await markBroken(deps, connection, 'expired', 'key_changed');
  }
});

/** The key changes with a restart, so the first answer after one already tells of it. */
export const tokenKeysService: Service = {
  roles: ['api', 'worker'],
  async start(deps) {
    await checkTokenKeys.run(deps, {});
    return { stop: () => Promise.resolve() };
  },
};
