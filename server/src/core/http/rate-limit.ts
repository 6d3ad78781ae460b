import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { SECOND } from '../clock';
import { perServer, type Dependencies } from '../dependencies';
import { ApiError } from './problem';

const STORE = { storeType: 'sequelize', tableName: 'rate_limits', tableCreated: true, clearExpiredByTimeout: false };

/**
 * At most `uses` for one key in `period` milliseconds, counted in PostgreSQL and so across processes.
 * Keys hold mail and network addresses, so only their digests are stored.
 */
export class RateLimit {
  private readonly limiterOf: (deps: Dependencies) => RateLimiterPostgres;

  constructor(name: string, uses: number, period: number) {
    const limit = { keyPrefix: name, points: uses, duration: period / SECOND };
    this.limiterOf = perServer(({ db }) => new RateLimiterPostgres({ ...STORE, ...limit, storeClient: db }));
  }

  /** Counts one use, and throws a 429 past the limit. */
  async spend(deps: Dependencies, key: string): Promise<void> {
    try {
      await this.limiterOf(deps).consume(deps.secrets.digest(key));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(refusal.msBeforeNext / SECOND) });
    }
  }

  async refund(deps: Dependencies, key: string): Promise<void> {
    await this.limiterOf(deps).reward(deps.secrets.digest(key));
  }

  async clear(deps: Dependencies, key: string): Promise<void> {
    await this.limiterOf(deps).delete(deps.secrets.digest(key));
  }
}
