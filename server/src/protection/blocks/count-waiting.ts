import type { BlockValue } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import type { Parts } from '../../core/dependencies';
import { adapterOf } from '../connections/adapters';

/** How many of these blocks get no slot on Google's list. One that is not saved yet counts as imported. */
export async function countWaiting(
  parts: Parts,
  domainId: string,
  blocks: BlockValue[],
  transaction?: Transaction,
): Promise<number> {
  const values = blocks.filter(({ kind }) => kind !== 'device').map(({ value }) => value);
  return (await adapterOf('google').countWaiting?.(parts, domainId, values, transaction)) ?? 0;
}
