import type { Transaction } from 'sequelize';
import { coversHost } from '../domains/hostname';
import { perServer, type Parts } from '../parts';
import { ForgetfulMap } from '../remember';
import { Detection, type Dossier } from '../scoring/detection';
import type { Caller } from '../scoring/visit';
import { lockSites, type LockedDomain, type WhenBusy } from './domains';
import type { EnrichedHit } from './enrich';
import { identify, type IdentifiedHit } from './identify';
import { loadTraffic, type Traffic } from './load';

/** All that is stored about a batch's hits, read under their domains' locks. */
export interface ReadBatch {
  /** Each with the dossier on who it says that its visitor is, which its session nearly always agrees with. */
  admitted: Map<IdentifiedHit, Dossier>;
  refused: Map<EnrichedHit, 'unknown_site' | 'wrong_origin' | 'busy'>;
  traffic: Traffic;
  detection: Detection;
}

/** Good only for a site's id and salt, which never change. With those, the lookups need not wait for the lock's answer. */
const seenSitesOf = perServer(() => new ForgetfulMap<string, LockedDomain>(10_000));

function callerOf({ domain, ip, deviceFingerprint, network, hit }: IdentifiedHit): Caller {
  const evidence = { hasDeviceId: Boolean(hit.device), traits: hit.traits, timeZone: hit.timeZone };
  return { domain, ip, deviceFingerprint, network, evidence };
}

export async function readBatch(
  parts: Parts,
  batch: EnrichedHit[],
  whenBusy: WhenBusy,
  transaction: Transaction,
): Promise<ReadBatch> {
  const seen = seenSitesOf(parts);
  const sites = [...new Set(batch.map(({ hit }) => hit.site))];
  const locking = lockSites(parts, sites, whenBusy, transaction);
  // It is awaited below, unless something throws first.
  locking.catch(() => undefined);
  const known = sites.every((site) => seen.has(site)) ? seen : await locking;

  const detection = new Detection(parts);
  const admitted: ReadBatch['admitted'] = new Map();
  const refused: ReadBatch['refused'] = new Map();
  for (const enriched of batch) {
    const domain = known.get(enriched.hit.site) ?? 'unknown_site';
    if (typeof domain === 'string') refused.set(enriched, domain);
    else {
      const hit = identify(enriched, domain);
      admitted.set(hit, detection.open(callerOf(hit)));
    }
  }
  const hits = [...admitted.keys()];
  const [locked, traffic] = await Promise.all([locking, loadTraffic(parts, hits, detection.lookups(), transaction)]);

  for (const site of sites) {
    const domain = locked.get(site);
    if (domain && domain !== 'busy') seen.set(site, domain);
    else seen.delete(site);
  }
  for (const hit of hits) {
    const domain = locked.get(hit.hit.site) ?? 'unknown_site';
    if (typeof domain !== 'string' && (hit.originHost === null || coversHost(domain.hostname, hit.originHost)))
      hit.domain = domain;
    else {
      admitted.delete(hit);
      refused.set(hit, typeof domain === 'string' ? domain : 'wrong_origin');
    }
  }
  return { admitted, refused, traffic, detection };
}
