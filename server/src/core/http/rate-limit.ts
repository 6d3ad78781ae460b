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

  private async refusalOf(deps: Dependencies, key: string): Promise<RateLimiterRes | null> {
    try {
      await this.limiterOf(deps).consume(deps.secrets.digest(key));
      return null;
    } catch (refusal) {
      if (refusal instanceof RateLimiterRes) return refusal;
      throw refusal;
    }
  }

  /** Counts one use, and throws a 429 past the limit. */
  async spend(deps: Dependencies, key: string): Promise<void> {
    const refusal = await this.refusalOf(deps, key);
    if (refusal) throw new ApiError('rate_limited', { retryAfterSeconds: Math.ceil(refusal.msBeforeNext / SECOND) });
  }

  /** Counts one use, and says whether it was within the limit. */
  async trySpend(deps: Dependencies, key: string): Promise<boolean> {
    return !(await this.refusalOf(deps, key));
  }

  async refund(deps: Dependencies, key: string): Promise<void> {
    await this.limiterOf(deps).reward(deps.secrets.digest(key));
  }

  async clear(deps: Dependencies, key: string): Promise<void> {
    await this.limiterOf(deps).delete(deps.secrets.digest(key));
  }
}
