import { hash } from 'node:crypto';
import { DAY, HOUR } from '../../../core/clock';
import type { NetworkFacts } from '../../network/facts';
import { isDataCentre, neighbourhoodOf } from '../../scoring/address';
import type { Assessment } from '../../scoring/assess';
import { isUsedOnce } from '../../scoring/rotation';
import type { ProtectedDomain, Visit } from '../../scoring/visit';
import type { Offence } from './offences';
import { isSharedAddress, sharedBlockLength } from './sharing';

const HOLDOUT_ONE_IN = 10;
const USED_ONCE_BLOCK = 12 * HOUR;

/** The addresses that one offender is assumed to control, and within which blocks merge. Home IPv4 ranges never do. */
export function blockScopeOf(ip: string, network: NetworkFacts): string {
  return ip.includes(':') || isDataCentre(network) ? neighbourhoodOf(ip) : ip;
}

/** The draw depends on the domain's secret salt, so an offender can neither foresee it nor draw again. */
export function isHeldOut({ holdout, salt }: ProtectedDomain, scope: string): boolean {
  return holdout && hash('sha256', `${salt} holdout ${scope}`, 'buffer').readUInt32BE() % HOLDOUT_ONE_IN === 0;
}

export function offenceOf(visit: Visit, assessment: Assessment): Offence {
  const at = visit.lastHitAt.getTime();
  const shared = isSharedAddress(visit, assessment);
  const usedOnce = !shared && isUsedOnce(assessment);
  const length = usedOnce ? USED_ONCE_BLOCK : visit.domain.blockDays * DAY;
  return {
    sessionId: visit.id,
    visitorId: visit.visitorId,
    ip: visit.ip,
    reason: assessment.verdict.reasons[0]?.code ?? null,
    at,
    readAt: visit.readAt?.getTime(),
    until: at + (shared ? sharedBlockLength(assessment.evidence) : length),
    shared,
    usedOnce,
  };
}
