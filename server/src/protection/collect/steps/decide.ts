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
  if (cause.fromProxy) scope.withdraw({ ip: cause.ip });

  if (effect === 'opened' && !allowed && cause.addressStandIn === undefined) {
    const covering = scope.blocksAt(session.ip, cause.at);
    session.underBlock = covering.length > 0;
    if (session.click && covering.some(({ listed }) => listed)) session.click = { ...session.click, excluded: true };
  }
  if ((effect === 'opened' || effect === 'identified') && deviceBlocked && !allowed) session.denied = true;
  if (mayBlock) {
    const before = { fake: wasFake, causedBlock: session.click?.causedBlock ?? false };
    const causedBlock = enforce(scope, visit, assessment, before);
    if (session.click && causedBlock !== before.causedBlock) session.click = { ...session.click, causedBlock };
  }
  return { isCovered: deviceBlocked || scope.isBlocked(session.ip), ...scored };
}
