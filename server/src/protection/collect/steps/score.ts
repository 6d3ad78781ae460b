import type { Dependencies } from '../../../core/dependencies';
import { addressDataOf } from '../../network/directory';
import { isProxyAddress } from '../../network/proxies';
import { assess, type Assessment } from '../../scoring/assess';
import { isBehindProxy, NO_ARRIVALS } from '../../scoring/unlisted-proxy';
import type { RecalledVisit } from './recall';

export interface ScoredVisit extends RecalledVisit {
  assessment: Assessment;
  /** The verdict before this hit. */
  wasFake: boolean;
  /** False for an allowed visitor, and for a proxy's address. */
  mayBlock: boolean;
}

/** Until several visitors have shown a forwarder to be the domain's proxy, its fake clicks are its own. */
function isProxy(deps: Dependencies, { visit: { ip, network, evidence }, history }: RecalledVisit): boolean {
  if (evidence.addressStandIn === undefined) return isProxyAddress(deps, ip, network);
  return (
    isProxyAddress(deps, ip, addressDataOf(deps).lookup(ip)) || isBehindProxy(history.baseline.arrivals ?? NO_ARRIVALS)
  );
}

/** Gives the session its score and reasons. Null when the verdict stays as it was. */
export function score(deps: Dependencies, recalled: RecalledVisit): ScoredVisit | null {
  const { session, visit, effect, history, historyKeys, blocking } = recalled;
  const { allowed } = blocking;
  const unroutable = isProxy(deps, recalled);
  const assessment = assess(history, visit, { keys: historyKeys, allowed, unroutable });
  // A conversion from outside the visit may be a stranger's doing, so it never adds points.
  if (effect === 'credited' && assessment.verdict.riskScore > session.riskScore) return null;
  const { fake, ...scores } = assessment.verdict;
  const wasFake = session.click?.fake ?? false;
  Object.assign(session, scores);
  if (session.click && fake !== wasFake) session.click = { ...session.click, fake };
  return { assessment, wasFake, mayBlock: !allowed && !unroutable, ...recalled };
}
