import { clamp } from 'lodash-es';
import { HOUR, MINUTE, SECOND } from '../../../core/clock';
import { isDataCentre } from '../../scoring/address';
import type { Assessment } from '../../scoring/assess';
import { hasBystanders, hasCompany, looksLikeOffice } from '../../scoring/crowd';
import type { Evidence } from '../../scoring/evidence';
import { isUsedOnce } from '../../scoring/rotation';
import { isProvenAutomated } from '../../scoring/signals/browser';
import type { Visit } from '../../scoring/visit';

export const SHARED_BLOCK = HOUR;
const SHORTEST_BLOCK = 10 * MINUTE;
const BUSY_CLICKS = 5;
const BEYOND_DOUBT = 100;

/** A bot can imitate many readers, so with these reasons an address's traffic does not count as a crowd. */
const ACTED = new Set(['alike_visits', 'clockwork', 'mechanical_pointer']);
const ROAMING = new Set(['repeat_hidden', 'rotating_addresses']);

/** A person who came by hand from other hidden addresses is on a VPN now too, even if the address data misses it. */
function isHoppingVpns({ own, histories: { disguise, traits } }: Evidence): boolean {
  return [...(disguise?.records ?? []), ...(traits?.records ?? [])].some(
    (record) =>
      record.hidden && record.outcome === 'brief' && record.traits === own.traits && record.address !== own.address,
  );
}

/** Its own traffic shows many people behind an address that the address data takes for one subscriber's. */
export function provesShared(evidence: Evidence): boolean {
  const { hosting, vpn, tor } = evidence.network.flags;
  return !(hosting || vpn || tor) && (hasBystanders(evidence) || looksLikeOffice(evidence));
}

/** Whether a long block would shut out other people too. In doubt it would: too short a block costs far less. */
export function isSharedAddress({ userAgent }: Visit, { evidence, verdict }: Assessment): boolean {
  const { network, rules, own } = evidence;
  const cites = (codes: Set<string>): boolean => verdict.reasons.some(({ code }) => codes.has(code));
  if (network.shared) return true;
  // Networks that carry VPN exits also rent out plain servers, and a bot on one most likely has it to itself.
  if (network.flags.vpn) return !rules.vpnIsFake && (!isProvenAutomated(evidence) || hasBystanders(evidence));
  if (network.flags.tor) return false;
  if (cites(ROAMING) && isHoppingVpns(evidence) && !isProvenAutomated(evidence)) return true;
  if (isDataCentre(network)) return false;
  // The attacker has moved on, and the people who live there have not.
  if (isUsedOnce({ evidence, verdict }) && hasBystanders(evidence, 1)) return true;
  if (cites(ACTED)) return false;
  if (provesShared(evidence)) return true;
  const mayBeOnCarrier = userAgent?.includes('Mobi') && hasBystanders(evidence, 1);
  return mayBeOnCarrier || (verdict.riskScore < BEYOND_DOUBT && !own.returning && hasCompany(evidence));
}

/** The busier a shared address, the shorter its block: it should seldom cost even one other person's click. */
export function sharedBlockLength({ own, histories: { address } }: Evidence): number {
  const others = address.records.filter(({ traits, returning }) => traits !== own.traits && !returning);
  const [first] = others;
  if (!first || others.length < BUSY_CLICKS) return SHARED_BLOCK;
  const usualGap = ((own.at - first.at) * SECOND) / others.length;
  return Math.round(clamp(usualGap / 10, SHORTEST_BLOCK, SHARED_BLOCK));
}
