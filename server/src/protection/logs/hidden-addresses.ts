/**
 * One line cannot show that its address is masked, or that of a proxy which nobody named: real addresses end in zero too,
 * and a bot can send a proxy's header. The lines around it can, so the latest are sampled.
 */
import type { LogWarning } from '@clickweir/contract';
import { memoize, uniqBy } from 'lodash-es';
import type { Dependencies } from '../../core/dependencies';
import { remember } from '../../core/remember';
import { addressDataOf } from '../network/directory';
import { isProxyAddress } from '../network/proxies';
import type { LoggedRequest } from './formats/request';
import type { Sender } from './sender';

export interface SentRequest {
  request: LoggedRequest;
  sender: Sender;
}

export type HiddenAs = Exclude<LogWarning, 'only_other_hosts'>;

const SAMPLE = { size: 200, ofEachGroup: 100, lookedUp: 10 };
/** A proxy carries at least this share of a site's requests, and the proxies together most of them. */
const SHARE = { ofOneProxy: 0.1, ofAll: 0.8 };
const FORWARDED_VISITORS = 3;
const BROWSERS_ON_ONE_ADDRESS = 8;

type SenderTest = (sender: Sender) => boolean;

const looksMasked: SenderTest = ({ ip }) => ip === null || ip.endsWith('.0') || ip.endsWith('::');
const claimsToForward: SenderTest = ({ ip, claimedClient }) => claimedClient !== null && claimedClient !== ip;

function spread<Item>(items: Item[], count: number): Item[] {
  const step = Math.ceil(items.length / count);
  return items.filter((_, index) => index % step === 0);
}

/** It stops at the first few that fail, since a test may cost a look-up. */
function mostPass(sample: SentRequest[], test: SenderTest): boolean {
  let allowedMisses = sample.length - sample.length * SHARE.ofAll;
  return sample.every(({ sender }) => test(sender) || (allowedMisses -= 1) >= 0);
}

/** Where no header is logged, only the many browsers on one address tell of a proxy. */
function isCrowded(sample: SentRequest[], ip: string): boolean {
  const sent = sample.filter(({ sender }) => sender.ip === ip);
  if (sent.length < sample.length * SHARE.ofOneProxy) return false;
  // A click bot may change its name too, but asks for nothing besides its ad's address.
  const browsing = sent.filter(({ request }) => !request.target.includes('?'));
  return uniqBy(browsing, ({ request }) => request.userAgent).length >= BROWSERS_ON_ONE_ADDRESS;
}

/** Gives a function that takes a log's next requests, and gives the test of whether their addresses are no visitors'. */
export function hiddenAddressFinder(deps: Dependencies): (group: SentRequest[]) => (sender: Sender) => HiddenAs | null {
  const isKnownProxy = remember(1000, (ip: string) => isProxyAddress(deps, ip, addressDataOf(deps).lookup(ip)));
  let sample: SentRequest[] = [];

  return (group) => {
    const added = spread(group, Math.max(SAMPLE.ofEachGroup, SAMPLE.size - sample.length));
    sample = [...sample, ...added].slice(-SAMPLE.size);
    const forwarded = sample.map(({ sender }) => sender).filter(claimsToForward);
    const hasForwarders = uniqBy(forwarded, 'claimedClient').length >= FORWARDED_VISITORS;
    const isProxyAt = memoize((ip: string) => isKnownProxy(ip) || isCrowded(sample, ip));
    const isProxy: SenderTest = (sender) =>
      (hasForwarders && claimsToForward(sender)) || (sender.ip !== null && isProxyAt(sender.ip));
    const isAnonymised = mostPass(sample, looksMasked);
    const isProxied = mostPass(spread(sample, SAMPLE.lookedUp), isProxy);

    return (sender) => {
      if (sender.ip === null || (isAnonymised && looksMasked(sender))) return 'anonymised_addresses';
      return sender.isOwnProxy || (isProxied && isProxy(sender)) ? 'proxy_addresses' : null;
    };
  };
}
