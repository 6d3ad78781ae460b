import { isNamedProxy, isPublicAddress, type NamedProxy } from '@clickweir/contract';
import { inProxyRanges } from '../../accounts/domains/proxies';
import { readHop } from '../../core/http/client-address';
import { remember } from '../../core/remember';
import { isEdgeOf } from '../network/cdn-edges';
import { rememberLast } from './formats/remember-last';
import type { LoggedRequest } from './formats/request';

export interface Sender {
  /** Null where the log has a hash, a name or a masked address in its place. */
  ip: string | null;
  /** The address is that of one of the domain's own proxies, which named no visitor. */
  isOwnProxy: boolean;
  /** For whom the server's own peer says that it forwards. Anyone can make this up. */
  claimedClient: string | null;
}

const readAddress = rememberLast((text) => (text === 'unix:' || text === 'localhost' ? '127.0.0.1' : readHop(text)));

/** Gives the reader of a request's sender: the first address from the right that is not one of the domain's proxies. */
export function senderReader(proxies: string[]): (request: LoggedRequest) => Sender {
  const isInRanges = inProxyRanges(proxies);
  const names = proxies.filter(isNamedProxy);
  const proxyAt = remember(1000, (ip: string): NamedProxy | 'range' | undefined => {
    if (isInRanges(ip)) return 'range';
    return names.find((name) => (name === 'private' ? !isPublicAddress(ip) : isEdgeOf(name, ip)));
  });

  return ({ peer, forwardedFor }) => {
    const hops = forwardedFor ? forwardedFor.split(',') : [];
    const passedCdns: string[] = [];
    let ip = readAddress(peer);
    for (let isBehindProxy = false; ; isBehindProxy = true) {
      const proxy = ip && proxies.length > 0 && proxyAt(ip);
      if (!proxy)
        return {
          ip,
          isOwnProxy: false,
          claimedClient: hops.length > 0 && !isBehindProxy ? readHop(hops.at(-1) ?? '') : null,
        };
      // Anyone can send a request through a CDN with an account of their own, so its word counts only once.
      const next = !passedCdns.includes(proxy) && readHop(hops.pop() ?? '');
      if (!next) return { ip, isOwnProxy: true, claimedClient: null };
      if (proxy !== 'range' && proxy !== 'private') passedCdns.push(proxy);
      ip = next;
    }
  };
}
