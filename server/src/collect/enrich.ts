import type { IncomingHttpHeaders } from 'node:http';
import type { Hit } from '@clickweir/contract';
import { isProxyAddress } from '../http/client-address';
import { behindProxy, type NetworkFacts } from '../network/facts';
import type { Parts } from '../parts';
import { judgeBrowser, type BrowserFinding } from '../scoring/browser';
import type { Sender } from '../scoring/unlisted-proxy';
import { readDevice, type Device } from './device';
import { readLanding, referrerHost, type Landing } from './landing';
import type { Outcome } from './outcomes';
import { siteHostOf } from './site-host';

export interface Arrival {
  hit: Hit;
  /** Canonical, and without a port. */
  ip: string;
  headers: IncomingHttpHeaders;
  at: Date;
  /** For whom the sender says that it forwards, nearest first. */
  claimedClients?: string[];
  /** The request had proxy headers that our own proxies did not add. */
  proxied?: boolean;
}

/** All that can be known of a hit without the database. */
export interface EnrichedHit {
  hit: Hit;
  ip: string;
  at: Date;
  /** Null for a conversion from a sandboxed frame, which may be on anyone's page. */
  originHost: string | null;
  sender: Sender;
  /** The visitor for whom the sender says that it forwards. It is never shown or blocked. */
  claimedClient: string | undefined;
  landing: Landing;
  referrer: string | null;
  device: Device;
  findings: BrowserFinding[];
  network: NetworkFacts;
}

function isPrefetch(headers: IncomingHttpHeaders): boolean {
  return /pre(fetch|render|view)/.test(String(headers['sec-purpose'] ?? headers.purpose ?? headers['x-purpose']));
}

export function enrich(
  parts: Parts,
  { hit, ip, headers, at, claimedClients, proxied }: Arrival,
): EnrichedHit | Outcome {
  const url = URL.parse(hit.url);
  if (!url) return 'invalid_input';
  const isSandboxedConversion = headers.origin === 'null' && hit.type === 'conversion';
  const originHost = isSandboxedConversion ? null : siteHostOf(headers.origin ?? '');
  if (originHost === '') return 'wrong_origin';
  if (isPrefetch(headers)) return 'prefetch';
  if (hit.framed && !isSandboxedConversion) return 'framed';

  const factsOf = (address: string): NetworkFacts => parts.network.lookup(address, headers['user-agent']);
  const network = factsOf(ip);
  const claimedClient = claimedClients?.find((client) => !isProxyAddress(parts, client, factsOf(client)));
  const sender = isProxyAddress(parts, ip, network) ? 'proxy' : claimedClient ? 'forwarder' : 'visitor';
  if ((sender === 'proxy' && claimedClient ? factsOf(claimedClient) : network).crawler) return 'crawler';

  return {
    hit,
    ip,
    at,
    originHost,
    sender,
    claimedClient,
    landing: readLanding(url),
    referrer: referrerHost(hit.referrer),
    device: readDevice(headers['user-agent'], hit.browser),
    findings: judgeBrowser({ report: hit.browser, userAgent: headers['user-agent'], headers }),
    network: proxied && sender !== 'proxy' ? behindProxy(network) : network,
  };
}
