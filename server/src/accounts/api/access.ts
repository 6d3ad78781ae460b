import { planIncludes, type DomainSource, type Platform, type RouteDefinition } from '@clickweir/contract';
import type { Request } from 'express';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { bearerToken } from '../../core/http/bearer-token';
import { ApiError } from '../../core/http/problem';
import { domains, type DomainRow } from '../domains/model';
import type { UserRow } from '../users/model';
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

export async function authenticate(
  deps: Dependencies,
  { access }: RouteDefinition,
  request: Request,
): Promise<UserRow> {
  const token = bearerToken(request);
  const user = token && (await findSignedInUser(deps, token));
  if (!user) throw new ApiError('unauthorized');
  if (access === 'enterprise') requirePlatform(user, 'meta');
  return user;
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
  user: UserRow,
  source: DomainSource,
  input: NamedIds,
): Promise<DomainRow> {
  const id = await domainIdOf(deps, source, input);
  const domain =
    id && (await domains(deps.db).findOne({ where: { id, userId: user.id, deletingSince: null }, raw: true }));
  if (!domain) throw new ApiError('not_found');
  return domain;
}
