import { MAX_REFUSED_HOSTNAMES } from '@clickweir/contract';
import { bareHostname } from '../../../accounts/domains/hostname';
import { domains } from '../../../accounts/domains/model';
import { addressOf } from '../../../core/address';
import { SECOND } from '../../../core/clock';
import type { Dependencies } from '../../../core/dependencies';
import { hashOf } from '../../../core/hash';
import { repeat } from '../../../core/repeat';
import type { Arrival } from '../arrival';
import { siteHostOf } from '../site-host';
import { addRefusedHosts } from './model';
import { mostCredible, type RefusedHost } from './ranking';

const MAX_UNSAVED_PER_SITE = 10 * MAX_REFUSED_HOSTNAMES;

export interface RefusalRecorder {
  note(arrival: Arrival): void;
  stop(): Promise<void>;
}

/** An IPv4 /24 or an IPv6 /48, within which one sender may have any number of addresses. */
function networkOf(ip: string): string {
  const bytes = addressOf(ip).toByteArray();
  return bytes.slice(0, bytes.length === 4 ? 3 : 6).join();
}

/** Gathers the hits that were refused for their origin, and saves each domain's at most once a second. */
export function startRefusalRecorder(deps: Dependencies): RefusalRecorder {
  let unsaved = new Map<string, RefusedHost[]>();

  async function save(): Promise<void> {
    if (unsaved.size === 0) return;
    const bySite = unsaved;
    unsaved = new Map();
    for (const domain of await domains(deps.db).findAll({ where: { siteKey: [...bySite.keys()] }, raw: true })) {
      await addRefusedHosts(deps, domain, bySite.get(domain.siteKey) ?? []);
    }
  }

  return {
    ...repeat(deps.log, 'saving refused origins', SECOND, save),
    note({ hit: { site }, headers, ip, at }) {
      const hostname = bareHostname(siteHostOf(headers.origin ?? ''));
      if (!hostname) return;
      const hosts = unsaved.get(site) ?? [];
      hosts.push({ hostname, hits: 1, senders: [hashOf(site, networkOf(ip))], lastAt: at.getTime() });
      unsaved.set(site, hosts.length < MAX_UNSAVED_PER_SITE ? hosts : mostCredible(hosts));
    },
  };
}
