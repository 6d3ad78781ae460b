import type { TObject, TSchema } from 'typebox';
import type { Need } from './rules/roles';

/**
 * Where a route names its domain: a `domainId` in the query or the body, or the record that `:id` points to.
 * The server's one access check reads this.
 */
export type DomainSource = 'query' | 'body' | 'domain' | 'block' | 'allowlistEntry' | 'connection' | 'lead';

interface PublicAccess {
  access: 'public';
  needs?: never;
}

interface GuardedAccess {
  /** Both need a bearer token. For `enterprise`, the domain's owner must also have that plan. */
  access: 'user' | 'enterprise';
  needs: Need;
}

export type RouteDefinition = Operation & (PublicAccess | GuardedAccess);

interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Below `/api`, in Express's notation. */
  path: string;
  summary: string;
  /** It rests on a person's own consent at an ad platform, so no API key may call it, whatever its role. */
  noKeys?: true;
  /** The server key of the domain that it names may call it too. */
  serverKey?: true;
  domainFrom?: DomainSource;
  /** For a change whose request names no domain: the field of its answer that does. */
  domainInAnswer?: 'id' | 'domainId';
  /** It costs the server so much that a user may run only a few such calls at once. */
  heavy?: true;
  params?: TObject;
  query?: TObject;
  body?: TSchema;
  /** The body is text of this type instead of JSON. */
  consumes?: 'text/csv';
  /** The body is a file of one of these types, which the handler reads as it arrives. */
  streams?: readonly string[];
  /** The answer holds a secret, and so is never kept for a resend. */
  secretAnswer?: true;
  /** Defaults to 200 with a response, and to 204 without. */
  status?: 201 | 202 | 302;
  response?: TSchema;
  /** The answer is a document of this type instead of JSON. */
  produces?: 'text/csv' | 'text/html' | 'text/plain';
}

export function route<const Definition extends RouteDefinition>(definition: Definition): Definition {
  return definition;
}

export function successStatus({ status, response, produces }: RouteDefinition): number {
  return status ?? (response || produces ? 200 : 204);
}

export function takesApiKeys({ needs, noKeys }: RouteDefinition): boolean {
  return (needs === 'viewer' || needs === 'manager') && !noKeys;
}

/** Whether a resend with the same `Idempotency-Key` gets the first answer. */
export function isResendable({ method, domainFrom, domainInAnswer, streams, secretAnswer }: RouteDefinition): boolean {
  return method !== 'get' && Boolean(domainFrom ?? domainInAnswer) && !streams && !secretAnswer;
}

export function fillPath(pattern: string, input: { params?: object; query?: object }): string {
  const params = new Map(Object.entries(input.params ?? {}));
  const path = pattern.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(String(params.get(key))));
  const pairs = Object.entries(input.query ?? {}).filter(([, value]) => value !== undefined);
  const query = new URLSearchParams(pairs.map(([key, value]) => [key, String(value)])).toString();
  return query ? `${path}?${query}` : path;
}
