import { enforce } from '../../blocks/auto/enforce';
import { mayBeFramed } from '../../scoring/framing';
import type { ScoredVisit } from './score';

export interface DecidedVisit extends ScoredVisit {
  /** A block now covers its address or device, whatever the allowlist says. */
  isCovered: boolean;
}

function matchBlocksToVerdict({ session, visit, assessment, wasFake, blocking }: ScoredVisit): void {
  const { click, evidence } = session;
  const isWithheld = assessment.verdict.fake && !click?.confirmed && mayBeFramed(visit);
  if (isWithheld !== Boolean(evidence.blockWithheld)) session.evidence = { ...evidence, blockWithheld: isWithheld };
  if (isWithheld) return;
  const before = { fake: wasFake && !evidence.blockWithheld, causedBlock: click?.causedBlock ?? false };
  const causedBlock = enforce(blocking.scope, visit, assessment, before);
  if (click && causedBlock !== before.causedBlock) session.click = { ...click, causedBlock };
}

/** Notes the blocks that the visit came under, and then blocks or releases its address to match its verdict. */
export function decide(scored: ScoredVisit): DecidedVisit {
  const { cause, session, effect, mayBlock, blocking } = scored;
  const { scope, allowed, deviceBlocked } = blocking;
  scope.advanceTo(cause.logged?.readAt ?? cause.at);
  if (cause.fromProxy && (!cause.logged || effect === 'identified')) scope.withdraw({ ip: cause.ip });

  if (effect === 'opened' && !allowed && cause.addressAlias === undefined) {
    const covering = scope.blocksAt(session.ip, cause.at);
    session.underBlock = covering.length > 0;
    if (session.click && covering.some(({ listed }) => listed)) session.click = { ...session.click, excluded: true };
  }
  if ((effect === 'opened' || effect === 'identified') && deviceBlocked && !allowed) session.denied = true;
  if (mayBlock) matchBlocksToVerdict(scored);
  return { isCovered: deviceBlocked || scope.isBlocked(session.ip), ...scored };
}
