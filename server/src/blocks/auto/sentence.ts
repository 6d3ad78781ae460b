import { clamp } from 'lodash-es';
import { DAY, HOUR, MINUTE, SECOND } from '../../clock';
import type { NetworkFacts } from '../../network/facts';
import { hidesOrigin, isDataCentre, neighbourhoodOf } from '../../scoring/address';
import type { Assessment } from '../../scoring/assess';
import { hasBystanders, hasCompany, looksLikeOffice } from '../../scoring/crowd';
import type { Evidence } from '../../scoring/evidence';
import { hashOf } from '../../scoring/history/keys';
import { DAY_SECONDS } from '../../scoring/history/trail';
import { isProvenAutomated } from '../../scoring/signals/browser';
import type { ProtectedDomain, Visit } from '../../scoring/visit';
import type { Offence } from './offences';

export const SHARED_BLOCK = HOUR;
const SHORTEST_BLOCK = 10 * MINUTE;
const BUSY_CLICKS = 5;
const BEYOND_DOUBT = 100;
const HOLDOUT_ONE_IN = 10;

/** The addresses that one offender is taken to command, and within which blocks merge. Home IPv4 ranges never do. */
export function territoryOf(ip: string, network: NetworkFacts): string {
  return ip.includes(':') || isDataCentre(network) ? neighbourhoodOf(ip) : ip;
}

/** The draw depends on the domain's secret salt, so an offender can neither foresee it nor draw again. */
export function isHeldOut({ holdout, salt }: ProtectedDomain, territory: string): boolean {
  return holdout && hashOf(`${salt} holdout ${territory}`) % HOLDOUT_ONE_IN === 0;
}

/** A script that acts out reading leaves the traces of a crowd, so these reasons discredit them. */
const ACTED = new Set(['alike_visits', 'clockwork', 'mechanical_pointer']);

const ROAMING = new Set(['repeat_hidden', 'rotating_addresses']);

/** A person who came by hand from other hidden addresses is on a VPN now too, even if the address data misses it. */
function isHoppingVpns({ own, trails: { disguise, traits } }: Evidence): boolean {
  return [...(disguise?.marks ?? []), ...(traits?.marks ?? [])].some(
    (mark) => mark.hidden && mark.outcome === 'brief' && mark.traits === own.traits && mark.address !== own.address,
  );
}

/** Its own traffic shows many people behind an address that the address data takes for one subscriber's. */
export function provesShared(evidence: Evidence): boolean {
  return !hidesOrigin(evidence.network) && (hasBystanders(evidence) || looksLikeOffice(evidence));
}

/** Whether a long block would shut out other people too. In doubt it would: too short a block costs far less. */
function isSharedAddress({ userAgent }: Visit, { evidence, verdict }: Assessment): boolean {
  const { network, rules, own } = evidence;
  if (network.shared) return true;
  // Networks that carry VPN exits also rent out plain servers, and a bot on one most likely has it to itself.
  if (network.flags.vpn) return !rules.vpnIsFake && (!isProvenAutomated(evidence) || hasBystanders(evidence));
  if (network.flags.tor || verdict.reasons.some(({ code }) => ACTED.has(code))) return false;
  if (verdict.reasons.some(({ code }) => ROAMING.has(code)) && isHoppingVpns(evidence) && !isProvenAutomated(evidence))
    return true;
  if (isDataCentre(network)) return false;
  if (provesShared(evidence)) return true;
  const mayBeOnCarrier = userAgent?.includes('Mobi') && hasBystanders(evidence, 1);
  return mayBeOnCarrier || (verdict.riskScore < BEYOND_DOUBT && !own.returning && hasCompany(evidence));
}

/** The busier a shared address, the shorter its block: it should seldom cost even one other person's click. */
function sharedBlockLength({ own, trails: { address } }: Evidence): number {
  const others = address.marks.filter(({ traits, returning }) => traits !== own.traits && !returning);
  const [first] = others;
  if (!first || others.length < BUSY_CLICKS) return SHARED_BLOCK;
  const usualGap = ((own.at - first.at) * SECOND) / others.length;
  return Math.round(clamp(usualGap / 10, SHORTEST_BLOCK, SHARED_BLOCK));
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
export function paceOf({ own, trails }: Evidence, { shared }: Offence): { repeats: number; repeatDays: number } {
  const { marks } = trails.range ?? trails.address;
  const its = shared ? marks.filter(({ device }) => device === own.device) : marks;
  return { repeats: its.length, repeatDays: Math.max(0, own.at - (its[0] ?? own).at) / DAY_SECONDS };
}
