import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import { isIP, isIPv4 } from 'node:net';
import { addressOf } from '../address';
import { perServer, type Dependencies } from '../dependencies';
import { splitList } from '../settings';
import { trustProxies } from './trusted-proxies';

export interface ClientAddress {
  /** Canonical, and without a port. It is one of our own proxies if they named no client. */
  ip: string;
  /** `X-Forwarded-For` has entries that our own proxies did not add. */
  forwardedByOthers: boolean;
  /** The client addresses that the sender's own headers name, nearest first. Anyone can make these up. */
  claimedClients: string[];
}

const trustOf = perServer(({ settings }) => trustProxies(splitList(settings.TRUST_PROXY)));

/** An address as a socket or a proxy writes it, perhaps with a port, in canonical form. */
export function readHop(text: string): string | null {
  if (isIPv4(text)) return text;
  const hop = text.trim();
  const bare = /^\[(.+)\](?::\d+)?$/.exec(hop)?.[1] ?? /^([\d.]+):\d+$/.exec(hop)?.[1] ?? hop;
  const family = isIP(bare);
  if (family === 4) return bare;
  return family === 6 ? addressOf(bare.replace(/%.*/, '')).toString() : null;
}

/** In this a site's own proxy names the visitor. Without the domain's server key it is a claim like the others. */
export const VISITOR_HEADER = 'clickweir-visitor-ip';

const CLIENT_HEADERS = [VISITOR_HEADER, 'cf-connecting-ip', 'true-client-ip', 'fastly-client-ip', 'x-real-ip'];
const MOST_CLAIMED_HOPS = 5;

/** A proxy of ours that overwrites `X-Forwarded-For` still passes on the other headers of a proxy before it. */
function readClaims(headers: IncomingHttpHeaders, hops: string[]): string[] {
  const claims = hops.slice(-MOST_CLAIMED_HOPS).reverse();
  for (const name of CLIENT_HEADERS) if (headers[name]) claims.push(String(headers[name]));
  if (headers.forwarded) claims.push(/\bfor="?([^",;]+)/i.exec(headers.forwarded)?.[1] ?? '');
  return claims.flatMap((claim) => readHop(claim) ?? []);
}

/**
 * Walks `X-Forwarded-For` from the socket outwards, and stops at the first hop that is not a trusted proxy.
 * Express's `request.ip` does the same, but takes a hop with a port for a stranger and returns text that is no address.
 */
export function clientAddress(deps: Dependencies, request: IncomingMessage): ClientAddress {
  const isTrusted = trustOf(deps);
  const header = request.headers['x-forwarded-for'];
  const hops = header ? String(header).split(',') : [];
  let ip = readHop(request.socket.remoteAddress ?? '') ?? '0.0.0.0';
  while (isTrusted(ip)) {
    const next = readHop(hops.pop() ?? '');
    if (!next) return { ip, forwardedByOthers: false, claimedClients: readClaims(request.headers, []) };
    ip = next;
  }
  const claimedClients = readClaims(request.headers, hops).filter((claim) => claim !== ip && !isTrusted(claim));
  return { ip, forwardedByOthers: hops.length > 0, claimedClients };
}

export function isOwnProxy(deps: Dependencies, ip: string): boolean {
  return trustOf(deps)(ip);
}
