import { isNamedProxy, isPublicAddress, type NamedProxy } from '@clickweir/contract';
import { inProxyRanges } from '../../accounts/domains/proxies';
import { readHop } from '../../core/http/client-address';
import { remember } from '../../core/remember';
import { copyText } from '../collect/log/copy-text';
import { isEdgeOf } from '../network/cdn-edges';
import type { LoggedRequest } from './formats/request';

export interface Sender {
  /** Null where the log has a hash, a name or a masked address in its place. */
  ip: string | null;
  /** The address is that of one of the domain's own proxies, which named no visitor. */
  isOwnProxy: boolean;
  /** For whom the server's own peer says that it forwards. Anyone can make this up. */
  claimedClient: string | null;
}

/** The address is copied because caches keep it. */
const readAddress = (text = ''): string | null => (text ? readHop(copyText(text)) : null);

/** Gives the reader of a request's sender: the first address from the right that is not one of the domain's proxies. */
export function senderReader(proxies: string[]): (request: LoggedRequest) => Sender {
  const isInRanges = inProxyRanges(proxies);
  const names = proxies.filter(isNamedProxy);
  const proxyAt = remember(1000, (ip: string): NamedProxy | 'range' | undefined => {
    if (isInRanges(ip)) return 'range';
    return names.find((name) => (name === 'private' ? !isPublicAddress(ip) : isEdgeOf(name, ip)));
  });

  function readSender({ peer, forwardedFor }: LoggedRequest): Sender {
    const hops = forwardedFor.split(',');
    let ip = peer === 'unix:' || peer === 'localhost' ? '127.0.0.1' : readAddress(peer);
    let proxy = ip && proxies.length > 0 ? proxyAt(ip) : undefined;
    if (!proxy) return { ip, isOwnProxy: false, claimedClient: readAddress(hops.at(-1)) };

    const passedCdns: string[] = [];
    while (proxy) {
      // Anyone can send a request through a CDN with an account of their own, so its word counts only once.
      const next: string | null = passedCdns.includes(proxy) ? null : readAddress(hops.pop());
      if (!next) break;
      if (proxy !== 'range' && proxy !== 'private') passedCdns.push(proxy);
      ip = next;
      proxy = proxyAt(next);
    }
    return { ip, isOwnProxy: proxy !== undefined, claimedClient: null };
  }

  // A page and its assets make neighbouring lines with one sender.
  let last: { request: LoggedRequest; sender: Sender } | undefined;
  return (request) => {
    if (last?.request.peer !== request.peer || last.request.forwardedFor !== request.forwardedFor) {
      last = { request, sender: readSender(request) };
    }
    return last.sender;
  };
}
