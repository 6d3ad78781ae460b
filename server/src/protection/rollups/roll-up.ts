import { boundsOfSpan, dayOf } from '@clickweir/contract';
import { sumBy } from 'lodash-es';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { addToTotals } from './add';
import { countEntries } from './dimensions';
import { ENTRY_COLUMNS } from './entries';
import { withTotals, type HeldTotals } from './state';

const ENTRIES_PER_BATCH = 5000;

/** The entries in the rows of `taken`, less those of sessions from `$since` on, which a rebuild has yet to count. */
export const TAKEN_ENTRIES = `
  select * from (select sign, ${ENTRY_COLUMNS}
                   from taken, lateral (values (1, added), (-1, removed)) signed (sign, entries),
                        jsonb_array_elements(entries::jsonb) entry offset 0) e
   where e.started_at < $since::timestamptz`;

const TAKE_OLDEST = `
  taken as (
    delete from total_changes
     where domain_id = $domainId and quarter >= $start::timestamptz and quarter < $end::timestamptz
       and id = any(array(
             select id from (select id, sum(size) over (order by recorded_at, id) - size as ahead from total_changes
                              where domain_id = $domainId and quarter >= $start and quarter < $end) queue
              where ahead < ${ENTRIES_PER_BATCH}))
    returning added, removed
  ), counted as (${countEntries(TAKEN_ENTRIES)})`;

/** Rolls up one batch of one day's changes, and tells whether any recorded by `recordedBy` may be left. */
async function rollUpBatch(totals: HeldTotals, recordedBy: Date): Promise<boolean> {
  const { db, transaction, domainId, timeZone, state } = totals;
  const quarters = await select<{ quarter: Date; size: number }>(
    db,
    `select quarter, sum(size) as size from total_changes
      where domain_id = $domainId and recorded_at <= $recordedBy group by 1 order by 1`,
    { domainId, recordedBy },
    transaction,
  );
  if (!quarters[0]) return false;

  const day = dayOf(quarters[0].quarter, timeZone);
  const { end } = boundsOfSpan({ from: day, to: day }, timeZone);
  const since = (state.rebuild?.day === day && state.rebuild.countedUntil) || end;
  await addToTotals(totals, { day, queries: TAKE_OLDEST, bind: { since } });
  return quarters.some(({ quarter }) => quarter >= end) || sumBy(quarters, 'size') > ENTRIES_PER_BATCH;
}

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
  let more: boolean | undefined = true;
  while (more && !sweeping?.aborted) {
    more = await withTotals(deps, domainId, async (totals) => {
      const left = await rollUpBatch(totals, newest);
      if (sweeping) Object.assign(totals.state, { sweptAt: deps.clock.now(), sweptSize: size });
      return left;
    });
  }
}
