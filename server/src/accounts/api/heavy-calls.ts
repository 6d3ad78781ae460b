import { perServer, type Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';

export const MAX_HEAVY_CALLS = 3;

// Counted in each process, as it is this process's memory and connections that they use up.
const runningByUser = perServer(() => new Map<string, number>());

/** Does the work of a heavy route, or refuses it while the user has too many under way. */
export async function limitHeavyCalls<Result>(
  deps: Dependencies,
  userId: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const running = runningByUser(deps);
  const count = (): number => running.get(userId) ?? 0;
  if (count() >= MAX_HEAVY_CALLS) {
    const detail = `A user may run ${MAX_HEAVY_CALLS} exports, imports or rehearsals at once.`;
    throw new ApiError('too_many_at_once', { detail, retryAfterSeconds: 5 });
  }
  running.set(userId, count() + 1);
  try {
    return await work();
  } finally {
    if (count() > 1) running.set(userId, count() - 1);
    else running.delete(userId);
  }
}
