import { canonicalTimeZone, mergeChoice, type RouteBody } from '@clickweir/contract';
import { UniqueConstraintError, type Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, invalidField } from '../../core/http/problem';
import { recordActivity } from '../activity/record';
import type { Actor } from '../users/actor';
import { changesToDomain } from './changed-settings';
import { domainChanged } from './events';
import { bareHostname } from './hostname';
import { domains, type DomainRow } from './model';
import { otherHostnamesAfter } from './other-hostnames';
import { cleanProxies } from './proxies';

/** The typed fields in the form in which they are stored. */
export function cleaned<Typed extends RouteBody<'updateDomain'>>(typed: Typed): Typed {
  const hostname = typed.hostname && bareHostname(typed.hostname);
  if (hostname === null) throw invalidField('hostname', 'invalid_hostname');
  const timeZone = typed.timeZone && canonicalTimeZone(typed.timeZone);
  if (timeZone === null) throw invalidField('timeZone', 'invalid_time_zone');
  const displayName = typed.displayName?.replace(/\s+/g, ' ').trim();
  return {
    ...typed,
    ...(hostname && { hostname }),
    ...(timeZone && { timeZone }),
    ...(displayName && { displayName }),
    ...(typed.proxies && { proxies: cleanProxies(typed.proxies) }),
  };
}

export function refuseDuplicate(error: unknown): never {
  throw error instanceof UniqueConstraintError ? new ApiError('duplicate_domain') : error;
}

/** Saves settings over those of a domain whose lock the caller holds, and says whether any was new. */
export async function updateDomain(
  deps: Dependencies,
  { actor, domain: saved, transaction }: { actor: Actor; domain: DomainRow; transaction: Transaction },
  typed: RouteBody<'updateDomain'>,
): Promise<boolean> {
  const { rules, previousCountries: previous, previousHostnames, ...changes } = cleaned(typed);
  const moved = changes.hostname !== undefined && changes.hostname !== saved.hostname;
  changes.otherHostnames = otherHostnamesAfter(saved, { ...changes, previousHostnames });
  const newRules = { ...saved.rules, ...rules };
  newRules.countries = mergeChoice(saved.rules.countries, { wanted: newRules.countries, previous });
  const values = { ...changes, rules: newRules };
  await domains(deps.db)
    .update({ ...values, ...(moved && { verified: false, lastLogAt: null }) }, { where: { id: saved.id }, transaction })
    .catch(refuseDuplicate);
  const recorded = await recordActivity(deps, actor, changesToDomain(saved, values), transaction);
  await domainChanged.publish(deps, { ...changes, id: saved.id }, transaction);
  return recorded.length > 0;
}
