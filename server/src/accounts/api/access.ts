import {
  planIncludes,
  takesApiKeys,
  type DomainSource,
  type Platform,
  type RouteDefinition,
} from '@clickweir/contract';
import type { Request } from 'express';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { bearerToken } from '../../core/http/bearer-token';
import { ApiError } from '../../core/http/problem';
import { requireRole, type DomainWithRole } from '../domains/roles';
import { findDomainOfServerKey, isServerKey } from '../domains/server-key';
import { findApiKeyActor, isApiKey } from '../keys/tokens';
import { personActor, type Actor } from '../users/actor';
import { findUserById } from '../users/model';
import { findSignedInUser } from '../users/sign-ins';

export interface NamedIds {
  params?: { id?: string };
  query?: { domainId?: string };
  body?: { domainId?: string };
}

const TABLE_OF_RECORD = {
  block: 'blocks',
  allowlistEntry: 'allowlist_entries',
  connection: 'connections',
  lead: 'leads',
} as const;

async function findServerKeyActor(deps: Dependencies, token: string): Promise<Actor | null> {
  const domain = await findDomainOfServerKey(deps, token);
  const account = domain && (await findUserById(deps.db, domain.userId));
  if (!account) return null;
  const { id, hostname } = domain;
  return { kind: 'serverKey', id, name: hostname, account, permission: { role: 'manager', domainIds: [id] } };
}

async function findActor(deps: Dependencies, route: RouteDefinition, token: string): Promise<Actor | null> {
  if (isServerKey(token)) return route.serverKey ? findServerKeyActor(deps, token) : null;
  if (isApiKey(token)) return findApiKeyActor(deps, token);
  const user = await findSignedInUser(deps, token);
  return user && personActor(user);
}

export async function authenticate(deps: Dependencies, route: RouteDefinition, request: Request): Promise<Actor> {
  const token = bearerToken(request);
  const actor = token && (await findActor(deps, route, token));
  if (!actor) throw new ApiError('unauthorized');
  if (actor.kind !== 'person' && !takesApiKeys(route)) {
    throw new ApiError('role_required', { detail: 'This needs a signed-in person, not a key.' });
  }
  return actor;
}

/** Takes a domain, since it is the plan of its owner that counts. */
export function requirePlatform({ plan }: DomainWithRole, platform: Platform): void {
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

/** The one access check. Gives the domain that the request names, if its route has one. */
export async function authorize(
  deps: Dependencies,
  actor: Actor,
  { domainFrom, needs, access }: RouteDefinition,
  input: NamedIds,
): Promise<DomainWithRole | undefined> {
  if (!domainFrom) return undefined;
  const id = await domainIdOf(deps, domainFrom, input);
  if (!id) throw new ApiError('not_found');
  const domain = await requireRole(deps.db, actor, id, needs);
  if (access === 'enterprise') requirePlatform(domain, 'meta');
  return domain;
}
