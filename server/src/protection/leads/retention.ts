import { Op } from 'sequelize';
import { DAY, shift } from '../../core/clock';
import { inBatches } from '../../core/db/batches';
import { select } from '../../core/db/sql';
import { enqueue, scheduledJob, type Job } from '../../core/jobs/job';
import { DAYS_META_KEEPS_LEADS, erasedLeads } from './model';

const LEADS_PER_BATCH = 1000;

/** Deletes leads past `RETENTION_DAYS`, and the notifications that would open them. */
export const expireLeads: Job = scheduledJob('expireLeads', '23 * * * *', async (deps) => {
  const oldest = shift(deps.clock.now(), -deps.settings.RETENTION_DAYS * DAY);
  const isDone = await inBatches(async () => {
    const deleted = await select(
      deps.db,
      `with expired as (
           delete from leads where id in (select id from leads where received_at < $oldest limit ${LEADS_PER_BATCH})
           returning id, domain_id
         ), orphaned as (
           delete from notifications n using expired
            where n.domain_id = expired.domain_id and n.kind = 'lead' and n.target_id = expired.id::text
         )
         select id from expired`,
      { oldest },
    );
    return deleted.length === LEADS_PER_BATCH;
  });
  const unfetchable = shift(deps.clock.now(), -DAYS_META_KEEPS_LEADS * DAY);
  await erasedLeads(deps.db).destroy({ where: { erasedAt: { [Op.lt]: unfetchable } } });
  if (!isDone) await enqueue(deps, expireLeads, {}, { key: 'rest' });
});
