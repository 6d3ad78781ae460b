import { hash } from 'node:crypto';
import { DAY, MINUTE, shift } from '../clock';
import type { LockedDomain } from './domains';
import type { EnrichedHit } from './enrich';

/** A visit ends after this long without a hit. */
export const VISIT_TIMEOUT = 30 * MINUTE;

/** A hit together with the keys by which its view, visitor and click are found. */
export interface IdentifiedHit extends EnrichedHit {
  domain: LockedDomain;
  deviceFingerprint: string;
  viewId: string;
  previousViewId: string | undefined;
  viewBegan: Date;
  /** Null when the hit cannot be an ad click. */
  click: {
    /** The click is stored under the first, and is no new one if any is stored. */
    keys: [number, ...number[]];
    /** Without a click id, the same landing counts again after a while. */
    hasId: boolean;
    /** Without a click id: the id of the view that remembers that a person has opened this very link. */
    linkId?: string;
  } | null;
  /** Set once the address is taken for a proxy's. */
  addressStandIn: number | undefined;
}

function fingerprintOf(salt: string, identity: string, traits = ''): string {
  return hash('sha256', `${salt}\n${identity}\n${traits}`).slice(0, 16);
}

/** Identical phones share their traits, so without a stored id only the address tells them apart. */
const anonymousIdentity = ({ ip, device }: EnrichedHit): string => `${ip} ${device.userAgent}`;

const FORWARDING = '00000000-0000-0000-';

/**
 * In consent mode every page begins without its device. A view under this id leads such a hit to the session that has
 * since moved to the device.
 */
export function forwardingId(anonymousFingerprint: string): string {
  return `${FORWARDING}${anonymousFingerprint.slice(0, 4)}-${anonymousFingerprint.slice(4)}`;
}

export const isForwardingId = (id: string): boolean => id.startsWith(FORWARDING);

function clickOf(enriched: EnrichedHit, salt: string, deviceFingerprint: string): IdentifiedHit['click'] {
  const { navigation = 'navigate', age = 0 } = enriched.hit;
  const { ad, path } = enriched.landing;
  if (!ad) return null;
  const keyOf = (text: string): number => parseInt(hash('sha256', `${salt}\n${text}`).slice(0, 13), 16);
  if (ad.clickId) return { keys: [keyOf(ad.clickId)], hasId: true };
  // A tab that was left open for days outlives the record of its view, and must not land a second time.
  if (navigation !== 'navigate' || age >= DAY) return null;
  const beforeConsent = fingerprintOf(salt, anonymousIdentity(enriched));
  const address = path + JSON.stringify(ad.parameters);
  const linkId = forwardingId(fingerprintOf(salt, address));
  return { keys: [keyOf(deviceFingerprint + address), keyOf(beforeConsent + address)], hasId: false, linkId };
}

export function identify(enriched: EnrichedHit, domain: LockedDomain): IdentifiedHit {
  const { hit, at } = enriched;
  const deviceFingerprint = fingerprintOf(domain.salt, hit.device || anonymousIdentity(enriched), hit.traits);
  return Object.assign(enriched, {
    domain,
    deviceFingerprint,
    viewId: (hit.view ?? hit.id).toLowerCase(),
    previousViewId:
      hit.previous?.toLowerCase() ?? (hit.device || hit.traits ? undefined : forwardingId(deviceFingerprint)),
    viewBegan: shift(at, -Math.min(hit.age ?? 0, VISIT_TIMEOUT)),
    click: clickOf(enriched, domain.salt, deviceFingerprint),
    addressStandIn: undefined,
  });
}
