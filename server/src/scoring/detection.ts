import { isPublicAddress } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { Enforcement } from '../blocks/auto/enforcement';
import type { Standing } from '../blocks/auto/territory';
import { isOwnProxy } from '../http/client-address';
import type { Parts } from '../parts';
import { assess } from './assess';
import { keysOf } from './history/keys';
import { HistoryStore } from './history/store';
import { runLookups } from './lookup';
import type { Caller, Verdict, Visit } from './visit';

/** Scoring and automatic blocking for one batch of hits. Between opening and saving it works in memory. */
export interface Detection {
  standingOf(caller: Caller): Standing;
  /** Scores a session after one of its hits, and blocks or releases its address to match. */
  judge(visit: Visit): Verdict;
  save(): Promise<void>;
}

/** Loads, in one statement, all that is known of these callers. The transaction holds their domains' locks. */
export async function openDetection(parts: Parts, callers: Caller[], transaction: Transaction): Promise<Detection> {
  const histories = new HistoryStore(parts);
  const enforcement = new Enforcement(parts, callers);
  for (const caller of callers) histories.want(caller.domain.id, Object.values(keysOf(caller)));
  if (callers.length > 0) await runLookups(parts.db, [histories.lookup(), ...enforcement.lookups()], transaction);

  return {
    standingOf: (caller) => enforcement.standingOf(caller),
    judge(visit) {
      const { allowed } = enforcement.standingOf(visit);
      const unroutable = !isPublicAddress(visit.ip) || isOwnProxy(parts, visit.ip);
      const history = histories.historyOf(visit.domain.id);
      const assessment = assess(history, visit, { keys: keysOf(visit), allowed, unroutable });
      const causedBlock = allowed || unroutable ? visit.causedBlock : enforcement.apply(visit, assessment);
      return { ...assessment.verdict, causedBlock };
    },
    async save() {
      await histories.save(transaction);
      await enforcement.save(transaction);
    },
  };
}
