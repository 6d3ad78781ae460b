import { hashOf } from '../../core/hash';
import { UNKNOWN_NETWORK, type NetworkFacts } from '../network/facts';
import { isDataCentre, lineOf } from '../scoring/address';
import type { Baseline } from '../scoring/history/baseline';
import { toSeconds, type Sighting } from '../scoring/history/click-history';
import {
  hasDirectVisitors,
  isBehindProxy,
  isProxyMisconfigured,
  NO_ARRIVALS,
  noteArrival,
} from '../scoring/unlisted-proxy';
import type { IdentifiedHit } from './steps/identify';

export interface Forwarding {
  /** Takes the place of an address that is a proxy's, so that the proxy's visitors are not judged as one. */
  addressStandIn?: number;
  /** Unknown behind a proxy, whose place and network are not its visitors'. */
  network: NetworkFacts;
  /** What the domain's status should now say. */
  proxyMisconfigured?: boolean;
}

/** Bots go around a site's proxy and forge its headers, so they say nothing of how its visitors come. */
function mayBePerson({ sender, findings, network }: IdentifiedHit): boolean {
  return findings.every(({ strength }) => strength === 'weak') && !(sender === 'visitor' && isDataCentre(network));
}

function sightingOf({ sender, ip, claimedClient, deviceFingerprint, device, hit, at }: IdentifiedHit): Sighting {
  const who = sender === 'visitor' ? lineOf(ip) : (hit.device ?? claimedClient ?? deviceFingerprint);
  return { at: toSeconds(at), device: hashOf(who), traits: hashOf(hit.traits ?? device.userAgent ?? '') };
}

/** Adds to the domain's baseline how this hit reached it, and tells what follows from that. */
export function noteForwarding(baseline: Baseline, hit: IdentifiedHit): Forwarding {
  const { sender, site } = hit;
  const before = baseline.arrivals ?? NO_ARRIVALS;
  const arrivals = hit.hit.type === 'view' && mayBePerson(hit) ? noteArrival(before, sender, sightingOf(hit)) : before;
  baseline.arrivals = arrivals;

  const isHidden = sender === 'proxy' || (sender === 'forwarder' && !hasDirectVisitors(arrivals));
  return {
    addressStandIn: isHidden ? hashOf(site.salt, hit.claimedClient ?? hit.hit.device ?? hit.viewId) : undefined,
    network: isHidden && (sender === 'proxy' || isBehindProxy(arrivals)) ? UNKNOWN_NETWORK : hit.network,
    proxyMisconfigured: isProxyMisconfigured(arrivals, sender, toSeconds(hit.at)),
  };
}
