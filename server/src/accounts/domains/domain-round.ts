import { Op } from 'sequelize';
import { inBatches } from '../../core/db/batches';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { domains, type DomainRow } from './model';

const DOMAINS_PER_BATCH = 20;

/** A scheduled job that visits every domain. One that fails waits for the next round, and holds up no other. */
export function domainRound(
  name: string,
  cron: string,
  visit: (deps: Dependencies, domain: DomainRow) => Promise<void>,
): Job<{ after?: string }> {
  const job: Job<{ after?: string }> = {
    name,
    queue: 'bulk',
    cron,
    async run(deps, { after }) {
      const finished = await inBatches(async () => {
        const where = { deletingSince: null, ...(after && { id: { [Op.gt]: after } }) };
        const batch = await domains(deps.db).findAll({ where, order: ['id'], limit: DOMAINS_PER_BATCH, raw: true });
        for (const domain of batch) {
          await visit(deps, domain).catch((error: unknown) => {
            deps.log.error({ err: error, domainId: domain.id }, `${name} failed`);
          });
          after = domain.id;
        }
        return batch.length === DOMAINS_PER_BATCH;
      });
      if (!finished) await enqueue(deps, job, { after }, { key: after });
    },
  };
  return job;
}
