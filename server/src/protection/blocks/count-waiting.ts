import type { BlockValue } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { adaptersOf } from '../connections/adapters';

/** How many of these blocks get no slot on Google's list. One that is not saved yet counts as imported. */
export async function countWaiting(
  deps: Dependencies,
  domainId: string,
  blocks: BlockValue[],
  transaction?: Transaction,
): Promise<number> {
  const values = blocks.filter(({ kind }) => kind !== 'device').map(({ value }) => value);
  return (await adaptersOf(deps).google.countWaiting?.(deps, domainId, values, transaction)) ?? 0;
}
