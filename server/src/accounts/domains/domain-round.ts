import { Op, type WhereOperators } from 'sequelize';
import { NIL } from 'uuid';
import { inBatches } from '../../core/db/batches';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { domains, type DomainRow } from './model';

/**
 * A scheduled job that visits every domain. A visit with more to do returns a cursor, and is called again with it.
 * A domain whose visit fails waits for the next round, and holds up no other.
 */
export function domainRound<Cursor>(
  name: string,
  cron: string,
  visit: (deps: Dependencies, domain: DomainRow, cursor?: Cursor) => Promise<Cursor | undefined>,
): Job<{ domainId?: string; cursor?: Cursor }> {
  const job: Job<{ domainId?: string; cursor?: Cursor }> = {
    name,
    queue: 'bulk',
    cron,
    async run(deps, from) {
      const first = (id: WhereOperators): Promise<DomainRow | null> =>
        domains(deps.db).findOne({ where: { id, deletingSince: null }, order: ['id'], raw: true });
      let domain = await first({ [Op.gte]: from.domainId ?? NIL });
      let cursor = domain?.id === from.domainId ? from.cursor : undefined;
      await inBatches(async () => {
        if (!domain) return false;
        const domainId = domain.id;
        const logFailure = (err: unknown): undefined => void deps.log.error({ err, domainId }, `${name} failed`);
        cursor = await visit(deps, domain, cursor).catch(logFailure);
        if (cursor === undefined) domain = await first({ [Op.gt]: domainId });
        return domain !== null;
      });
      if (domain) await enqueue(deps, job, { domainId: domain.id, cursor }, { key: domain.id });
    },
  };
  return job;
}
