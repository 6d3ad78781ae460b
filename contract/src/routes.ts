import type { Static, TSchema } from 'typebox';
import { accountRoutes } from './api/accounts';
import { activityRoutes } from './api/activity';
import { alertMailRoutes } from './api/alert-mail';
import { allDomainsRoutes } from './api/all-domains';
import { allowlistRoutes } from './api/allowlist';
import { apiKeyRoutes } from './api/api-keys';
import { blockRoutes } from './api/blocks';
import { clientReportRoutes } from './api/client-report';
import { connectionRoutes } from './api/connections';
import { conversionRoutes } from './api/conversions';
import { domainRoutes } from './api/domains';
import { exportRoutes } from './api/exports';
import { healthRoutes } from './api/health';
import { exclusionRoutes } from './api/exclusions';
import { installationRoutes } from './api/installation';
import { leadRoutes } from './api/leads';
import { ledgerRoutes } from './api/ledger';
import { logRoutes } from './api/logs';
import { memberRoutes } from './api/members';
import { metaRoutes } from './api/meta';
import { networkRoutes } from './api/network';
import { notificationRoutes } from './api/notifications';
import { placementRoutes } from './api/placements';
import { reportRoutes } from './api/reports';
import { scoringRoutes } from './api/scoring';
import { visitorRoutes } from './api/visitors';
import { webhookRoutes } from './api/webhooks';
import { fillPath } from './route';

/** The whole API, by operation name. */
export const routes = {
  ...accountRoutes,
  ...domainRoutes,
  ...activityRoutes,
  ...memberRoutes,
  ...apiKeyRoutes,
  ...installationRoutes,
  ...healthRoutes,
  ...reportRoutes,
  ...visitorRoutes,
  ...ledgerRoutes,
  ...exportRoutes,
  ...clientReportRoutes,
  ...scoringRoutes,
  ...blockRoutes,
  ...allowlistRoutes,
  ...connectionRoutes,
  ...exclusionRoutes,
  ...placementRoutes,
  ...allDomainsRoutes,
  ...metaRoutes,
  ...leadRoutes,
  ...conversionRoutes,
  ...notificationRoutes,
  ...alertMailRoutes,
  ...webhookRoutes,
  ...networkRoutes,
  ...logRoutes,
};
export type Routes = typeof routes;
export type RouteName = keyof Routes;

type Part<Name extends RouteName, Key extends string> =
  Routes[Name] extends Record<Key, infer Schema extends TSchema> ? Static<Schema> : undefined;

export type RouteParams<Name extends RouteName> = Part<Name, 'params'>;
export type RouteQuery<Name extends RouteName> = Part<Name, 'query'>;
export type RouteBody<Name extends RouteName> = Part<Name, 'body'>;
export type RouteResponse<Name extends RouteName> = Part<Name, 'response'>;

/** A body that is text can be sent as a file's bytes, which the server decodes. */
type Bytes<Name extends RouteName, Key> = [Routes[Name], Key] extends [{ consumes: string }, 'body']
  ? ArrayBuffer
  : never;

/** What a caller passes: those of `params`, `query` and `body` that the route has. */
export type RouteInput<Name extends RouteName> = {
  [Key in keyof Routes[Name] & ('params' | 'query' | 'body')]: Part<Name, Key> | Bytes<Name, Key>;
};

/** The route's address below `/api`, with its parameters and query filled in. */
export function pathOf(name: RouteName, input: { params?: object; query?: object } = {}): string {
  return fillPath(routes[name].path, input);
}
