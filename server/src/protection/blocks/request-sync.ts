import type { BlockValue } from '@clickweir/contract';
import { difference } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { adaptersOf } from '../connections/adapters';

/** The tables whose rows have a sync state. */
export const SYNCED_TABLES = ['blocks', 'placement_exclusions'] as const;

const THEIRS = 'domain_id = any($domainIds)';
const SETTLE = `with ${SYNCED_TABLES.map(
  (table) => `
    waiting_${table} as (update ${table} set sync_reason = 'not_connected'
                          where ${THEIRS} and sync_state = 'pending' and sync_reason is null),
    removed_${table} as (delete from ${table} where ${THEIRS} and sync_state = 'removing')`,
)} select`;

/** Says that these domains' blocks or excluded placements changed, so that the platforms are brought in line after the commit. */
export async function requestSync(deps: Dependencies, domainIds: string[], transaction?: Transaction): Promise<void> {
  if (domainIds.length === 0) return;
  let unconnected = domainIds;
  for (const adapter of Object.values(adaptersOf(deps))) {
    unconnected = difference(unconnected, (await adapter.syncBlocks?.(deps, domainIds, transaction)) ?? []);
  }
  // With no ad account there is no platform to wait for: blocks say so, and those being removed go at once.
  if (unconnected.length > 0) await execute(deps.db, SETTLE, { domainIds: unconnected }, transaction);
}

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
