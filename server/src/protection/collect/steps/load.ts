import { uniq } from 'lodash-es';
import { domains, type DomainRow } from '../../../accounts/domains/model';
import type { Store } from '../../../core/db/store';
import { Baselines } from '../../scoring/history/store';
import { findContext, type ContextRows } from '../scoring-context';
import { loadTraffic, type Traffic } from '../traffic';
import type { IdentifiedHit } from './identify';

export interface Loaded {
  /** Without those that are being deleted. */
  domains: Map<string, DomainRow>;
  traffic: Traffic;
  context: ContextRows;
  baselines: Baselines;
}

/** Takes the lock of each domain in the batch, and reads all that is stored about its hits. */
export async function load(store: Store, hits: IdentifiedHit[], lockWait: number): Promise<Loaded> {
  const domainIds = uniq(hits.map(({ site }) => site.id));
  const contextKeys = hits.map((hit) => hit.contextKeys);
  // The lock is sent first, so the lookups behind it see what its last holder wrote.
  const [locked, traffic, context] = await Promise.all([
    store.lock(domains, domainIds, lockWait),
    ...store.together(() => [loadTraffic(store, hits), findContext(store, contextKeys)] as const),
  ]);
  return {
    domains: new Map(locked.filter(({ deletingSince }) => !deletingSince).map((domain) => [domain.id, domain])),
    traffic,
    context,
    baselines: new Baselines(domainIds, context.histories),
  };
}
