import { hashOf } from '../hash';
import { UNKNOWN_NETWORK } from '../network/facts';
import { isDataCentre, lineOf } from '../scoring/address';
import type { History } from '../scoring/history/history';
import { toSeconds, type Sighting } from '../scoring/history/trail';
import {
  hasDirectVisitors,
  isBehindProxy,
  isProxyMisconfigured,
  NO_ARRIVALS,
  noteArrival,
} from '../scoring/unlisted-proxy';
import type { IdentifiedHit } from './identify';

/** Bots go around a site's proxy and forge its headers, so they say nothing of how its visitors come. */
function mayBePerson({ sender, findings, network }: IdentifiedHit): boolean {
  return findings.every(({ strength }) => strength === 'weak') && !(sender === 'visitor' && isDataCentre(network));
}

function sightingOf({ sender, ip, claimedClient, deviceFingerprint, device, hit, at }: IdentifiedHit): Sighting {
  const who = sender === 'visitor' ? lineOf(ip) : (hit.device ?? claimedClient ?? deviceFingerprint);
  return { at: toSeconds(at), device: hashOf(who), traits: hashOf(hit.traits ?? device.userAgent ?? '') };
}

/**
 * Notes how a hit reached its domain. Where its address is taken for a proxy's, the hit gets a stand-in for it, so that
 * the proxy's visitors are not judged as one. Tells whether the domain's proxy now counts as misconfigured.
 */
export function noteForwarding(history: History, hit: IdentifiedHit): boolean {
  const { sender, domain } = hit;
  const before = history.norm.arrivals ?? NO_ARRIVALS;
  const arrivals = hit.hit.type === 'view' && mayBePerson(hit) ? noteArrival(before, sender, sightingOf(hit)) : before;
  if (arrivals !== before) {
    history.norm.arrivals = arrivals;
    history.normChanged = true;
  }

  if (sender === 'proxy' || (sender === 'forwarder' && !hasDirectVisitors(arrivals))) {
    hit.addressStandIn = hashOf(domain.salt, hit.claimedClient ?? hit.hit.device ?? hit.viewId);
    // A proxy's place and network are not its visitors'.
    if (sender === 'proxy' || isBehindProxy(arrivals)) hit.network = UNKNOWN_NETWORK;
  }
  return isProxyMisconfigured(arrivals, sender, toSeconds(hit.at));
}
