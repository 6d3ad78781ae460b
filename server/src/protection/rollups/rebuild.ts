import { addDays, boundsOfSpan, dayOf, PLATFORMS, startOfDay } from '@clickweir/contract';
import { max, min } from 'lodash-es';
import { Op, type Transaction } from 'sequelize';
import { shift } from '../../core/clock';
import { inBatches } from '../../core/db/batches';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { campaignsDiscovered } from '../connections/events';
import { sessions } from '../traffic/model';
import { addToTotals } from './add';
import { clickPacks } from './click-packs';
import { countEntries, DAILY_DIMENSIONS } from './dimensions';
import { SESSION_ENTRIES } from './entries';
import { flushTotals } from './flush';
import { dailyTotals, runningTotals, type RebuildState } from './model';
import { priceDays, reviseSavings } from './money-days';
import { pruneLists } from './prune';
import { takeChanges, TAKEN_ENTRIES } from './roll-up';
import { withTotals, type HeldTotals } from './state';

const ROWS_PER_STATEMENT = 4000;

/** The start of the session that comes `offset` after the first one from `since` on. */
async function findSessionStart(
  { db, transaction, domainId }: HeldTotals,
  since: Date | string,
  offset = 0,
): Promise<Date | undefined> {
  const where = { domainId, startedAt: { [Op.gte]: since } };
  const query = { attributes: ['startedAt'], where, order: ['startedAt'], offset, transaction };
  return (await sessions(db).findOne(query))?.startedAt;
}

/** Empties the first day from `from` on that has sessions or totals, and gives that day. */
async function clearNextDay(totals: HeldTotals, from: string): Promise<string | undefined> {
  const { db, transaction, domainId, timeZone } = totals;
  const later = { where: { domainId, day: { [Op.gte]: from } }, transaction };
  const counted = await runningTotals(db).findOne({ ...later, attributes: ['day'], order: ['day'] });
  const firstStart = await findSessionStart(totals, startOfDay(from, timeZone));
  const day = min([counted?.day, firstStart && dayOf(firstStart, timeZone)]);
  if (!day) return undefined;
  await dailyTotals(db).destroy({ where: { domainId, dimension: DAILY_DIMENSIONS, day }, transaction });
  await runningTotals(db).destroy({ where: { domainId, day }, transaction });
  for (const platform of PLATFORMS) await priceDays(totals, platform, { from: day, to: day });
  return day;
}

// One statement sees the sessions and the queue as of one moment, so the collector need not stop. The queued changes
// that it drops are already in the sessions that it counts. Later ones are rolled up as usual.
const COUNT_SESSIONS = `${takeChanges()}, counted as (${countEntries(`${TAKEN_ENTRIES} where e.started_at < $since::timestamptz union all ${SESSION_ENTRIES}`)})`;

/** Counts the next day in one transaction, so that it is never seen half done, and gives where to go on. */
async function rebuildDay(totals: HeldTotals, at: RebuildState, rows: number): Promise<RebuildState | null> {
  // Retention moves on while a rebuild waits for a worker.
  const day = await clearNextDay(totals, max([at.day, totals.firstKeptDay]) ?? at.day);
  if (!day) return null;
  const { start, end } = boundsOfSpan({ from: day, to: day }, totals.timeZone);
  for (let since = start; since < end;) {
    const lastStart = await findSessionStart(totals, since, rows - 1);
    const until = lastStart && lastStart < end ? shift(lastStart, 1) : end;
    await addToTotals(totals, { day, queries: COUNT_SESSIONS, bind: { since, until }, skipsLaterDays: true });
    since = until;
  }
  return { day: addDays(day, 1) };
}

/** Takes the domain's rebuild one day further, and tells whether more is left. */
export async function continueRebuild(
  deps: Dependencies,
  domainId: string,
  rows = ROWS_PER_STATEMENT,
): Promise<boolean> {
  await flushTotals(deps, domainId);
  const next = await withTotals(deps, domainId, async (totals) => {
    const at = totals.state.rebuild;
    totals.state.rebuild = at && (await rebuildDay(totals, at, rows));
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
    await (finished ? pruneLists(deps, domainId) : enqueue(deps, rebuildTotals, { domainId }, { key: domainId }));
  },
};

/** Has the worker count again each day whose sessions are all still kept. Older days stay as they are. */
export async function beginRebuild(deps: Dependencies, domainId: string, transaction?: Transaction): Promise<void> {
  const begin = async (totals: HeldTotals): Promise<void> => {
    totals.state.rebuild = { day: totals.firstKeptDay };
    await clickPacks(deps.db).destroy({ where: { domainId }, transaction: totals.transaction });
    await enqueue(deps, rebuildTotals, { domainId }, { key: domainId, transaction: totals.transaction });
  };
  await withTotals(deps, domainId, begin, transaction);
}

/** If the list of campaigns was full, the clicks of a newly discovered campaign may have been counted as OTHER_VALUES. */
export const recountCrowdedCampaigns = campaignsDiscovered.subscribe(async (deps, account, transaction) => {
  const { domainId, platform } = account;
  const wasFull = ({ state, firstKeptDay }: HeldTotals): Promise<boolean> =>
    Promise.resolve((state.lists[`${platform}Campaign`]?.fullOn ?? '') >= firstKeptDay);
  if (await withTotals(deps, domainId, wasFull, transaction)) await beginRebuild(deps, domainId, transaction);
});
