import { dayOf } from '@clickweir/contract';
import { Op } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { addToTotals } from './add';
import { totalChanges } from './changes';
import { countEntries } from './dimensions';
import { ENTRY_COLUMNS } from './entries';
import { placementsCounted } from './events';
import { withTotals } from './state';

const ENTRIES_PER_BATCH = 5000;

/** The entries in the rows of `taken`, as `e`. */
export const TAKEN_ENTRIES = `
  select * from (select sign, ${ENTRY_COLUMNS}
                   from taken, lateral (values (1, added), (-1, removed)) signed (sign, entries),
                        jsonb_array_elements(entries::jsonb) entry offset 0) e`;

/** Queries for a WITH clause. They take the day's changes off the queue as `taken`, and delete the packs that these outdate. */
export const takeChanges = (condition = 'true'): string => `
  taken as (
    delete from total_changes
     where domain_id = $domainId and quarter >= $start::timestamptz and quarter < $end::timestamptz and ${condition}
    returning quarter, added, removed, outdates_packs
  ), unpacked as (
    delete from click_packs
     where domain_id = $domainId and ended_at > (select min(quarter) from taken where outdates_packs) and started_at < $end
  )`;

const IS_AMONG_OLDEST = `id = any(array(
  select id from (select id, sum(size) over (order by recorded_at, id) - size as ahead from total_changes
                   where domain_id = $domainId and quarter >= $start and quarter < $end) queue
   where ahead < ${ENTRIES_PER_BATCH}))`;

const TAKE_OLDEST = `${takeChanges(IS_AMONG_OLDEST)}, counted as (${countEntries(TAKEN_ENTRIES)})`;

/** A domain's queued changes. */
export interface Backlog {
  domainId: string;
  size: number;
  oldest: Date;
  newest: Date;
}

/** Moves queued changes into the totals. Each leaves the queue in the transaction that adds it, so it counts once. */
export async function rollUp(
  deps: Dependencies,
  { domainId, size, newest }: Backlog,
  sweeping?: AbortSignal,
): Promise<void> {
  const queued = { where: { domainId, recordedAt: { [Op.lte]: newest } } };
  while (!sweeping?.aborted) {
    const quarter: Date | null = await totalChanges(deps.db).min('quarter', queued);
    if (!quarter) return;
    await withTotals(deps, domainId, async (totals) => {
      const { state, timeZone } = totals;
      const day = dayOf(quarter, timeZone);
      const added = await addToTotals(totals, { day, queries: TAKE_OLDEST });
      if (added.some(({ dimension }) => dimension === 'googlePlacement')) {
        const placements = state.lists.googlePlacement?.inUse ?? 0;
        await placementsCounted.publish(deps, { domainId, placements }, totals.transaction);
      }
      if (sweeping) Object.assign(state, { sweptAt: deps.clock.now(), sweptSize: size });
    });
  }
}
