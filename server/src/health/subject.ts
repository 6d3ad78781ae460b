import { handle } from '../http/handler';
import type { Subject } from '../subject';
import { readLastVisit } from './last-visit';
import { readHealth } from './read-health';

const healthHandler = handle('getDomainHealth', async (parts, { user, domain }) => {
  const [healthOf, lastVisit] = await Promise.all([readHealth(parts, user, [domain]), readLastVisit(parts, domain.id)]);
  return { ...healthOf(domain.id), lastVisitAt: lastVisit?.toISOString() ?? null };
});

export const healthSubject: Subject = { handlers: [healthHandler] };
