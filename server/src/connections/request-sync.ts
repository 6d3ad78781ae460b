import type { Transaction } from 'sequelize';
import type { Parts } from '../parts';

/** Says that these domains' blocks changed, so that the platforms are brought in line after the commit. */
export async function requestSync(_parts: Parts, _domainIds: string[], _transaction?: Transaction): Promise<void> {}
