import type { Transaction } from 'sequelize';
import { requestSync } from '../connections/request-sync';
import { lockDomain, type DomainRow } from '../domains/model';
import { ApiError } from '../http/problem';
import type { Parts } from '../parts';

/** A domain whose lock this transaction holds. */
export interface LockedDomain {
  domain: DomainRow;
  transaction: Transaction;
}

/** The sync columns of a block that gets all its tries again. */
export const FRESH_TRIES = { syncReason: null, syncAttempts: 0, nextAttemptAt: null } as const;

/** Changes a domain's blocks under its lock, and has the platforms follow. */
export function changeBlocks<Result>(
  parts: Parts,
  domainId: string,
  change: (locked: LockedDomain) => Promise<Result>,
): Promise<Result> {
  return parts.db.transaction(async (transaction) => {
    const domain = await lockDomain(parts.db, domainId, transaction);
    if (!domain) throw new ApiError('not_found');
    const result = await change({ domain, transaction });
    await requestSync(parts, [domainId], transaction);
    return result;
  });
}
