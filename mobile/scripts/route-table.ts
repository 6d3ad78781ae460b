import { routes, type RouteDefinition } from '@clickweir/contract';
import mapValues from 'lodash/mapValues';

/** What it takes to call each route. Read from the contract itself, it would cost the start the building of every schema. */
export function routeTable(): object {
  return mapValues(routes, ({ method, path, needs, body, consumes, produces }: RouteDefinition) => ({
    method: method.toUpperCase(),
    path,
    needs: needs ?? null,
    bodyType: body ? (consumes ?? 'application/json') : null,
    isFile: produces !== undefined,
  }));
}
