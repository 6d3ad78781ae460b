import type { Dependencies } from '../../../core/dependencies';
import { addressDataOf } from '../../network/directory';
import { behindProxy, type NetworkFacts } from '../../network/facts';
import { isProxyAddress } from '../../network/proxies';
import { judgeBrowser, type BrowserFinding } from '../../scoring/browser';
import type { Outcome } from '../outcomes';
import type { ParsedHit } from './parse';

/**
 * - `visitor`: a public address that names no other client.
 * - `proxy`: a private address, one of our own proxies, or a CDN's edge.
 * - `forwarder`: any other address that claims to forward for a client.
 */
export type Sender = 'visitor' | 'proxy' | 'forwarder';

export interface EnrichedHit extends ParsedHit {
  sender: Sender;
  /** The visitor for whom the sender says that it forwards. It is never shown or blocked. */
  claimedClient: string | undefined;
  findings: BrowserFinding[];
  network: NetworkFacts;
}

/** Adds what the address data and the browser checks say. Drops a verified crawler. */
export function enrich(deps: Dependencies, parsed: ParsedHit): EnrichedHit | Outcome {
  const { hit, ip, headers, claimedClients, proxied, logged } = parsed;
  const factsOf = (address: string): NetworkFacts => addressDataOf(deps).lookup(address, headers['user-agent']);
  const network = factsOf(ip);
  const claimedClient = claimedClients?.find((client) => !isProxyAddress(deps, client, factsOf(client)));
  const sender = isProxyAddress(deps, ip, network) ? 'proxy' : claimedClient ? 'forwarder' : 'visitor';
  if ((sender === 'proxy' && claimedClient ? factsOf(claimedClient) : network).crawler) return 'crawler';

  return {
    sender,
    claimedClient,
    findings: judgeBrowser({
      report: hit.browser,
      userAgent: headers['user-agent'],
      headers,
      isLogged: Boolean(logged),
    }),
    network: proxied && sender !== 'proxy' ? behindProxy(network) : network,
    ...parsed,
  };
}
