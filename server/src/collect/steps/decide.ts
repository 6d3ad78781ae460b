import { enforce } from '../../blocks/auto/enforce';
import type { ScoredVisit } from './score';

export interface DecidedVisit extends ScoredVisit {
  /** A block now covers its address or device, whatever the allowlist says. */
  isCovered: boolean;
}

/** Notes the blocks that the visit came under, and then blocks or releases its address to match its verdict. */
export function decide(scored: ScoredVisit): DecidedVisit {
  const { cause, session, visit, effect, assessment, wasFake, mayBlock, blocking } = scored;
  const { scope, allowed, deviceBlocked } = blocking;
  scope.advanceTo(cause.at);

  if (effect === 'opened' && !allowed && cause.addressStandIn === undefined) {
    const covering = scope.blocksAt(session.ip, cause.at);
    session.underBlock = covering.length > 0;
    session.excluded = covering.some(({ listed }) => listed);
  }
  if ((effect === 'opened' || effect === 'identified') && deviceBlocked && !allowed) {
    Object.assign(session, { denied: true, adClick: false });
  }
  if (mayBlock) {
    session.causedBlock = enforce(scope, visit, assessment, { fake: wasFake, causedBlock: session.causedBlock });
  }
  return { isCovered: deviceBlocked || scope.isBlocked(session.ip), ...scored };
}
