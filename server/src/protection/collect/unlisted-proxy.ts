/**
 * A proxy that is missing from `TRUST_PROXY` sends the same headers as a bot that forges them. Only the domain's other
 * visitors tell the two apart: behind a proxy, nobody comes another way.
 */
import { hashOf } from '../../core/hash';
import { UNKNOWN_NETWORK, type NetworkFacts } from '../network/facts';
import { isDataCentre, lineOf, neighbourhoodOf } from '../scoring/address';
import type { Arrivals, Baseline, SeenVisitor } from '../scoring/history/baseline';
import { DAY_SECONDS, HOUR_SECONDS, toSeconds } from '../scoring/history/click-history';
import { READING_SECONDS } from '../scoring/outcome';
import { countDistinct } from '../scoring/signals/statistics';
import type { Sender } from './steps/enrich';
import type { IdentifiedHit } from './steps/identify';

export interface Forwarding {
  /** Takes the place of an address that is a proxy's, so that the proxy's visitors are not judged as one. */
  addressAlias?: number;
  /** Until several visitors have shown a forwarder to be the domain's proxy, its fake clicks are its own. */
  fromProxy: boolean;
  /** Unknown behind a proxy, whose place and network are not its visitors'. */
  network: NetworkFacts;
  /** What the domain's status should now say. */
  proxyMisconfigured: boolean;
}

/** Fewer visitors than this may be the owner's own tests, or strays. */
const ENOUGH_VISITORS = 3;
/** So many forwarded visitors in a row show that a domain has moved behind a proxy. */
const VISITORS_AFTER_MOVE = 20;
const MEMORY = 7 * DAY_SECONDS;
/** A domain with steady direct traffic is not saved again for every visitor. */
const REFRESH_SECONDS = 60;

const areEnough = (visitors: SeenVisitor[]): boolean => visitors.length >= ENOUGH_VISITORS;
const sinceDirect = ({ direct }: Arrivals, now: number): number => now - (direct.at(-1)?.at ?? -Infinity);

function withVisitor(visitors: SeenVisitor[], visitor: SeenVisitor, most: number): SeenVisitor[] {
  const others = visitors.filter(({ at, device }) => device !== visitor.device && visitor.at - at < MEMORY);
  return [...others, visitor].slice(-most);
}

function noteVisitor(arrivals: Arrivals, sender: Sender, visitor: SeenVisitor): void {
  const silence = sinceDirect(arrivals, visitor.at);
  if (sender === 'visitor') {
    const isSettled = areEnough(arrivals.direct) && silence < REFRESH_SECONDS;
    if (!isSettled) arrivals.direct = withVisitor(arrivals.direct, visitor, ENOUGH_VISITORS);
    if (areEnough(arrivals.direct)) arrivals.forwarded = [];
    return;
  }
  arrivals.forwarded = withVisitor(arrivals.forwarded, visitor, VISITORS_AFTER_MOVE);
  // One sender can make up any number of clients between two direct visitors.
  const people = arrivals.forwarded.filter(({ hasRead }) => hasRead || silence >= HOUR_SECONDS);
  const isBelievable = sender === 'proxy' || countDistinct(people, 'traits') >= ENOUGH_VISITORS;
  if (isBelievable && arrivals.forwarded.length === VISITORS_AFTER_MOVE) arrivals.direct = [];
}

/** Bots go around a site's proxy and forge its headers, so they say nothing of how its visitors come. */
function mayBePerson({ sender, findings, network }: IdentifiedHit): boolean {
  return findings.every(({ strength }) => strength === 'weak') && !(sender === 'visitor' && isDataCentre(network));
}

function visitorOf(identified: IdentifiedHit): SeenVisitor {
  const { sender, ip, network, claimedClient, deviceFingerprint, device, hit, at } = identified;
  return {
    at: toSeconds(at),
    device: hashOf(sender === 'visitor' ? lineOf(ip) : (hit.device ?? claimedClient ?? deviceFingerprint)),
    traits: hashOf(hit.traits ?? device.userAgent ?? ''),
    via: sender === 'forwarder' ? (network.asn ?? neighbourhoodOf(ip)) : sender,
    hasRead: Boolean(hit.interactions) && (hit.seconds ?? 0) >= READING_SECONDS,
  };
}

/** Adds to the domain's baseline how this hit reached it, and tells what follows from that. */
export function noteForwarding(baseline: Baseline, hit: IdentifiedHit): Forwarding {
  const { sender, site } = hit;
  const arrivals = (baseline.arrivals ??= { direct: [], forwarded: [] });
  const visitor = visitorOf(hit);
  const visitorsComeBy = (way: SeenVisitor['via'], since = 0): boolean =>
    areEnough(arrivals.forwarded.filter(({ via, at }) => via === way && at > since));
  const goesAroundProxy = sender === 'forwarder' && visitorsComeBy('proxy', visitor.at - DAY_SECONDS);
  const isTelling = (hit.hit.type === 'view' || visitor.hasRead) && hit.originHost !== null;
  if (isTelling && mayBePerson(hit) && !goesAroundProxy) noteVisitor(arrivals, sender, visitor);

  const isHidden = sender === 'proxy' || (sender === 'forwarder' && !goesAroundProxy && !areEnough(arrivals.direct));
  const fromProxy = sender === 'proxy' || (isHidden && visitorsComeBy(visitor.via));
  const isBehindProxy = areEnough(arrivals.forwarded) && !areEnough(arrivals.direct);
  return {
    addressAlias: isHidden ? hashOf(site.salt, hit.claimedClient ?? hit.hit.device ?? hit.viewId) : undefined,
    fromProxy,
    network: fromProxy ? UNKNOWN_NETWORK : hit.network,
    proxyMisconfigured: isBehindProxy || (sender === 'proxy' && sinceDirect(arrivals, visitor.at) >= HOUR_SECONDS),
  };
}
