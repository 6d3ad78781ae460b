import { DAY, HOUR } from '../../clock';
import type { NetworkFacts } from '../../network/facts';
import { isDataCentre, neighbourhoodOf } from '../../scoring/address';
import type { Assessment } from '../../scoring/assess';
import { hasBystanders } from '../../scoring/crowd';
import type { Evidence } from '../../scoring/evidence';
import { hashOf } from '../../scoring/history/keys';
import { DAY_SECONDS } from '../../scoring/history/trail';
import { isProvenAutomated } from '../../scoring/signals/browser';
import type { ProtectedDomain, Visit } from '../../scoring/visit';
import type { Offence } from './offences';

export const SHARED_BLOCK = HOUR;
const HOLDOUT_ONE_IN = 10;

/** The addresses that one offender is taken to command, and within which blocks merge. Home IPv4 ranges never do. */
export function territoryOf(ip: string, network: NetworkFacts): string {
  return ip.includes(':') || isDataCentre(network) ? neighbourhoodOf(ip) : ip;
}

/** The draw depends on the domain's secret salt, so an offender can neither foresee it nor draw again. */
export function isHeldOut({ holdout, salt }: ProtectedDomain, territory: string): boolean {
  return holdout && hashOf(`${salt} holdout ${territory}`) % HOLDOUT_ONE_IN === 0;
}

/** Whether a long block would shut out other people too. */
export function isSharedAddress(evidence: Evidence): boolean {
  const { network, rules } = evidence;
  if (network.shared) return true;
  if (!network.flags.vpn) return hasBystanders(evidence);
  // Networks that carry VPN exits also rent out plain servers, and a bot on one most likely has it to itself.
  return !rules.vpnIsFake && (!isProvenAutomated(evidence) || hasBystanders(evidence));
}

export function offenceOf(visit: Visit, { evidence, verdict }: Assessment): Offence {
  const at = visit.lastHitAt.getTime();
  const shared = isSharedAddress(evidence);
  return {
    sessionId: visit.id,
    visitorId: visit.visitorId,
    ip: visit.ip,
    reason: verdict.reasons[0]?.code ?? null,
    at,
    until: at + (shared ? SHARED_BLOCK : visit.domain.blockDays * DAY),
    shared,
  };
}

/** How often, and over how many days, the offender had already clicked from this territory. */
export function paceOf(evidence: Evidence): { repeats: number; repeatDays: number } {
  const { own, trails } = evidence;
  const { marks } = trails.range ?? trails.address;
  const its = isSharedAddress(evidence) ? marks.filter(({ device }) => device === own.device) : marks;
  return { repeats: its.length, repeatDays: Math.max(0, own.at - (its[0] ?? own).at) / DAY_SECONDS };
}
