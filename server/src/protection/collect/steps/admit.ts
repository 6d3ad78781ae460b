import { coversHost } from '../../../accounts/domains/hostname';
import type { DomainRow } from '../../../accounts/domains/model';
import { hashOf } from '../../../core/hash';
import { UNKNOWN_NETWORK } from '../../network/facts';
import type { Outcome } from '../outcomes';
import { noteForwarding, type Forwarding } from '../unlisted-proxy';
import type { IdentifiedHit } from './identify';
import type { Loaded } from './load';

export interface AdmittedHit extends IdentifiedHit, Forwarding {
  domain: DomainRow;
}

/** A log says itself whose addresses it holds, and nothing of how the tracker's hits arrive. */
function forwardingInLog({ logged, sender, viewId, network }: IdentifiedHit, domain: DomainRow): Forwarding {
  const fromProxy = logged?.addressHidden || sender === 'proxy';
  return {
    addressAlias: fromProxy ? hashOf(viewId) : undefined,
    fromProxy,
    network: fromProxy ? UNKNOWN_NETWORK : network,
    proxyMisconfigured: domain.proxyMisconfigured,
  };
}

/** Checks the hit against its domain as that is now, and tells whether a proxy hides the visitor's address. */
export function admit({ domains, baselines }: Loaded, hit: IdentifiedHit): AdmittedHit | Outcome {
  const domain = domains.get(hit.site.id);
  if (!domain) return 'unknown_site';
  if (hit.originHost !== null && !coversHost(domain, hit.originHost)) return 'wrong_origin';
  const forwarding = hit.logged ? forwardingInLog(hit, domain) : noteForwarding(baselines.of(domain.id), hit);
  return { domain, ...hit, ...forwarding };
}
