import type { RouteName } from '@clickweir/contract';
import { fillPath } from '@clickweir/contract/light';
import routes from '@/generated/routes.json';

/** A route's address on the server, from `/api` on. */
export function apiPath(name: RouteName, input: { params?: object; query?: object } = {}): string {
  return `/api${fillPath(routes[name].path, input)}`;
}
