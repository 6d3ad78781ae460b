import { isPublicAddress } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import { HOUR, shift } from '../clock';
import { select } from '../db/sql';
import { domains, type DomainRow } from '../domains/model';
import { isOwnProxy } from '../http/client-address';
import type { Parts } from '../parts';
import type { ProtectedDomain } from '../scoring/visit';
import type { IdentifiedHit } from './identify';

export type LockedDomain = ProtectedDomain &
  Pick<DomainRow, 'siteKey' | 'salt' | 'hostname' | 'verified' | 'fraudThreshold' | 'proxyMisconfigured'>;

/** What to do about a domain whose lock someone else holds. */
export type WhenBusy = 'wait' | 'skip';

const LATEST_VISITORS = 20;

/** Takes the lock of `lockDomain` for many sites at once. A change to a setting applies to the next hit. */
export async function lockSites(
  { db }: Parts,
  sites: string[],
  whenBusy: WhenBusy,
  transaction: Transaction,
): Promise<Map<string, LockedDomain | 'busy'>> {
  const locked = await select<LockedDomain>(
    db,
    // Each site is sought by itself, or the planner would test every domain of a small installation against the list.
    // The subquery hides how many sites there are, or a lone one would be planned anew each time.
    `select locked.*
       from (select (select id from domains where site_key = site)
               from unnest((select $sites::text[])) site order by 1) wanted,
            lateral (select id, site_key as "siteKey", salt, hostname, verified, rules, holdout,
                            proxy_misconfigured as "proxyMisconfigured", fraud_threshold as "fraudThreshold",
                            auto_block as "autoBlock", block_days as "blockDays"
                       from domains where id = wanted.id and deleting_since is null
                        for no key update ${whenBusy === 'skip' ? 'skip locked' : ''}) locked`,
    { sites },
    transaction,
  );
  const found = new Map<string, LockedDomain | 'busy'>(locked.map((domain) => [domain.siteKey, domain]));
  const missing = sites.filter((site) => !found.has(site));
  if (whenBusy === 'skip' && missing.length > 0) {
    const sql = 'select site_key as site from domains where site_key = any($sites) and deleting_since is null';
    for (const { site } of await select<{ site: string }>(db, sql, { sites: missing }, transaction))
      found.set(site, 'busy');
  }
  return found;
}

async function hadPublicVisitorLately(
  parts: Parts,
  { domain, at }: IdentifiedHit,
  transaction: Transaction,
): Promise<boolean> {
  const latest = await select<{ ip: string }>(
    parts.db,
    `select ip from visitors where domain_id = $domainId and last_seen > $since
      order by last_seen desc limit ${LATEST_VISITORS}`,
    { domainId: domain.id, since: shift(at, -HOUR) },
    transaction,
  );
  return latest.some(({ ip }) => isPublicAddress(ip) && !isOwnProxy(parts, ip));
}

/** Verifies a domain by its first hit, and notes whether its visitors' own addresses reach us. */
export async function updateDomainHealth(
  parts: Parts,
  hits: Iterable<IdentifiedHit>,
  transaction: Transaction,
): Promise<void> {
  const telling = new Map<LockedDomain, IdentifiedHit>();
  for (const hit of hits) if (!hit.isInternal || !telling.has(hit.domain)) telling.set(hit.domain, hit);
  for (const [domain, hit] of telling) {
    const proxyMisconfigured =
      hit.isInternal && (domain.proxyMisconfigured || !(await hadPublicVisitorLately(parts, hit, transaction)));
    if (domain.verified && domain.proxyMisconfigured === proxyMisconfigured) continue;
    await domains(parts.db).update({ verified: true, proxyMisconfigured }, { where: { id: domain.id }, transaction });
  }
}
