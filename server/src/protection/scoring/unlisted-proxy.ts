/**
 * A proxy that is missing from `TRUST_PROXY` sends the same headers as a bot that forges them. Only the domain's other
 * visitors tell the two apart: behind a proxy, nobody comes directly.
 */
import { DAY_SECONDS, HOUR_SECONDS, type Sighting } from './history/click-history';
import { countDistinct } from './signals/statistics';

/**
 * Who sent a request.
 * - `visitor`: a public address that names no other client.
 * - `proxy`: a private address, one of our own proxies, or a CDN's edge.
 * - `forwarder`: any other address that claims to forward for a client.
 */
export type Sender = 'visitor' | 'proxy' | 'forwarder';

/** The domain's latest visitors by how they came, oldest first. */
export interface Arrivals {
  direct: Sighting[];
  forwarded: Sighting[];
}

/** Fewer visitors than this may be the owner's own tests, or strays. */
const ENOUGH_VISITORS = 3;
/** So many forwarded visitors in a row show that a domain has moved behind a proxy. */
const VISITORS_AFTER_MOVE = 20;
const MEMORY = 7 * DAY_SECONDS;
/** A domain with steady direct traffic is not saved again for every visitor. */
const REFRESH_SECONDS = 60;

export const NO_ARRIVALS: Arrivals = { direct: [], forwarded: [] };

const sinceDirect = ({ direct }: Arrivals, now: number): number => now - (direct.at(-1)?.at ?? -Infinity);

function withVisitor(visitors: Sighting[], visitor: Sighting, most: number): Sighting[] {
  const others = visitors.filter(({ at, device }) => device !== visitor.device && visitor.at - at < MEMORY);
  return [...others, visitor].slice(-most);
}

export const hasDirectVisitors = ({ direct }: Arrivals): boolean => direct.length >= ENOUGH_VISITORS;

export function isBehindProxy(arrivals: Arrivals): boolean {
  return !hasDirectVisitors(arrivals) && arrivals.forwarded.length >= ENOUGH_VISITORS;
}

/** Adds a visitor. Gives the same object when there is nothing new to save. */
export function noteArrival(arrivals: Arrivals, sender: Sender, visitor: Sighting): Arrivals {
  if (sender === 'visitor') {
    const isSettled = hasDirectVisitors(arrivals) && arrivals.forwarded.length === 0;
    if (isSettled && sinceDirect(arrivals, visitor.at) < REFRESH_SECONDS) return arrivals;
    const direct = withVisitor(arrivals.direct, visitor, ENOUGH_VISITORS);
    return { direct, forwarded: direct.length < ENOUGH_VISITORS ? arrivals.forwarded : [] };
  }

  const forwarded = withVisitor(arrivals.forwarded, visitor, VISITORS_AFTER_MOVE);
  // One sender can make up any number of clients between two direct visitors.
  const isBelievable =
    sender === 'proxy' ||
    (sinceDirect(arrivals, visitor.at) >= HOUR_SECONDS && countDistinct(forwarded, 'traits') >= ENOUGH_VISITORS);
  const hasMoved = forwarded.length === VISITORS_AFTER_MOVE && isBelievable;
  return { direct: hasMoved ? [] : arrivals.direct, forwarded };
}

/** Whether the domain's status should say that a proxy hides its visitors, after a request from this sender. */
export function isProxyMisconfigured(arrivals: Arrivals, sender: Sender, now: number): boolean {
  return isBehindProxy(arrivals) || (sender === 'proxy' && sinceDirect(arrivals, now) >= HOUR_SECONDS);
}
