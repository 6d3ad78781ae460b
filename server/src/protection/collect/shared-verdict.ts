import { LIKELY_FAKE_LEAD, type SharedVerdict } from '@clickweir/contract';
import type { HitResult } from './outcomes';

/** What the page is told of its visitor, if the domain allows that. */
export function sharedVerdictOf({ sharesVerdict, session, conversion }: HitResult): SharedVerdict | undefined {
  if (!sharesVerdict || !session) return undefined;
  const { answersScore = 0, label } = session.evidence.conversion ?? {};
  const isJunk = label !== 'real' && Math.max(answersScore, conversion?.fraudScore ?? 0) >= LIKELY_FAKE_LEAD;
  return isJunk || session.riskScore >= session.threshold ? 'fake' : 'real';
}
