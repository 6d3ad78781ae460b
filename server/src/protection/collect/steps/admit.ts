import { coversHost } from '../../../accounts/domains/hostname';
import type { DomainRow } from '../../../accounts/domains/model';
import type { Outcome } from '../outcomes';
import { noteForwarding, type Forwarding } from '../unlisted-proxy';
import type { IdentifiedHit } from './identify';
import type { Loaded } from './load';

export interface AdmittedHit extends IdentifiedHit, Forwarding {
  domain: DomainRow;
}

/** Checks the hit against its domain as that is now, and tells whether a proxy hides the visitor's address. */
export function admit({ domains, baselines }: Loaded, hit: IdentifiedHit): AdmittedHit | Outcome {
  const domain = domains.get(hit.site.id);
  if (!domain) return 'unknown_site';
  if (hit.originHost !== null && !coversHost(domain.hostname, hit.originHost)) return 'wrong_origin';
  return { domain, ...hit, ...noteForwarding(baselines.of(domain.id), hit) };
}
