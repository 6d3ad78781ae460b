import { addDays, boundsOfSpan, dayOf, PLATFORMS, startOfDay, type Platform } from '@clickweir/contract';
import { max, min } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { shift } from '../../core/clock';
import { inBatches } from '../../core/db/batches';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { addToTotals } from './add';
import { countEntries, DIMENSION_NAMES } from './dimensions';
import { SESSION_ENTRIES } from './entries';
import { TAKEN_ENTRIES } from './roll-up';
import { firstKeptDay } from './kept-days';
import { priceDays, reviseSavings } from './money-days';
import { pruneLists } from './prune';
import { flushTotals } from './flush';
import { withTotals, type HeldTotals, type RebuildState } from './state';

const ROWS_PER_STEP = 4000;

/** Does one bounded piece of a rebuild, and gives the next, or null at the end. */
type Step = (totals: HeldTotals, at: RebuildState, rows: number) => Promise<RebuildState | null>;

/** Skips days that have neither sessions nor totals. */
const seek: Step = async ({ db, transaction, domainId, timeZone }, { day }) => {
  const [first] = await select<{ total: string | null; sums: string | null; session: Date | null }>(
    db,
    `select min((select min(day) from daily_totals
                  where domain_id = $domainId and dimension = named and day >= $day)) as total,
            (select min(day) from running_totals where domain_id = $domainId and day >= $day) as sums,
            (select min(started_at) from sessions where domain_id = $domainId and started_at >= $start) as session
       from unnest($dimensions::text[]) named`,
    { domainId, day, dimensions: DIMENSION_NAMES, start: startOfDay(day, timeZone) },
    transaction,
  );
  const next = min([first?.total, first?.sums, first?.session && dayOf(first.session, timeZone)]);
  return next ? { day: next, step: 'clear' } : null;
};

/** Goes on to count in the same transaction, so that a day which fits one step is never seen half done. */
const clear: Step = async (totals, at, rows) => {
  const { db, transaction, domainId, firstSummedDay } = totals;
  const bind = { domainId, day: at.day, dimensions: DIMENSION_NAMES };
  const deleted = await execute(
    db,
    `delete from daily_totals where domain_id = $domainId and ctid = any(array(
       select ctid from daily_totals
        where domain_id = $domainId and dimension = any($dimensions::text[]) and day = $day limit ${rows}))`,
    bind,
    transaction,
  );
  if (deleted === rows) return at;
  for (const platform of PLATFORMS) await priceDays(totals, platform, { from: at.day, to: at.day });
  // Earlier sums stay as the base of the later ones, which keeps the lists near the truth meanwhile.
  if (at.day >= firstSummedDay) {
    await execute(db, 'delete from running_totals where domain_id = $domainId and day = $day', bind, transaction);
  }
  return count(totals, at, rows);
};

// One statement, and so one snapshot: each queued change is either already in the sessions read here, and dropped, or
// commits later and is folded as usual. That is why the collector need not stop.
const COUNT_SESSIONS = `
  taken as (
    delete from total_changes
     where domain_id = $domainId and quarter >= $start::timestamptz and quarter < $end::timestamptz
    returning added, removed
  ), counted as (${countEntries(`${TAKEN_ENTRIES} union all ${SESSION_ENTRIES}`)})`;

const count: Step = async (totals, { day, countedUntil }, rows) => {
  const { db, transaction, domainId, timeZone } = totals;
  const { start, end } = boundsOfSpan({ from: day, to: day }, timeZone);
  const since = countedUntil ?? start;
  const [last] = await select<{ startedAt: Date }>(
    db,
    `select started_at as "startedAt" from sessions
      where domain_id = $domainId and started_at >= $since and started_at < $end
      order by started_at offset ${rows - 1} limit 1`,
    { domainId, since, end },
    transaction,
  );
  const until = last ? shift(last.startedAt, 1) : end;
  await addToTotals(totals, { day, queries: COUNT_SESSIONS, bind: { since, until }, leavesLaterDays: true });
  return until < end
    ? { day, step: 'count', countedUntil: until.toISOString() }
    : { day: addDays(day, 1), step: 'seek' };
};

const STEPS = { seek, clear, count };

/** Takes the domain's rebuild one step further, and tells whether more is left. */
export async function continueRebuild(deps: Dependencies, domainId: string, rows = ROWS_PER_STEP): Promise<boolean> {
  await flushTotals(deps, domainId);
  const next = await withTotals(deps, domainId, async (totals) => {
    const at = totals.state.rebuild;
    // Retention moves on while a rebuild waits for a worker.
    if (at?.step === 'seek') at.day = max([at.day, firstKeptDay(deps, totals.timeZone)]) ?? at.day;
    totals.state.rebuild = at && (await STEPS[at.step](totals, at, rows));
    if (at && !totals.state.rebuild) await reviseSavings(totals);
    return totals.state.rebuild;
  });
  return Boolean(next);
}

export const rebuildTotals: Job<{ domainId: string }> = {
  name: 'rebuildTotals',
  queue: 'bulk',
  async run(deps, { domainId }) {
    const finished = await inBatches(() => continueRebuild(deps, domainId));
    // The values of old days have taken up slots again.
    await (finished ? pruneLists(deps, domainId) : enqueue(deps, rebuildTotals, { domainId }, { key: domainId }));
  },
};

/** Has the worker count again each day whose sessions are all still kept. Older days stay as they are. */
export async function beginRebuild(deps: Dependencies, domainId: string, transaction?: Transaction): Promise<void> {
  const begin = async (totals: HeldTotals): Promise<void> => {
    totals.state.rebuild = { day: totals.firstKeptDay, step: 'seek' };
    await enqueue(deps, rebuildTotals, { domainId }, { key: domainId, transaction: totals.transaction });
  };
  await withTotals(deps, domainId, begin, transaction);
}

/** For an account with new campaigns, whose clicks may have found no room while nobody knew them to be its own. */
export async function recountCrowdedCampaigns(
  deps: Dependencies,
  { domainId, platform }: { domainId: string; platform: Platform },
  transaction: Transaction,
): Promise<void> {
  const wasFull = ({ state, firstKeptDay }: HeldTotals): Promise<boolean> =>
    Promise.resolve((state.lists[`${platform}Campaign`]?.fullOn ?? '') >= firstKeptDay);
  if (await withTotals(deps, domainId, wasFull, transaction)) await beginRebuild(deps, domainId, transaction);
}
