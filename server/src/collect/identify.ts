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
  /** Null when the hit cannot be an ad click. Without a click id, the same key counts again after a while. */
  click: { key: number; hasId: boolean } | null;
}

function fingerprintOf({ hit, ip, device }: EnrichedHit, salt: string): string {
  // Identical phones share their traits, so without a stored id only the address tells them apart.
  const identity = hit.device || `${ip} ${device.userAgent}`;
  return hash('sha256', `${salt}\n${identity}\n${hit.traits ?? ''}`).slice(0, 16);
}

function clickOf({ hit, landing }: EnrichedHit, salt: string, deviceFingerprint: string): IdentifiedHit['click'] {
  const { navigation = 'navigate', age = 0 } = hit;
  // A tab that was left open for days outlives the record of its view, and must not land a second time.
  if (!landing.ad || navigation !== 'navigate' || age >= DAY) return null;
  const id = landing.ad.gclid ?? landing.fbclid;
  const digest = hash('sha256', `${salt}\n${id ?? `${deviceFingerprint}\n${landing.ad.address}`}`);
  return { key: parseInt(digest.slice(0, 13), 16), hasId: id !== null };
}

export function identify(enriched: EnrichedHit, domain: LockedDomain): IdentifiedHit {
  const { hit, at } = enriched;
  const deviceFingerprint = fingerprintOf(enriched, domain.salt);
  return Object.assign(enriched, {
    domain,
    deviceFingerprint,
    viewId: (hit.view ?? hit.id).toLowerCase(),
    previousViewId: hit.previous?.toLowerCase(),
    viewBegan: shift(at, -Math.min(hit.age ?? 0, VISIT_TIMEOUT)),
    click: clickOf(enriched, domain.salt, deviceFingerprint),
  });
}
