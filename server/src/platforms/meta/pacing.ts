import { Op } from 'sequelize';
import { MINUTE, shift } from '../../core/clock';
import { column } from '../../core/db/column';
import { defineModel } from '../../core/db/model';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import type { ConnectionRow } from '../../protection/connections/model';
import type { Graph } from './client';
import { GraphError, isFailure } from './graph/errors';
import { personGraph } from './link';

/** Meta gives an ad account so many points, each of which counts for five minutes, and blocks it past them. */
const POINTS_BY_TIER = { limited: 60, full: 9000 } as const;
export const POINT_LIFETIME = 5 * MINUTE;

/** The points that each kind of work leaves unspent, so that a long run of edits starves nothing that is more urgent. */
const LEFT_FOR_OTHERS = { user: 0, figures: 4, protection: 10 } as const;
export type Purpose = keyof typeof LEFT_FOR_OTHERS;

const calls = defineModel('meta_calls', {
  connectionId: column.uuid.key(),
  accountId: column.text,
  points: column.smallint,
  countsUntil: column.timer,
});

/** Books the points unless the account's would then pass `ceiling`. Every process and connection shares the count. */
function book(
  { db, clock }: Dependencies,
  call: { connectionId: string; accountId: string; points: number; lifetime: number; ceiling: number },
): Promise<boolean> {
  const where = { accountId: call.accountId };
  return db.transaction(async (transaction) => {
    await select(db, 'select pg_advisory_xact_lock(hashtextextended($accountId, 0))', where, transaction);
    await calls(db).destroy({ where: { ...where, countsUntil: { [Op.lte]: clock.now() } }, transaction });
    const fits = (await calls(db).sum('points', { where, transaction })) + call.points <= call.ceiling;
    if (fits) await calls(db).create({ ...call, countsUntil: shift(clock.now(), call.lifetime) }, { transaction });
    return fits;
  });
}

/** Calls on an ad account. One that would pass its limit is not made, and fails as `throttled`. */
export function accountGraph(
  deps: Dependencies,
  connection: ConnectionRow,
  accountId: string,
  purpose: Purpose,
): Graph {
  const limit = POINTS_BY_TIER[deps.settings.META_ACCESS_TIER];
  const account = { connectionId: connection.id, accountId };
  // Resting is booked as a call that takes every point.
  const rest = async (lifetime: number): Promise<void> => {
    await book(deps, { ...account, points: limit, lifetime, ceiling: Number.MAX_SAFE_INTEGER });
  };
  const graph = personGraph(deps, connection, async (usage) => {
    if (usage.rest > 0) await rest(usage.rest);
  });

  return async (request) => {
    const points = (request.method ?? 'GET') === 'GET' ? 1 : 3;
    const ceiling = limit - LEFT_FOR_OTHERS[purpose];
    if (!(await book(deps, { ...account, points, lifetime: POINT_LIFETIME, ceiling })))
      throw new GraphError('throttled', "The ad account's points are spent.");
    try {
      return await graph(request);
    } catch (error) {
      if (isFailure(error, 'throttled')) await rest(Math.max(error.wait, POINT_LIFETIME));
      throw error;
    }
  };
}
