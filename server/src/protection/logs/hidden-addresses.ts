/**
 * One line cannot show that its address is masked, or that of a proxy which nobody named: real addresses end in zero too,
 * and a bot can send a proxy's header. The lines around it can, so the latest are sampled.
 */
import type { LogWarning } from '@clickweir/contract';
import { memoize, range, uniqBy, zipWith } from 'lodash-es';
import { LRUCache } from 'lru-cache';
import { HOUR } from '../../core/clock';
import { perServer, type Dependencies } from '../../core/dependencies';
import { copyText } from '../collect/log/copy-text';
import { addressDataOf } from '../network/directory';
import { isProxyAddress } from '../network/proxies';
import { isDataCentre } from '../scoring/address';
import type { LoggedRequest } from './formats/request';
import type { Sender } from './sender';

export type HiddenAs = Exclude<LogWarning, 'only_other_hosts'>;

interface Sampled extends Sender {
  /** Empty for a request with a query. A click bot may change its name, but asks for nothing besides its ad's address. */
  browser: string;
}

type SenderTest = (sender: Sender) => boolean;
type HiddenAddressFinder = (group: LoggedRequest[], senders: Sender[]) => (sender: Sender) => HiddenAs | null;

const SAMPLE = { size: 200, ofEachGroup: 100, lookedUp: 10, nameLength: 200 };
/** A proxy carries at least this share of a site's requests, and the proxies together most of them. */
const SHARE = { ofOneProxy: 0.1, ofAll: 0.8 };
const FORWARDED_VISITORS = 3;
const BROWSERS_ON_ONE_ADDRESS = 8;

/** By domain, across its imports: a site may post too few lines at a time to tell a proxy from a bot. */
const recentSamplesOf = perServer(() => new LRUCache<string, Sampled[]>({ max: 500, ttl: HOUR }));

const looksMasked: SenderTest = ({ ip }) => ip === null || ip.endsWith('.0') || ip.endsWith('::');
const claimsToForward: SenderTest = ({ ip, claimedClient }) => claimedClient !== null && claimedClient !== ip;

function sampleOf({ target, userAgent }: LoggedRequest, { ip, isOwnProxy, claimedClient }: Sender): Sampled {
  const browser = target.includes('?') ? '' : copyText(userAgent.slice(0, SAMPLE.nameLength));
  return { ip, isOwnProxy, claimedClient, browser };
}

/** At most `count` of the items, evenly spaced. */
function spread<Item>(items: Item[], count: number): Item[] {
  return range(0, items.length, Math.ceil(items.length / count)).map((index) => items[index] as Item);
}

/** It stops at the first few that fail, since a test may cost a look-up. */
function mostPass(sample: Sampled[], test: SenderTest): boolean {
  let allowedMisses = sample.length - sample.length * SHARE.ofAll;
  return sample.every((sender) => test(sender) || (allowedMisses -= 1) >= 0);
}

/** Where no header is logged, only the many browsers on one address tell of a proxy. */
function isCrowded(sample: Sampled[], address: string): boolean {
  const sent = sample.filter(({ ip }) => ip === address);
  if (sent.length < sample.length * SHARE.ofOneProxy) return false;
  return new Set(sent.flatMap(({ browser }) => browser || [])).size >= BROWSERS_ON_ONE_ADDRESS;
}

/**
 * Gives the test of whether a sender is a proxy, if most of the sample came through proxies. While few visitors are
 * forwarded, a header is only believed from an address that `mayBeProxy`.
 */
function findProxies(
  deps: Dependencies,
  sample: Sampled[],
  mayBeProxy: (ip: string) => boolean = () => false,
): SenderTest | undefined {
  const forwardsMany = uniqBy(sample.filter(claimsToForward), 'claimedClient').length >= FORWARDED_VISITORS;
  const isProxyAt = memoize(
    (ip: string) => isProxyAddress(deps, ip, addressDataOf(deps).lookup(ip)) || isCrowded(sample, ip),
  );
  const isProxy: SenderTest = (sender) => {
    const { ip } = sender;
    return ip !== null && ((claimsToForward(sender) && (forwardsMany || mayBeProxy(ip))) || isProxyAt(ip));
  };
  return mostPass(spread(sample, SAMPLE.lookedUp), isProxy) ? isProxy : undefined;
}

/** Gives a function that takes a log's next requests, and gives the test of whether their addresses are no visitors'. */
export function hiddenAddressFinder(deps: Dependencies, domainId: string): HiddenAddressFinder {
  const recentSamples = recentSamplesOf(deps);
  const isHosted = (ip: string): boolean => isDataCentre(addressDataOf(deps).lookup(ip));
  let ofLog: Sampled[] = [];

  return (group, senders) => {
    const count = Math.max(SAMPLE.ofEachGroup, SAMPLE.size - ofLog.length);
    const added = zipWith(spread(group, count), spread(senders, count), sampleOf);
    ofLog = [...ofLog, ...added].slice(-SAMPLE.size);
    const ofDomain = [...(recentSamples.get(domainId) ?? []), ...added].slice(-SAMPLE.size);
    recentSamples.set(domainId, ofDomain);

    const isAnonymised = mostPass(ofLog, looksMasked);
    const isProxyOfDomain = findProxies(deps, ofDomain, isHosted);
    // A short log that plainly shows a proxy is believed, whatever the logs before it showed.
    const isProxyInLog = ofLog.length < ofDomain.length ? findProxies(deps, ofLog) : undefined;
    return (sender) => {
      if (sender.ip === null || (isAnonymised && looksMasked(sender))) return 'anonymised_addresses';
      return sender.isOwnProxy || isProxyOfDomain?.(sender) || isProxyInLog?.(sender) ? 'proxy_addresses' : null;
    };
  };
}
