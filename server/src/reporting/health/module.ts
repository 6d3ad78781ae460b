import { handle } from '../../accounts/handler';
import type { Module } from '../../core/module';
import { readLastVisit } from './last-visit';
import { readHealth } from './read-health';

const healthHandler = handle('getDomainHealth', async (deps, { user, domain }) => {
  const [healthOf, lastVisit] = await Promise.all([readHealth(deps, user, [domain]), readLastVisit(deps, domain.id)]);
  return { ...healthOf(domain.id), lastVisitAt: lastVisit?.toISOString() ?? null };
});

export const healthModule: Module = { handlers: [healthHandler] };
