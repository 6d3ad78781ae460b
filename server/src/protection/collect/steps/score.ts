import { pick } from 'lodash-es';
import type { Dependencies } from '../../../core/dependencies';
import { isProxyAddress } from '../../network/proxies';
import { assess, type Assessment } from '../../scoring/assess';
import type { RecalledVisit } from './recall';

export interface ScoredVisit extends RecalledVisit {
  assessment: Assessment;
  /** The verdict before this hit. */
  wasFake: boolean;
  /** False for an allowed visitor, and for a proxy's address. */
  mayBlock: boolean;
}

function isProxy(deps: Dependencies, { cause, visit: { ip, network, evidence } }: RecalledVisit): boolean {
  if (cause.ip === ip) return cause.fromProxy;
  return evidence.addressAlias !== undefined || isProxyAddress(deps, ip, network);
}

/** Gives the session its score and reasons. Null when the verdict stays as it was. */
export function score(deps: Dependencies, recalled: RecalledVisit): ScoredVisit | null {
  const { session, visit, effect, history, historyKeys, blocking, suspect } = recalled;
  const { allowed } = blocking;
  const unroutable = isProxy(deps, recalled);
  const assessment = assess(history, visit, { keys: historyKeys, allowed, unroutable, suspect });
  // A conversion from outside the visit may be a stranger's doing, so it never adds points.
  if (effect === 'credited' && assessment.verdict.riskScore > session.riskScore) return null;
  const wasFake = session.click?.fake ?? false;
  // Google's word comes hours later, and is no reason to judge the click again.
  if (effect === 'confirmed')
    assessment.verdict = { ...pick(session, 'riskScore', 'reasons', 'baseScore', 'addressKind'), fake: wasFake };
  const { fake, ...scores } = assessment.verdict;
  Object.assign(session, scores);
  if (session.click && fake !== wasFake) session.click = { ...session.click, fake };
  return { assessment, wasFake, mayBlock: !allowed && !unroutable, ...recalled };
}
