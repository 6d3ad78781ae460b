import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { SECOND } from '../clock';
import { perServer, type Parts } from '../dependencies';
import { ApiError } from './problem';

export interface RateLimit {
  /** Counts one use, and throws a 429 past the limit. */
  spend(parts: Parts, key: string): Promise<void>;
  refund(parts: Parts, key: string): Promise<void>;
  clear(parts: Parts, key: string): Promise<void>;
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
    async spend(parts, key) {
      try {
        await limiterOf(parts).consume(parts.secrets.digest(key));
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(refusal.msBeforeNext / SECOND) });
      }
    },
    async refund(parts, key) {
      await limiterOf(parts).reward(parts.secrets.digest(key));
    },
    async clear(parts, key) {
      await limiterOf(parts).delete(parts.secrets.digest(key));
    },
  };
}
