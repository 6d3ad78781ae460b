import { groupBy, partition } from 'lodash-es';
import { lockDomain } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import { scheduledJob } from '../../core/jobs/job';
import type { Service } from '../../core/module';
import { updateAndActivate } from './account-choice';
import { grants } from './grants';
import { connections, lockConnection, WORKING, type ConnectionRow } from './model';
import { markBroken } from './status';

function restore(deps: Dependencies, { id, domainId }: ConnectionRow): Promise<void> {
  const { db } = deps;
  return db.transaction(async (transaction) => {
    const current = (await lockDomain(db, domainId, transaction)) && (await lockConnection(db, id, transaction));
    if (current?.fault !== 'key_changed') return;
    await updateAndActivate(deps, current, WORKING, transaction);
  });
}

/** Expires the connections whose token no configured key opens, and restores them if that key comes back. */
export const checkTokenKeys = scheduledJob('checkTokenKeys', '*/10 * * * *', async (deps) => {
  const connectionsOf = groupBy(await connections(deps.db).findAll({ raw: true }), 'grantId');
  for (const { id, tokenSealed } of await grants(deps.db).findAll({ raw: true })) {
    const [marked, [unmarked]] = partition(connectionsOf[id], { fault: 'key_changed' });
    if (deps.secrets.canDecrypt(tokenSealed)) for (const connection of marked) await restore(deps, connection);
    else if (unmarked) await markBroken(deps, unmarked, 'expired', 'key_changed');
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
