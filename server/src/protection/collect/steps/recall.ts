import type { Store } from '../../../core/db/store';
import { BlockLookup, type Blocking } from '../../blocks/auto/block-lookup';
import { lookUpSuspects } from '../../placements/lookup';
import type { SuspectPlacement } from '../../scoring/evidence';
import type { DomainHistory } from '../../scoring/history/domain-history';
import type { Histories } from '../../scoring/history/keys';
import { historiesIn } from '../../scoring/history/store';
import { isSameCaller } from '../../scoring/visit';
import { contextKeysOf, findContext } from '../scoring-context';
import type { Loaded } from './load';
import type { ChangedVisit, PlacedHit } from './sessionize';

export interface RecalledVisit extends ChangedVisit {
  history: DomainHistory;
  historyKeys: Histories<number>;
  blocking: Blocking;
  suspect: SuspectPlacement | undefined;
}

export interface Recalled {
  visits: RecalledVisit[];
  histories: Map<string, DomainHistory>;
}

/** Gives each visit its domain's earlier clicks, its placement's verdict, and the blocks and allowlist entries around it. */
export async function recall(store: Store, loaded: Loaded, hits: PlacedHit[]): Promise<Recalled> {
  const keyed = hits
    .flatMap(({ changed }) => changed)
    .map((changed) => {
      const { cause, visit } = changed;
      const isLoaded = isSameCaller(cause.caller, visit);
      const keys = isLoaded ? cause.contextKeys : contextKeysOf(visit, cause.at);
      // A proxy's network is hidden from the score, and its blocks lie in that network's scope all the same.
      if (cause.ip === visit.ip) keys.scope = cause.contextKeys.scope;
      return { changed, isLoaded, keys };
    });
  // `load` went by each hit alone. Now and then its session has another address or knows more of the device.
  const missing = keyed.flatMap(({ isLoaded, keys }) => (isLoaded ? [] : keys));
  const clicks = keyed.map(({ changed }) => changed.session.click);
  const [missed, suspectOf] = await Promise.all([findContext(store, missing), lookUpSuspects(store, clicks)]);
  const context = [loaded.context, missed];

  const historyRows = context.flatMap((rows) => rows.histories);
  const histories = historiesIn([...loaded.domains.keys()], loaded.baselines, historyRows);
  const blocks = new BlockLookup(context);
  const visits = keyed.map(({ changed, keys }) => ({
    history: histories.get(keys.domainId) as DomainHistory,
    historyKeys: keys.historyKeys,
    blocking: blocks.around(keys),
    suspect: suspectOf(changed.session.click),
    ...changed,
  }));
  return { visits, histories };
}
