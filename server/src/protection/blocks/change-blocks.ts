import type { ActivityAction } from '@clickweir/contract';
import { chunk, map, without } from 'lodash-es';
import { Op, type Transaction, type WhereOptions } from 'sequelize';
import { changeOfAll, changesOfEach, type Subject } from '../../accounts/activity/changes';
import { recordActivity } from '../../accounts/activity/record';
import { lockDomain, type DomainRow } from '../../accounts/domains/model';
import type { Actor } from '../../accounts/users/actor';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { blocks, type BlockRow } from './model';
import { requestSync } from './request-sync';

/** Who changes which domain. A route's call is one. */
export interface Changer {
  actor: Actor;
  domain: { id: string };
}

/** A domain whose lock this transaction holds. */
export interface LockedDomain extends Changer {
  domain: DomainRow;
  transaction: Transaction;
}

const ROWS_PER_STATEMENT = 1000;

/** The sync columns of a block that gets all its tries again. */
export const FRESH_TRIES = { syncReason: null, syncAttempts: 0, nextAttemptAt: null } as const;
export const LEAVING = { ...FRESH_TRIES, syncState: 'removing' } as const;

/** The domain's blocks that meet the condition and are not on their way out. */
export function findLiveBlocks(
  { db }: Dependencies,
  locked: LockedDomain,
  condition: WhereOptions,
): Promise<BlockRow[]> {
  const where = { domainId: locked.domain.id, syncState: { [Op.ne]: 'removing' }, [Op.and]: [condition] };
  return blocks(db).findAll({ where, raw: true, transaction: locked.transaction });
}

/** Writes whole rows, new or changed. */
export async function saveBlocks({ db }: Dependencies, { transaction }: LockedDomain, rows: BlockRow[]): Promise<void> {
  const attributes = blocks(db).getAttributes();
  const columns = map(attributes, 'field');
  // `bulkCreate` takes seconds to write thousands of rows into its SQL.
  const sql = `
    insert into blocks (${columns.join()})
    select * from json_to_recordset($rows) as given (${map(attributes, ({ type }, name) => `"${name}" ${type as string}`).join()})
        on conflict (domain_id, id) do update set ${without(columns, 'domain_id', 'id')
          .map((name) => `${name} = excluded.${name}`)
          .join()}`;
  for (const some of chunk(rows, ROWS_PER_STATEMENT))
    await execute(db, sql, { rows: JSON.stringify(some) }, transaction);
}

/** Puts into the domain's activity that this was done to these blocks or entries. */
export async function recordDone(
  deps: Dependencies,
  { actor, domain, transaction }: LockedDomain,
  action: ActivityAction,
  values: Subject[],
): Promise<void> {
  const entriesOf = action === 'block.imported' || action === 'block.importUndone' ? changeOfAll : changesOfEach;
  await recordActivity(deps, actor, entriesOf(domain.id, action, values), transaction);
}

/** Changes a domain's blocks under its lock, and has the platforms follow. */
export function changeBlocks<Result>(
  deps: Dependencies,
  { actor, domain: { id: domainId } }: Changer,
  change: (locked: LockedDomain) => Promise<Result>,
): Promise<Result> {
  return deps.db.transaction(async (transaction) => {
    const domain = await lockDomain(deps.db, domainId, transaction);
    if (!domain) throw new ApiError('not_found');
    const result = await change({ actor, domain, transaction });
    await requestSync(deps, [domainId], transaction);
    return result;
  });
}
