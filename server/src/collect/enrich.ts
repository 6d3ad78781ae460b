import type { IncomingHttpHeaders } from 'node:http';
import { isPublicAddress, type Hit } from '@clickweir/contract';
import { behindProxy, type NetworkFacts } from '../network/facts';
import type { Parts } from '../parts';
import { judgeBrowser, type BrowserFinding } from '../scoring/browser';
import { readDevice, type Device } from './device';
import { hostOf, readLanding, referrerHost, type Landing } from './landing';
import type { Outcome } from './outcomes';

export interface Arrival {
  hit: Hit;
  /** Canonical, and without a port. */
  ip: string;
  headers: IncomingHttpHeaders;
  at: Date;
  /** The address is one of our own proxies. */
  ownProxy?: boolean;
  /** The request had proxy headers that our own proxies did not add. */
  proxied?: boolean;
}

/** All that can be known of a hit without the database. */
export interface EnrichedHit {
  hit: Hit;
  ip: string;
  at: Date;
  originHost: string;
  /** The address is private or one of our own proxies, and so not the visitor's. */
  isInternal: boolean;
  landing: Landing;
  referrer: string | null;
  device: Device;
  findings: BrowserFinding[];
  network: NetworkFacts;
}

function isPrefetch(headers: IncomingHttpHeaders): boolean {
  return /pre(fetch|render|view)/.test(String(headers['sec-purpose'] ?? headers.purpose ?? headers['x-purpose']));
}

export function enrich(parts: Parts, { hit, ip, headers, at, ownProxy, proxied }: Arrival): EnrichedHit | Outcome {
  const url = URL.parse(hit.url);
  if (!url) return 'invalid_input';
  const originHost = hostOf(headers.origin ?? '');
  if (!originHost) return 'wrong_origin';
  if (isPrefetch(headers)) return 'prefetch';
  if (hit.framed) return 'framed';
  const network = parts.network.lookup(ip, headers['user-agent']);
  if (network.crawler) return 'crawler';

  const isInternal = ownProxy || (network.asn === null && !isPublicAddress(ip));
  return {
    hit,
    ip,
    at,
    originHost,
    isInternal,
    landing: readLanding(url),
    referrer: referrerHost(hit.referrer),
    device: readDevice(headers['user-agent'], hit.browser),
    findings: judgeBrowser({ report: hit.browser, userAgent: headers['user-agent'], headers }),
    network: proxied && !isInternal ? behindProxy(network) : network,
  };
}
