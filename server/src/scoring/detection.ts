import { isPublicAddress } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { Docket, type Standing } from '../blocks/auto/docket';
import { enforce } from '../blocks/auto/enforce';
import { saveTerritories } from '../blocks/auto/save';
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
  const docket = new Docket(callers);
  const keysByCaller = new Map(callers.map((caller) => [caller, keysOf(caller)]));
  for (const [{ domain }, keys] of keysByCaller) histories.want(domain.id, Object.values(keys));
  await runLookups(parts.db, [histories.lookup(), ...docket.lookups(parts.clock.now())], transaction);

  return {
    standingOf: (caller) => docket.standingOf(caller),
    judge(visit) {
      const { allowed } = docket.standingOf(visit);
      const isPublic = visit.network.asn !== null || isPublicAddress(visit.ip);
      const unroutable = !isPublic || isOwnProxy(parts, visit.ip);
      const keys = keysByCaller.get(visit) ?? keysOf(visit);
      const history = histories.historyOf(visit.domain.id);
      const assessment = assess(history, visit, { keys, allowed, unroutable });
      const causedBlock =
        allowed || unroutable ? visit.causedBlock : enforce(docket.territoryOf(visit), visit, assessment);
      return { ...assessment.verdict, causedBlock };
    },
    async save() {
      await histories.save(transaction);
      await saveTerritories(parts, docket.changedTerritories(), transaction);
    },
  };
}
