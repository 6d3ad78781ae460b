import type { Transaction } from 'sequelize';
import { Docket, standingOf, type DocketEntry } from '../blocks/auto/docket';
import { enforce } from '../blocks/auto/enforce';
import { saveTerritories } from '../blocks/auto/save';
import type { Lookup } from '../db/lookups';
import { isProxyAddress } from '../http/client-address';
import type { Parts } from '../parts';
import { assess } from './assess';
import type { History } from './history/history';
import { keysOf, type Trails } from './history/keys';
import { HistoryStore } from './history/store';
import { isBehindProxy, NO_ARRIVALS } from './unlisted-proxy';
import type { Caller, Verdict, Visit } from './visit';

/** All that is known of a caller. */
export interface Dossier {
  caller: Caller;
  keys: Trails<number>;
  history: History;
  entry: DocketEntry;
}

/** Scoring and automatic blocking for one batch of hits, under their domains' locks. It judges in memory. */
export class Detection {
  private readonly histories: HistoryStore;
  private readonly docket = new Docket();

  constructor(private readonly parts: Parts) {
    this.histories = new HistoryStore(parts);
  }

  open(caller: Caller): Dossier {
    const keys = keysOf(caller);
    const history = this.histories.want(caller.domain.id, Object.values(keys));
    return { caller, keys, history, entry: this.docket.enter(caller) };
  }

  /** These fill in the dossiers that were opened since the last call. All must have run before the first verdict. */
  lookups(): Lookup[] {
    return [this.histories.lookup(), this.docket.lookup()];
  }

  /**
   * Scores a session after one of its hits, and blocks or releases its address to match. A score above `ceiling`
   * gives no verdict, and changes no block.
   */
  judge({ keys, history, entry }: Dossier, visit: Visit, ceiling = Infinity): Verdict | null {
    const { allowed } = standingOf(entry);
    const isStoodIn = visit.evidence.addressStandIn !== undefined;
    // A stood-in visit's own facts are blank.
    const network = isStoodIn ? this.parts.network.lookup(visit.ip) : visit.network;
    // Until several visitors have shown a forwarder to be the domain's proxy, its fake clicks are its own.
    const unroutable =
      isProxyAddress(this.parts, visit.ip, network) ||
      (isStoodIn && isBehindProxy(history.norm.arrivals ?? NO_ARRIVALS));
    const assessment = assess(history, visit, { keys, allowed, unroutable });
    const { riskScore, reasons, fake, baseScore, addressKind } = assessment.verdict;
    if (riskScore > ceiling) return null;
    const causedBlock = allowed || unroutable ? visit.causedBlock : enforce(entry.territory, visit, assessment);
    return { riskScore, reasons, fake, baseScore, addressKind, causedBlock };
  }

  saveHistories(transaction: Transaction): Promise<void> {
    return this.histories.save(transaction);
  }

  saveBlocks(transaction: Transaction): Promise<void> {
    return saveTerritories(this.parts, this.docket.changedTerritories(), transaction);
  }
}
