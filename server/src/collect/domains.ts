import type { Transaction } from 'sequelize';
import { select } from '../db/sql';
import { domains, type DomainRow } from '../domains/model';
import type { Parts } from '../parts';
import type { ProtectedDomain } from '../scoring/visit';

export type LockedDomain = ProtectedDomain &
  Pick<DomainRow, 'siteKey' | 'salt' | 'hostname' | 'verified' | 'fraudThreshold' | 'proxyMisconfigured'>;

/** What to do about a domain whose lock someone else holds. */
export type WhenBusy = 'wait' | 'skip';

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

/** Verifies the domains that have had a hit. The map tells of each whether a proxy hides its visitors' addresses. */
export async function updateDomainHealth(
  parts: Parts,
  reached: Map<LockedDomain, boolean>,
  transaction: Transaction,
): Promise<void> {
  for (const [domain, proxyMisconfigured] of reached) {
    if (domain.verified && domain.proxyMisconfigured === proxyMisconfigured) continue;
    await domains(parts.db).update({ verified: true, proxyMisconfigured }, { where: { id: domain.id }, transaction });
  }
}
