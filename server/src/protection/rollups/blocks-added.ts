import { execute } from '../../core/db/sql';
import { blocksAdded } from '../blocks/events';
import { quarterOf } from './changes';

/** Counts new IP and range blocks for the chart, which outlives them. */
export const recordBlocksAdded = blocksAdded.subscribe(async ({ db }, added, transaction) => {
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
});
