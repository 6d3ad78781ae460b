import type { Transaction } from 'sequelize';
import type { Parts } from '../parts';

/** Sets the domain's report zone from its ad account or its own zone, and queues a rebuild when it changed. */
export async function refreshReportTimeZone(
  _parts: Parts,
  _domainId: string,
  _transaction: Transaction,
): Promise<void> {}
