import { allows, type Defaults, type DomainResult, type DomainResults } from '@clickweir/contract';
import { filter, keyBy, map, sortBy } from 'lodash-es';
import { listDomainsOf, type DomainWithRole } from '../../accounts/domains/roles';
import type { Actor } from '../../accounts/users/actor';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { changeBlocks } from '../blocks/change-blocks';
import { listAccounts } from '../connections/ad-accounts';
import { waitingFor } from '../connections/status';
import { changeDefaults } from './defaults';
import type { Outcome, Target } from './lists';

const REFUSAL_OF_PROBLEM: Partial<Record<string, DomainResult['refusal']>> = {
  allowlist_full: 'list_full',
  costly_split: 'in_range',
  no_room_to_split: 'in_range',
};

/** One domain's refusal stops no other. Null means that the domain was deleted meanwhile. */
function outcomeOfFailure(error: unknown): Outcome | null {
  const code = error instanceof ApiError ? error.problem.code : '';
  if (code === 'not_found') return null;
  const refusal = REFUSAL_OF_PROBLEM[code];
  if (!refusal) throw error;
  return { result: 'refused', refusal };
}

interface Change {
  onDomain(target: Target): Promise<Outcome>;
  onDefaults: (saved: Defaults) => Partial<Defaults>;
}

/** False also when the defaults refuse the change, which the domains have taken by then. */
async function followInDefaults(deps: Dependencies, userId: string, { onDefaults }: Change): Promise<boolean> {
  try {
    return (await changeDefaults(deps, userId, onDefaults)).isChanged;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/** Makes a change on each domain of this domain's owner that the actor manages, holding one domain's lock at a time. */
export async function changeEachDomain(
  deps: Dependencies,
  { actor, domain: named }: { actor: Actor; domain: DomainWithRole },
  change: Change,
): Promise<DomainResults> {
  const open = await listDomainsOf(deps.db, actor);
  const managed = open.filter(({ userId, role }) => userId === named.userId && allows(role, 'manager'));
  const accountOf = keyBy(filter(await listAccounts(deps, map(managed, 'id')), { platform: 'google' }), 'domainId');

  const items: DomainResult[] = [];
  for (const domain of sortBy(managed, 'hostname')) {
    const status = accountOf[domain.id]?.status;
    const obstacle = status === 'connected' ? null : status ? waitingFor(status) : 'not_connected';
    const outcome = await changeBlocks(deps, { actor, domain }, (locked) =>
      change.onDomain({ ...locked, obstacle }),
    ).catch(outcomeOfFailure);
    if (outcome)
      items.push({ domainId: domain.id, hostname: domain.hostname, waitsFor: null, refusal: null, ...outcome });
  }
  return { items, defaultsChanged: named.role === 'owner' && (await followInDefaults(deps, named.userId, change)) };
}
