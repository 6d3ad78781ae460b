import { perServer, type Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import type { Actor } from '../users/actor';

export const MAX_HEAVY_CALLS = 3;

// Counted in each process, as it is this process's memory and connections that they use up.
const runningByCaller = perServer(() => new Map<string, number>());

/** Does the work of a heavy route, or refuses it while the caller has too many under way. */
export async function limitHeavyCalls<Result>(
  deps: Dependencies,
  { kind, id, account }: Actor,
  work: () => Promise<Result>,
): Promise<Result> {
  // A site that ships its log takes no turns from its owner, or from the owner's other sites.
  // An owner's API keys share their turns, or making more keys would lift the limit.
  const callerId = `${kind} ${kind === 'apiKey' ? account.id : id}`;
  const running = runningByCaller(deps);
  const count = (): number => running.get(callerId) ?? 0;
  if (count() >= MAX_HEAVY_CALLS) {
    const detail = `A user may run ${MAX_HEAVY_CALLS} exports, imports or rehearsals at once.`;
    throw new ApiError('too_many_at_once', { detail, retryAfterSeconds: 5 });
  }
  running.set(callerId, count() + 1);
  try {
    return await work();
  } finally {
    if (count() > 1) running.set(callerId, count() - 1);
    else running.delete(callerId);
  }
}
