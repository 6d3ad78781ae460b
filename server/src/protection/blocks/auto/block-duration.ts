import { hash } from 'node:crypto';
import { DAY } from '../../../core/clock';
import type { NetworkFacts } from '../../network/facts';
import { isDataCentre, neighbourhoodOf } from '../../scoring/address';
import type { Assessment } from '../../scoring/assess';
import type { Evidence } from '../../scoring/evidence';
import { DAY_SECONDS } from '../../scoring/history/click-history';
import type { ProtectedDomain, Visit } from '../../scoring/visit';
import type { Offence } from './offences';
import { isSharedAddress, sharedBlockLength } from './sharing';

const HOLDOUT_ONE_IN = 10;

/** The addresses that one offender is taken to command, and within which blocks merge. Home IPv4 ranges never do. */
export function territoryOf(ip: string, network: NetworkFacts): string {
  return ip.includes(':') || isDataCentre(network) ? neighbourhoodOf(ip) : ip;
}

/** The draw depends on the domain's secret salt, so an offender can neither foresee it nor draw again. */
export function isHeldOut({ holdout, salt }: ProtectedDomain, territory: string): boolean {
  return holdout && hash('sha256', `${salt} holdout ${territory}`, 'buffer').readUInt32BE() % HOLDOUT_ONE_IN === 0;
}

export function offenceOf(visit: Visit, assessment: Assessment): Offence {
  const at = visit.lastHitAt.getTime();
  const shared = isSharedAddress(visit, assessment);
  return {
    sessionId: visit.id,
    visitorId: visit.visitorId,
    ip: visit.ip,
    reason: assessment.verdict.reasons[0]?.code ?? null,
    at,
    until: at + (shared ? sharedBlockLength(assessment.evidence) : visit.domain.blockDays * DAY),
    shared,
  };
}

/** How often, and over how many days, the offender had already clicked from this territory. */
export function paceOf(
  { own, trails, network }: Evidence,
  { shared }: Offence,
): { repeats: number; repeatDays: number } {
  const { marks } = (isDataCentre(network) && trails.range) || trails.address;
  const its = shared ? marks.filter(({ device }) => device === own.device) : marks;
  return { repeats: its.length, repeatDays: Math.max(0, own.at - (its[0] ?? own).at) / DAY_SECONDS };
}
