import type { LeftBehind } from '@clickweir/contract';
import { Op, type Sequelize, type Transaction } from 'sequelize';
import { SECOND, shift } from '../../core/clock';
import { inBatches } from '../../core/db/batches';
import { listShardedTables } from '../../core/db/sharded-tables';
import { execute } from '../../core/db/sql';
import { declareDependency, type Dependencies } from '../../core/dependencies';
import { defineEvent } from '../../core/events';
import { enqueue, type Job } from '../../core/jobs/job';
import { accountClosed } from '../users/deletion';
import { users } from '../users/model';
import { domains, type DomainRow } from './model';

/** The domain is hidden from now on. Its records go later. */
export const domainDeleted = defineEvent<DomainRow>();

/** What has to happen elsewhere before a domain's records can go. */
interface DomainCleanup {
  /** What would stay on the ad platforms if the domain were deleted now. */
  findLeftBehind(deps: Dependencies, domainId: string): Promise<LeftBehind[]>;
  /** Called again until it gives true. After that, nothing writes the domain's records. */
  release(deps: Dependencies, domainId: string): Promise<boolean>;
}
export const domainCleanupOf = declareDependency<DomainCleanup>('the clean-up of domains');

const ROWS_PER_BATCH = 5000;

/** True once no sharded table holds a row of the domain. */
async function purgeRecords(db: Sequelize, domainId: string): Promise<boolean> {
  const tables = await listShardedTables(db);
  return inBatches(async () => {
    const [table] = tables;
    if (!table) return false;
    const deleted = await execute(
      db,
      `delete from ${table} where domain_id = $domainId
          and ctid = any(array(select ctid from ${table} where domain_id = $domainId limit ${ROWS_PER_BATCH}))`,
      { domainId },
    );
    if (deleted === 0) tables.shift();
    return true;
  });
}

/** Removes a closed account when it has no domain left. Without the lock, two deletions at once would both skip this. */
async function removeUserOnceEmpty(db: Sequelize, userId: string, transaction: Transaction): Promise<void> {
  const where = { id: userId, deletingSince: { [Op.ne]: null } };
  const user = await users(db).findOne({ where, lock: true, transaction });
  if (user && (await domains(db).count({ where: { userId }, transaction })) === 0) await user.destroy({ transaction });
}

/** Each run takes up where the last one stopped, so a crash loses nothing. */
export const deleteDomain: Job<{ domainId: string }> = {
  name: 'deleteDomain',
  queue: 'bulk',
  async run(deps, { domainId }) {
    const { db, clock } = deps;
    const domain = await domains(db).findByPk(domainId);
    if (!domain?.deletingSince) return;

    if (!(await domainCleanupOf(deps).release(deps, domainId))) {
      const waited = clock.now().getTime() - domain.deletingSince.getTime();
      const runAt = shift(clock.now(), SECOND + waited / 10);
      return enqueue(deps, deleteDomain, { domainId }, { key: domainId, runAt });
    }
    if (!(await purgeRecords(db, domainId))) return enqueue(deps, deleteDomain, { domainId }, { key: domainId });

    await db.transaction(async (transaction) => {
      await domain.destroy({ transaction });
      await removeUserOnceEmpty(db, domain.userId, transaction);
    });
  },
};

/** Hides the domain and stops its hits at once. The platforms are cleared, and then the records, in the background. */
export async function beginDomainDeletion(
  deps: Dependencies,
  domainId: string,
  transaction: Transaction,
): Promise<void> {
  const where = { id: domainId, deletingSince: null };
  const change = { deletingSince: deps.clock.now() };
  const [, [deleted]] = await domains(deps.db).update(change, { where, returning: true, transaction });
  if (deleted) await domainDeleted.publish(deps, deleted.get(), transaction);
  await enqueue(deps, deleteDomain, { domainId }, { key: domainId, transaction });
}

export const deleteDomainsOfClosedAccount = accountClosed.subscribe(async (deps, { id: userId }, transaction) => {
  for (const domain of await domains(deps.db).findAll({ where: { userId }, order: ['id'], transaction })) {
    await beginDomainDeletion(deps, domain.id, transaction);
  }
  await removeUserOnceEmpty(deps.db, userId, transaction);
});
