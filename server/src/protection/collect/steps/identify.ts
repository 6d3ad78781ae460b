import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { domains, type DomainRow } from '../../../accounts/domains/model';
import { DAY, MINUTE, shift } from '../../../core/clock';
import { perServer, type Dependencies } from '../../../core/dependencies';
import type { Caller } from '../../scoring/visit';
import { FORWARDING_PREFIX } from '../../traffic/ids';
import { clickKey } from '../../traffic/clicks';
import type { Arrival } from '../arrival';
import type { Outcome } from '../outcomes';
import { contextKeysOf, type ContextKeys } from '../scoring-context';
import type { EnrichedHit } from './enrich';

/** A visit ends after this long without a hit. */
export const VISIT_TIMEOUT = 30 * MINUTE;

/** What never changes about a domain, and so can be kept between batches. */
type Site = Pick<DomainRow, 'id' | 'siteKey' | 'salt'>;
type Sites = LRUCache<string, Site>;

/** A hit together with the keys by which its view, visitor and click are found. */
export interface IdentifiedHit extends EnrichedHit {
  site: Site;
  deviceFingerprint: string;
  viewId: string;
  previousViewId: string | undefined;
  /** On the reload of a landing without a click id: the `anonymousId` of its click. */
  reloadedViewId: string | undefined;
  viewBegan: Date;
  /** Null when the hit cannot be an ad click. */
  click: {
    /** The click is stored under the first, and is no new one if any is stored. */
    keys: [number, ...number[]];
    /** Without a click id, the same landing counts again after a while. */
    hasId: boolean;
    /** Without a click id: the id of the view that remembers that a person has opened this very link. */
    linkId?: string;
    /** Without a click id: the id of the view by which a hit that names no device finds this click. */
    anonymousId?: string;
    /** Without a click id: the id of the view by which this browser finds its click in a log, under any address. */
    loggedId?: string;
  } | null;
  /** Who the hit says that its visitor is. */
  caller: Caller;
  contextKeys: ContextKeys;
}

const sitesOf = perServer((): Sites => new LRUCache({ max: 10_000 }));

/** By site key. */
export async function findSites(deps: Dependencies, arrivals: Arrival[]): Promise<Sites> {
  const sites = sitesOf(deps);
  const siteKey = arrivals.map(({ hit }) => hit.site).filter((key) => !sites.get(key));
  if (siteKey.length === 0) return sites;
  const found = await domains(deps.db).findAll({
    attributes: ['id', 'siteKey', 'salt'],
    where: { siteKey },
    raw: true,
  });
  for (const site of found) sites.set(site.siteKey, site);
  return sites;
}

function fingerprintOf(salt: string, identity: string, traits = ''): string {
  return hash('sha256', `${salt}\n${identity}\n${traits}`).slice(0, 16);
}

/** Identical phones share their traits, so without a stored id only the address tells them apart. */
const anonymousIdentity = ({ ip, sender, claimedClient = ip, device }: EnrichedHit): string =>
  `${sender === 'proxy' ? claimedClient : ip} ${device.userAgent}`;

/**
 * In consent mode every page begins without its device. A view under this id leads such a hit to the session that has
 * since moved to the device.
 */
export function forwardingId(anonymousFingerprint: string): string {
  return `${FORWARDING_PREFIX}${anonymousFingerprint.slice(0, 4)}-${anonymousFingerprint.slice(4)}`;
}

export const isForwardingId = (id: string): boolean => id.startsWith(FORWARDING_PREFIX);

const adAddressOf = ({ landing: { path, ad } }: EnrichedHit): string => path + JSON.stringify(ad?.parameters);

const anonymousIdOf = (enriched: EnrichedHit, salt: string): string =>
  forwardingId(fingerprintOf(salt, fingerprintOf(salt, anonymousIdentity(enriched)) + adAddressOf(enriched)));

function reloadedViewIdOf(enriched: EnrichedHit, salt: string): string | undefined {
  const { ad } = enriched.landing;
  return enriched.hit.navigation === 'reload' && ad && !ad.clickId ? anonymousIdOf(enriched, salt) : undefined;
}

function clickOf(enriched: EnrichedHit, salt: string, deviceFingerprint: string): IdentifiedHit['click'] {
  const { navigation = 'navigate', age = 0 } = enriched.hit;
  const { ad } = enriched.landing;
  if (!ad) return null;
  const keyOf = (text: string): number => clickKey(salt, text);
  if (ad.clickId) return { keys: [keyOf(ad.clickId)], hasId: true };
  // A tab that was left open for days outlives the record of its view, and must not land a second time.
  if (navigation !== 'navigate' || age >= DAY) return null;
  const beforeConsent = fingerprintOf(salt, anonymousIdentity(enriched));
  const address = adAddressOf(enriched);
  const linkId = forwardingId(fingerprintOf(salt, address));
  return {
    keys: [keyOf(deviceFingerprint + address), keyOf(beforeConsent + address)],
    hasId: false,
    linkId,
    anonymousId: anonymousIdOf(enriched, salt),
    loggedId: forwardingId(fingerprintOf(salt, `${enriched.device.userAgent} ${address}`)),
  };
}

/** Works out the keys under which all that is known of the hit is stored. */
export function identify(sites: Sites, enriched: EnrichedHit): IdentifiedHit | Outcome {
  const { hit, ip, network, at } = enriched;
  const site = sites.get(hit.site);
  if (!site) return 'unknown_site';
  const deviceFingerprint = fingerprintOf(site.salt, hit.device || anonymousIdentity(enriched), hit.traits);
  const evidence = { hasDeviceId: Boolean(hit.device), traits: hit.traits, timeZone: hit.timeZone };
  const caller = { domain: site, ip, deviceFingerprint, network, evidence };
  return {
    site,
    deviceFingerprint,
    viewId: (hit.view ?? hit.id).toLowerCase(),
    previousViewId:
      hit.previous?.toLowerCase() ?? (hit.device || hit.traits ? undefined : forwardingId(deviceFingerprint)),
    reloadedViewId: reloadedViewIdOf(enriched, site.salt),
    viewBegan: shift(at, -Math.min(hit.age ?? 0, VISIT_TIMEOUT)),
    click: clickOf(enriched, site.salt, deviceFingerprint),
    caller,
    contextKeys: contextKeysOf(caller, at),
    ...enriched,
  };
}
