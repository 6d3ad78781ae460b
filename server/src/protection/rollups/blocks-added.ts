import type { Transaction } from 'sequelize';
import { execute } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import type { BlocksAdded } from '../blocks/events';
import { quarterOf } from './changes';

/** Counts new IP and range blocks for the chart, which outlives them. */
export async function recordBlocksAdded(
  { db }: Dependencies,
  added: readonly BlocksAdded[],
  transaction: Transaction,
): Promise<void> {
  if (added.length === 0) return;
  const rows = added.map(({ domainId, at, count = 1 }) => ({ domainId, quarter: new Date(quarterOf(at)), count }));
  await execute(
    db,
    `insert into block_totals (domain_id, quarter, blocks)
     select "domainId", quarter, sum(count)
       from json_to_recordset($rows::json) as r("domainId" uuid, quarter timestamptz, count integer)
      group by 1, 2
         on conflict (domain_id, quarter) do update set blocks = block_totals.blocks + excluded.blocks`,
    { rows: JSON.stringify(rows) },
    transaction,
  );
}
