import { MAX_PLACEMENT_EXCLUSIONS, type BlockSource } from '@clickweir/contract';
import { difference, filter, map, uniq } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { requestSync } from '../blocks/request-sync';
import { placementExclusions, suspectPlacements } from './model';

const UNTRIED = { syncReason: null, syncAttempts: 0, nextAttemptAt: null };
export const IS_WANTED = { syncState: { [Op.ne]: 'removing' } };

/** Excludes as many as the domain has room for, and tries failed ones again. The caller holds the domain's lock. */
export async function addExclusions(
  deps: Dependencies,
  { domainId, values, source }: { domainId: string; values: string[]; source: BlockSource },
  transaction: Transaction,
): Promise<Record<'added' | 'retried' | 'withoutRoom', string[]>> {
  const exclusions = placementExclusions(deps.db);
  const wanted = { domainId, ...IS_WANTED };
  const known = await exclusions.findAll({ where: { ...wanted, value: values }, raw: true, transaction });
  const added = difference(uniq(values), map(known, 'value'));
  const withoutRoom = added.splice(MAX_PLACEMENT_EXCLUSIONS - (await exclusions.count({ where: wanted, transaction })));

  const pending = { ...UNTRIED, syncState: 'pending', source, platformRef: null, createdAt: deps.clock.now() } as const;
  const retried = source === 'manual' ? map(filter(known, { syncState: 'failed' }), 'value') : [];
  const rows = [...added, ...retried].map((value) => ({ ...pending, domainId, value }));
  if (rows.length > 0) {
    const updateOnDuplicate = Object.keys(pending) as (keyof typeof pending)[];
    await exclusions.bulkCreate(rows, { updateOnDuplicate, returning: false, transaction });
    await requestSync(deps, [domainId], transaction);
  }
  return { added, retried, withoutRoom };
}

/** Gives those that were excluded until now. The caller holds the domain's lock. */
export async function removeExclusions(
  deps: Dependencies,
  domainId: string,
  values: string[],
  transaction: Transaction,
): Promise<string[]> {
  const where = { domainId, value: values };
  const removed = await placementExclusions(deps.db).findAll({ where: { ...where, ...IS_WANTED }, transaction });
  await suspectPlacements(deps.db).update({ spared: true }, { where, transaction });
  await placementExclusions(deps.db).update({ ...UNTRIED, syncState: 'removing' }, { where, transaction });
  await requestSync(deps, [domainId], transaction);
  return map(removed, 'value');
}
