import type { Transaction } from 'sequelize';
import { execute } from '../../core/db/sql';
import type { Parts } from '../../core/dependencies';
import { quarterOf } from './changes';

export interface BlocksAdded {
  domainId: string;
  at: Date;
  /** One unless given. A withdrawn block is -1 at the time when it was made. */
  count?: number;
}

/** Counts new IP and range blocks for the chart, which outlives them. */
export async function recordBlocksAdded(
  { db }: Parts,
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
