import { handle } from '../../accounts/handler';
import type { Subject } from '../../core/module';
import { readLastVisit } from './last-visit';
import { readHealth } from './read-health';

const healthHandler = handle('getDomainHealth', async (parts, { user, domain }) => {
  const [healthOf, lastVisit] = await Promise.all([readHealth(parts, user, [domain]), readLastVisit(parts, domain.id)]);
  return { ...healthOf(domain.id), lastVisitAt: lastVisit?.toISOString() ?? null };
});

export const healthSubject: Subject = { handlers: [healthHandler] };
