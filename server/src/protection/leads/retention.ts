import { map, uniq } from 'lodash-es';
import { Op } from 'sequelize';
import { eraseFromActivity } from '../../accounts/activity/forget';
import { forgetAnswersAbout } from '../../accounts/api/idempotency';
import { notifications } from '../../accounts/notifications/model';
import { DAY, shift } from '../../core/clock';
import { inBatches } from '../../core/db/batches';
import { enqueue, scheduledJob, type Job } from '../../core/jobs/job';
import { DAYS_META_KEEPS_LEADS, erasedLeads, leads } from './model';

const LEADS_PER_BATCH = 1000;

/** Deletes leads past `RETENTION_DAYS`, every copy of their answers, and the notifications that would open them. */
export const expireLeads: Job = scheduledJob('expireLeads', '23 * * * *', async (deps) => {
  const { db, clock, settings } = deps;
  const where = { createdAt: { [Op.lt]: shift(clock.now(), -settings.RETENTION_DAYS * DAY) } };
  const isDone = await inBatches(async () => {
    const expired = await leads(db).findAll({ attributes: ['id', 'domainId'], where, limit: LEADS_PER_BATCH });
    const [id, domainId] = [map(expired, 'id'), uniq(map(expired, 'domainId'))];
    await notifications(db).destroy({ where: { domainId, kind: 'lead', targetId: id } });
    await eraseFromActivity(db, { domainId, value: id });
    await forgetAnswersAbout(deps, domainId, id);
    await leads(db).destroy({ where: { id } });
    return expired.length === LEADS_PER_BATCH;
  });
  const unfetchable = shift(clock.now(), -DAYS_META_KEEPS_LEADS * DAY);
  await erasedLeads(db).destroy({ where: { erasedAt: { [Op.lt]: unfetchable } } });
  if (!isDone) await enqueue(deps, expireLeads, {}, { key: 'rest' });
});
