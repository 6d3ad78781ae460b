import type { RouteBody, RouteName, RouteParams, RouteQuery, RouteResponse, Routes } from '@clickweir/contract';
import type { Request, Response } from 'express';
import type { Dependencies } from '../core/dependencies';
import type { Handler } from '../core/module';
import type { DomainWithRole } from './domains/roles';
import type { Actor } from './users/actor';
import type { UserRow } from './users/model';

/** A request that has passed validation and the access check. */
export interface Call<Name extends RouteName> {
  params: RouteParams<Name>;
  query: RouteQuery<Name>;
  body: RouteBody<Name>;
  actor: Routes[Name]['access'] extends 'public' ? undefined : Actor;
  /** The signed-in person, on routes that no key may call. */
  user: Routes[Name] extends { needs: 'person' | 'owner' } | { noKeys: true } ? UserRow : unknown;
  domain: Routes[Name] extends { domainFrom: string } ? DomainWithRole : undefined;
  /** When the route declares no body, this stream is still unread. */
  request: Request;
  /** For routes that redirect or produce a document; all others return their answer. */
  response: Response;
}

type Answer<Name extends RouteName> =
  RouteResponse<Name> extends undefined
    ? Promise<void> | undefined
    : Promise<RouteResponse<Name>> | RouteResponse<Name>;

/** Implements one route of the contract. */
export function handle<Name extends RouteName>(
  name: Name,
  run: (deps: Dependencies, call: Call<Name>) => Answer<Name>,
): Handler {
  return { name, run };
}
