import { MINUTE, shift } from '../../core/clock';
import { execute, select } from '../../core/db/sql';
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

/** Books the points unless the account's would then pass `ceiling`. Every process and connection shares the count. */
function book(
  { db, clock }: Dependencies,
  call: { connectionId: string; accountId: string; points: number; lifetime: number; ceiling: number },
): Promise<number> {
  const bind = { ...call, now: clock.now(), until: shift(clock.now(), call.lifetime) };
  return db.transaction(async (transaction) => {
    await select(db, 'select pg_advisory_xact_lock(hashtextextended($accountId, 0))', bind, transaction);
    await execute(
      db,
      'delete from meta_calls where account_id = $accountId and counts_until <= $now',
      bind,
      transaction,
    );
    return execute(
      db,
      `insert into meta_calls (connection_id, account_id, points, counts_until)
       select $connectionId::uuid, $accountId::text, $points::integer, $until::timestamptz from meta_calls
        where account_id = $accountId having coalesce(sum(points), 0) + $points <= $ceiling`,
      bind,
      transaction,
    );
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
