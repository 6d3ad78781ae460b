import { Type, type Static } from 'typebox';
import { ClickPlatform, closed, Count, IdParams, Nullable, Timestamp } from '../common';
import { route } from '../route';

export const MAX_REFUSED_HOSTNAMES = 20;

export const Installation = Type.Object({
  visit: Nullable(Type.Object({ at: Timestamp })),
  adClick: Nullable(
    Type.Object(
      { at: Timestamp, platform: ClickPlatform, keyword: Nullable(Type.String()) },
      { description: 'Of the latest ad clicks, the newest that has a keyword, or else the newest' },
    ),
  ),
  conversion: Nullable(Type.Object({ at: Timestamp })),
  refusedHostnames: Type.Array(Type.Object({ hostname: Type.String(), hits: Count, lastAt: Timestamp }), {
    description: "Where hits with the domain's site key came from and were refused, the most credible first",
  }),
});
export type Installation = Static<typeof Installation>;

export const installationRoutes = {
  getInstallation: route({
    method: 'get',
    path: '/domains/:id/installation',
    summary: "What has last arrived from the domain's site, and which hostnames were refused",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'domain',
    params: IdParams,
    response: Installation,
  }),
  dismissHostnames: route({
    method: 'post',
    path: '/domains/:id/dismissed-hostnames',
    summary: 'Stop listing these hostnames as refused. Their hits are still refused',
    access: 'user',
    needs: 'manager',
    domainFrom: 'domain',
    params: IdParams,
    body: Type.Object(
      {
        hostnames: Type.Array(Type.String({ minLength: 1, maxLength: 253 }), {
          minItems: 1,
          maxItems: MAX_REFUSED_HOSTNAMES,
        }),
      },
      closed,
    ),
  }),
};
