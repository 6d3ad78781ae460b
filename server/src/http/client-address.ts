import type { IncomingMessage } from 'node:http';
import { isIP } from 'node:net';
import { addressOf } from '../network/address';
import { perServer, type Parts } from '../parts';
import { remember } from '../remember';
import { splitList } from '../settings';
import { trustProxies } from './trusted-proxies';

export interface ClientAddress {
  /** Canonical, and without a port. */
  ip: string;
  /** The address is one of our own proxies: no client was named beyond them. */
  ownProxy: boolean;
  /** `X-Forwarded-For` has entries that our own proxies did not add. */
  forwardedByOthers: boolean;
}

// Each hit asks about its proxy's address, and twice about its visitor's.
const trustOf = perServer(({ settings }) => remember(200, trustProxies(splitList(settings.TRUST_PROXY))));

/** An address as a socket or a proxy writes it, perhaps with a port, in canonical form. */
function readHop(text: string): string | null {
  const hop = text.trim();
  const bare = /^\[(.+)\](?::\d+)?$/.exec(hop)?.[1] ?? /^([\d.]+):\d+$/.exec(hop)?.[1] ?? hop;
  const family = isIP(bare);
  if (family === 4) return bare;
  return family === 6 ? addressOf(bare.replace(/%.*/, '')).toString() : null;
}

/**
 * Walks `X-Forwarded-For` from the socket outwards, and stops at the first hop that is not a trusted proxy.
 * Express's `request.ip` does the same, but takes a hop with a port for a stranger and returns text that is no address.
 */
export function clientAddress(parts: Parts, request: IncomingMessage): ClientAddress {
  const isTrusted = trustOf(parts);
  const header = request.headers['x-forwarded-for'];
  const hops = header ? String(header).split(',') : [];
  let ip = readHop(request.socket.remoteAddress ?? '') ?? '0.0.0.0';
  while (isTrusted(ip)) {
    const next = readHop(hops.pop() ?? '');
    if (!next) return { ip, ownProxy: true, forwardedByOthers: false };
    ip = next;
  }
  return { ip, ownProxy: false, forwardedByOthers: hops.length > 0 };
}

export function isOwnProxy(parts: Parts, ip: string): boolean {
  return trustOf(parts)(ip);
}
