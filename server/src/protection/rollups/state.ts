import { addDays, dayOf } from '@clickweir/contract';
import type { Sequelize, Transaction } from 'sequelize';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { loadAccountHistory, type AccountHistory } from '../connections/former-accounts';
import type { Dimension } from './dimensions';
import { firstKeptDay } from './kept-days';

/** A 31-day month, and two days by which a change of zone can set today back. */
export const SUMMED_DAYS = 33;

export interface ListState {
  slots: number;
  /** How many of them wait in `free_slots` for a new value. */
  free: number;
  /** The last day on which a new value found no room. */
  fullOn: string | null;
}

export interface RebuildState {
  day: string;
  step: 'seek' | 'clear' | 'count';
  /** While counting: the day's sessions that started before this instant are in the totals, and no others. */
  countedUntil?: string;
}

export interface TotalsState {
  lists: Partial<Record<Dimension, ListState>>;
  /** When the worker last folded, and how many changes it found. */
  sweptAt: Date | null;
  sweptSize: number;
  /** How far retention had come by last night. A longer setting brings no session back. */
  keptSince: Date | null;
  rebuild: RebuildState | null;
}

/** One domain's totals while their lock is held. Changes to `state` are saved. */
export interface HeldTotals {
  db: Sequelize;
  transaction: Transaction;
  domainId: string;
  timeZone: string;
  holdout: boolean;
  accounts: AccountHistory;
  now: Date;
  firstKeptDay: string;
  /** No list reaches further back, so earlier days need no running sums. */
  firstSummedDay: string;
  state: TotalsState;
}

/**
 * Runs `work` as the only writer of a domain's totals. The collector never waits for this lock. Gives undefined,
 * without running it, when the domain is gone or going.
 */
export async function withTotals<Result>(
  deps: Dependencies,
  domainId: string,
  work: (totals: HeldTotals) => Promise<Result>,
  transaction?: Transaction,
): Promise<Result | undefined> {
  const { db } = deps;
  if (!transaction) return db.transaction((own) => withTotals(deps, domainId, work, own));

  const [state] = await select<TotalsState>(
    db,
    `insert into total_states (domain_id) values ($domainId)
         on conflict (domain_id) do update set swept_at = total_states.swept_at
     returning lists, swept_at as "sweptAt", swept_size as "sweptSize", kept_since as "keptSince", rebuild`,
    { domainId },
    transaction,
  );
  // Read after the lock, which a change of zone or of ad account takes too.
  const [domain] = await select<{ timeZone: string; holdout: boolean }>(
    db,
    'select report_time_zone as "timeZone", holdout from domains where id = $domainId and deleting_since is null',
    { domainId },
    transaction,
  );
  if (!domain || !state) {
    await execute(db, 'delete from total_changes where domain_id = $domainId', { domainId }, transaction);
    await execute(db, 'delete from total_states where domain_id = $domainId', { domainId }, transaction);
    return undefined;
  }

  const before = JSON.stringify(state);
  const { timeZone } = domain;
  const now = deps.clock.now();
  const result = await work({
    ...domain,
    db,
    transaction,
    domainId,
    accounts: await loadAccountHistory(db, domainId, transaction),
    now,
    firstKeptDay: firstKeptDay(deps, timeZone, state.keptSince),
    firstSummedDay: addDays(dayOf(now, timeZone), 1 - SUMMED_DAYS),
    state,
  });
  if (JSON.stringify(state) === before) return result;
  const { lists, rebuild } = state;
  await execute(
    db,
    `update total_states
        set lists = $lists, swept_at = $sweptAt, swept_size = $sweptSize, kept_since = $keptSince, rebuild = $rebuild
      where domain_id = $domainId`,
    { ...state, domainId, lists: JSON.stringify(lists), rebuild: rebuild && JSON.stringify(rebuild) },
    transaction,
  );
  return result;
}

/** For a domain that is being deleted: waits for the writer in progress, after which none writes again. */
export async function closeTotals(deps: Dependencies, domainId: string): Promise<void> {
  await withTotals(deps, domainId, () => Promise.resolve());
}
