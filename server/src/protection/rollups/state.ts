import { omit } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { domains } from '../../accounts/domains/model';
import type { RowOf } from '../../core/db/model';
import type { Dependencies } from '../../core/dependencies';
import { loadAccountHistory, type AccountHistory } from '../connections/former-accounts';
import { totalChanges } from './changes';
import { firstKeptDay } from './kept-days';
import { totalStates } from './model';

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
  state: RowOf<typeof totalStates>;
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

  const ofDomain = { where: { domainId }, transaction };
  await totalStates(db).bulkCreate([{ domainId }], { ignoreDuplicates: true, transaction });
  const state = await totalStates(db).findOne({ ...ofDomain, lock: true, raw: true });
  // Read after the lock, which a change of zone or of ad account takes too.
  const domain = await domains(db).findOne({ where: { id: domainId, deletingSince: null }, raw: true, transaction });
  if (!domain || !state) {
    await totalChanges(db).destroy(ofDomain);
    await totalStates(db).destroy(ofDomain);
    return undefined;
  }

  const before = JSON.stringify(state);
  const result = await work({
    db,
    transaction,
    domainId,
    timeZone: domain.reportTimeZone,
    holdout: domain.holdout,
    accounts: await loadAccountHistory(db, domainId, transaction),
    now: deps.clock.now(),
    firstKeptDay: firstKeptDay(deps, domain.reportTimeZone, state.keptSince),
    state,
  });
  if (JSON.stringify(state) !== before) await totalStates(db).update(omit(state, 'domainId'), ofDomain);
  return result;
}

/** For a domain that is being deleted: waits for the writer in progress, after which none writes again. */
export async function closeTotals(deps: Dependencies, domainId: string): Promise<void> {
  await withTotals(deps, domainId, () => Promise.resolve());
}
