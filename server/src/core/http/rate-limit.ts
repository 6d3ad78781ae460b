import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { SECOND } from '../clock';
import { perServer, type Dependencies } from '../dependencies';
import { ApiError } from './problem';

export interface RateLimit {
  /** Counts one use, and throws a 429 past the limit. */
  spend(deps: Dependencies, key: string): Promise<void>;
  refund(deps: Dependencies, key: string): Promise<void>;
  clear(deps: Dependencies, key: string): Promise<void>;
}

/** At most `uses` for one key in `period` milliseconds, counted in PostgreSQL and so across processes. */
export function rateLimit(name: string, uses: number, period: number): RateLimit {
  const limiterOf = perServer(
    ({ db }) =>
      new RateLimiterPostgres({
        storeClient: db,
        storeType: 'sequelize',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: uses,
        duration: period / SECOND,
      }),
  );
  // Keys hold mail and network addresses, so only their digests are stored.
  return {
    async spend(deps, key) {
      try {
        await limiterOf(deps).consume(deps.secrets.digest(key));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(refusal.msBeforeNext / SECOND) });
      }
    },
    async refund(deps, key) {
      await limiterOf(deps).reward(deps.secrets.digest(key));
    },
    async clear(deps, key) {
      await limiterOf(deps).delete(deps.secrets.digest(key));
    },
  };
}
