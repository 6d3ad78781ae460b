import { castArray, map } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { v7 as timeOrderedId } from 'uuid';
import { DAY, shift } from '../../core/clock';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import type { Actor } from '../users/actor';
import type { Change } from './changes';
import { activityEntries } from './model';

/** Whoever runs an admin command. */
export const OPERATOR = { kind: 'operator', id: null, name: 'operator' } as const;
export type Author = Pick<Actor, 'kind' | 'id' | 'name'> | typeof OPERATOR;

/** Adds to the domains' activity. It takes the change's own transaction, so that both are kept or neither is. */
export async function recordActivity(
  { db, clock }: Dependencies,
  author: Author,
  changes: Change | Change[],
  transaction: Transaction,
): Promise<string[]> {
  const entries = castArray(changes).map((change) => ({ ...change, id: timeOrderedId() }));
  const rows = entries.map(({ domainId, id, action, target = null, count = null, before, after }) => ({
    domainId,
    id,
    createdAt: clock.now(),
    actorKind: author.kind,
    actorId: author.id,
    actor: author.name,
    action,
    target,
    count,
    change: before === undefined && after === undefined ? null : { before, after },
  }));
  await activityEntries(db).bulkCreate(rows, { returning: false, transaction });

  const named = entries.flatMap(({ domainId, id, subjects = [] }) =>
    subjects.map(({ value, network }) => ({ domainId, id, value, network })),
  );
  if (named.length > 0) {
    await execute(
      db,
      `insert into activity_subjects (domain_id, entry_id, value, network)
       select distinct * from json_to_recordset($named) as named ("domainId" uuid, id uuid, value text, network inet)`,
      { named: JSON.stringify(named) },
      transaction,
    );
  }
  return map(entries, 'id');
}

/** For work that a program repeats all day, such as shipping a log: one entry counts a day of it. */
export async function recordRepeated(
  deps: Dependencies,
  author: Author,
  change: Change & { count: number },
  transaction: Transaction,
): Promise<void> {
  const { domainId, action, count } = change;
  const where = {
    domainId,
    action,
    actorKind: author.kind,
    actorId: author.id,
    createdAt: { [Op.gt]: shift(deps.clock.now(), -DAY) },
  };
  const entry = await activityEntries(deps.db).findOne({ where, transaction });
  if (entry) await entry.increment({ count }, { transaction });
  else await recordActivity(deps, author, change, transaction);
}
