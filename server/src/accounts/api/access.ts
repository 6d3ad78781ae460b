import { planIncludes, type DomainSource, type Platform, type RouteDefinition } from '@clickweir/contract';
import type { Request } from 'express';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { bearerToken } from '../../core/http/bearer-token';
import { ApiError } from '../../core/http/problem';
import { domains, type DomainRow } from '../domains/model';
import { findDomainOfServerKey, isServerKey } from '../domains/server-key';
import { users, type UserRow } from '../users/model';
import { findSignedInUser } from '../users/sign-ins';

export interface NamedIds {
  params?: { id?: string };
  query?: { domainId?: string };
  body?: { domainId?: string };
}

export interface Caller {
  /** With a server key, the owner of its domain. */
  user: UserRow;
  /** The one domain that a server key opens. */
  keyDomainId?: string;
}

const TABLE_OF_RECORD = {
  block: 'blocks',
  allowlistEntry: 'allowlist_entries',
  connection: 'connections',
  lead: 'leads',
} as const;

async function findCaller(deps: Dependencies, route: RouteDefinition, token: string): Promise<Caller | null> {
  if (!isServerKey(token)) {
    const user = await findSignedInUser(deps, token);
    return user ? { user } : null;
  }
  const domain = route.serverKey && (await findDomainOfServerKey(deps, token));
  const user = domain && (await users(deps.db).findByPk(domain.userId, { raw: true }));
  return user ? { user, keyDomainId: domain.id } : null;
}

export async function authenticate(deps: Dependencies, route: RouteDefinition, request: Request): Promise<Caller> {
  const token = bearerToken(request);
  const caller = token && (await findCaller(deps, route, token));
  if (!caller) throw new ApiError('unauthorized');
  if (route.access === 'enterprise') requirePlatform(caller.user, 'meta');
  return caller;
}

export function requirePlatform({ plan }: UserRow, platform: Platform): void {
  if (!planIncludes(plan, platform)) throw new ApiError('plan_required');
}

async function domainIdOf({ db }: Dependencies, source: DomainSource, input: NamedIds): Promise<string | undefined> {
  if (source === 'query' || source === 'body') return input[source]?.domainId;
  const id = input.params?.id;
  if (source === 'domain') return id;
  const sql = `select domain_id as "domainId" from ${TABLE_OF_RECORD[source]} where id = $id`;
  const [record] = await select<{ domainId: string }>(db, sql, { id });
  return record?.domainId;
}

/** The one access check. Another user's domain looks exactly like one that does not exist. */
export async function authorizeDomain(
  deps: Dependencies,
  { user, keyDomainId }: Caller,
  source: DomainSource,
  input: NamedIds,
): Promise<DomainRow> {
  const id = await domainIdOf(deps, source, input);
  const domain =
    id && (await domains(deps.db).findOne({ where: { id, userId: user.id, deletingSince: null }, raw: true }));
  if (!domain || (keyDomainId && domain.id !== keyDomainId)) throw new ApiError('not_found');
  return domain;
}
