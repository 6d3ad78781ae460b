import { lockDomain, type DomainRow } from '../../accounts/domains/model';
import { withStore, type Store } from '../../core/db/store';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import type { Rows } from '../collect/rows';
import { contextKeysOf, findContext } from '../collect/scoring-context';
import { decide } from '../collect/steps/decide';
import { recall } from '../collect/steps/recall';
import { save } from '../collect/steps/save';
import { score, type ScoredVisit } from '../collect/steps/score';
import { visitOf } from '../collect/steps/sessionize';
import { loadSession } from '../collect/traffic';
import { addressDataOf } from '../network/directory';
import { isProxyAddress } from '../network/proxies';
import { Baselines } from '../scoring/history/store';
import type { SessionWithClick } from '../traffic/clicks';

export interface Locked {
  store: Store;
  domain: DomainRow;
}

/** Unlike a batch of hits, this waits for the domain's lock. */
export function withLockedDomain<Result>(
  { db }: Dependencies,
  domainId: string,
  work: (locked: Locked) => Promise<Result>,
): Promise<Result> {
  return withStore(db, async (store) => {
    const domain = await lockDomain(db, domainId, store.transaction);
    if (!domain) throw new ApiError('not_found');
    return work({ store, domain });
  });
}

/** A block runs from now, however old the visit. Fake blocks even one that began with no ad click. */
function asOffenceNow(scored: ScoredVisit, now: Date): ScoredVisit {
  const { visit, assessment, blocking, wasFake } = scored;
  const isMarkedFake = visit.evidence.conversion?.label === 'fake';
  const holdsBlock = blocking.scope.period?.offences.some(
    ({ sessionId, until }) => sessionId === visit.id && until > +now,
  );
  return {
    ...scored,
    visit: { ...visit, lastHitAt: now },
    assessment: { ...assessment, verdict: { ...assessment.verdict, fake: isMarkedFake || assessment.verdict.fake } },
    wasFake: Boolean(holdsBlock) || (wasFake && !isMarkedFake),
  };
}

/**
 * Adds evidence that came with no hit to a stored session, and takes it through the collector's steps from `recall`
 * on. `change` tells whether it changed anything.
 */
export async function reviseVisit(
  deps: Dependencies,
  { store, domain }: Locked,
  sessionId: string | null,
  change: (session: SessionWithClick) => boolean,
): Promise<Rows<SessionWithClick>> {
  const traffic = await loadSession(store, domain.id, sessionId);
  const session = traffic.sessions.get(domain.id, sessionId);
  if (!session || !change(session)) return traffic.sessions;

  const { ip, userAgent, evidence } = session;
  const at = deps.clock.now();
  const network = addressDataOf(deps).lookup(ip, userAgent);
  const sender = { domain, ip, network, addressAlias: evidence.addressAlias };
  const visit = visitOf(deps, sender, session);
  const contextKeys = contextKeysOf(visit, at);
  const fromProxy = sender.addressAlias !== undefined || isProxyAddress(deps, ip, network);
  const cause = { ...sender, at, caller: visit, contextKeys, fromProxy, hit: {} };

  const context = await findContext(store, [contextKeys]);
  const baselines = new Baselines([domain.id], context.histories);
  const loaded = { domains: new Map([[domain.id, domain]]), traffic, context, baselines };
  const changed = [{ session, visit, cause, effect: 'continued' as const }];
  const { visits, histories } = await recall(store, loaded, [{ outcome: 'stored', changed }]);
  const decided = visits.flatMap((each) => score(deps, each) ?? []).map((scored) => decide(asOffenceNow(scored, at)));
  await save(deps, store, { ...loaded, histories, hits: [], visits: decided });
  return traffic.sessions;
}
