import type { Assessment } from '../../scoring/assess';
import { isEngaged } from '../../scoring/outcome';
import type { Visit } from '../../scoring/visit';
import { isHeldOut, offenceOf } from './block-duration';
import type { BlockScope } from './block-scope';
import { provesShared } from './sharing';

/** Acts on a new verdict, and tells whether this click is the one that got its address blocked. */
export function enforce(
  scope: BlockScope,
  visit: Visit,
  assessment: Assessment,
  before: { fake: boolean; causedBlock: boolean },
): boolean {
  const { domain, ip } = visit;
  const { evidence, verdict, isNewClick } = assessment;
  const isBystander = isEngaged(evidence.own.outcome) && verdict.riskScore < visit.threshold;
  if (isBystander && scope.period && provesShared(evidence)) scope.shorten(ip, visit.lastHitAt.getTime());

  const heldOut = isHeldOut(domain, scope.value);
  const wouldBeExcluded = heldOut && scope.wouldBlock(ip);
  // Exclusions are Google's alone, so they would have prevented no other platform's click.
  if (wouldBeExcluded && isNewClick && visit.platform === 'google') scope.countReturn(visit.lastHitAt);

  if (!verdict.fake) {
    if (before.fake) scope.withdraw({ ip, sessionId: visit.id });
    return false;
  }
  if (before.fake) {
    scope.reconsider(visit.id, () => offenceOf(visit, assessment));
    return before.causedBlock;
  }
  if (!domain.autoBlock || wouldBeExcluded || scope.isBlocked(ip, 'manual')) return false;

  const wasBlocked = scope.isBlocked(ip);
  const offence = offenceOf(visit, assessment);
  if (offence.readAt && offence.until <= offence.readAt) return false;
  // An offender who was blocked before the holdout began stays blocked.
  const isSpared = heldOut && (scope.period?.heldOut ?? !wasBlocked);
  scope.convict(offence, isSpared);
  return !wasBlocked && !isSpared;
}
