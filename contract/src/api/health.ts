import { Type, type Static } from 'typebox';
import { IdParams, Nullable, Timestamp } from '../common';
import { route } from '../route';
import { TROUBLES } from '../rules/health';

export const DomainHealth = Type.Object({
  health: Type.Enum(['trouble', 'attention', 'good'], {
    description:
      '`good` means that hits arrive, auto-block is on, a new block would reach Google, and nothing is amiss',
  }),
  troubles: Type.Array(Type.Enum(TROUBLES), { description: 'Worst first' }),
});
export type DomainHealth = Static<typeof DomainHealth>;

export const healthRoutes = {
  getDomainHealth: route({
    method: 'get',
    path: '/domains/:id/health',
    summary: "One domain's health, and the time of its last visit",
    access: 'user',
    needs: 'viewer',
    domainFrom: 'domain',
    params: IdParams,
    response: Type.Object({ ...DomainHealth.properties, lastVisitAt: Nullable(Timestamp) }),
  }),
};
