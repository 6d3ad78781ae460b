import { domains } from '../../../accounts/domains/model';
import type { Job } from '../../../core/jobs/job';
import { sessions } from '../../traffic/model';
import { ingest } from '../ingest';
import { arrivalOf, loggedVisitOf } from './arrivals';

/** Takes logged clicks up again: when the wait for the tracker is over, or when Google's click report lists them. */
export const reviewLoggedClicks: Job<{ domainId: string; sessionIds: string[] }> = {
  name: 'reviewLoggedClicks',
  queue: 'blocks',
  async run(deps, { domainId, sessionIds }) {
    const { db, clock } = deps;
    const domain = await domains(db).findByPk(domainId, { raw: true });
    if (!domain) return;
    const found = await sessions(db).findAll({ where: { domainId, id: sessionIds }, order: ['startedAt'], raw: true });
    const arrivals = found
      .filter(({ evidence }) => evidence.logOnly)
      .map((session) => arrivalOf(domain, loggedVisitOf(session), clock.now()));
    await ingest(deps, arrivals);
  },
};
