import { isPublicAddress } from '@clickweir/contract';
import type { Dependencies } from '../../core/dependencies';
import { isOwnProxy } from '../../core/http/client-address';
import type { NetworkFacts } from './facts';

/** A private address, one of our own proxies or a CDN's edge. It is no visitor's, and is never blocked. */
export function isProxyAddress(deps: Dependencies, ip: string, network: NetworkFacts): boolean {
  return network.cdnEdge || (network.asn === null && !isPublicAddress(ip)) || isOwnProxy(deps, ip);
}
