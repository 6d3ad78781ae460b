import { Op, type Sequelize } from 'sequelize';
import { DAY, shift } from '../clock';
import { inBatches } from '../db/batches';
import { execute, select } from '../db/sql';
import { domains, lockDomain } from '../domains/model';
import { enqueue, type Job } from '../jobs/job';
import type { Parts } from '../parts';
import { FIRST_ID } from '../visitors/ids';

const ROWS_PER_BATCH = 2000;
/** Far longer than the tracker goes on resending a hit. */
const VIEWS_KEPT_FOR = 3 * DAY;
const AGED_BY = { sessions: 'started_at', visitors: 'last_seen' };

/** True when more may be left. */
function deleteOldest(db: Sequelize, domainId: string, table: keyof typeof AGED_BY, before: Date): Promise<boolean> {
  const sql = `delete from ${table} where domain_id = $domainId and id = any(array(
    select id from ${table} where domain_id = $domainId and ${AGED_BY[table]} < $before
     order by ${AGED_BY[table]} limit ${ROWS_PER_BATCH}))`;
  return db.transaction(async (transaction) => {
    if (!(await lockDomain(db, domainId, transaction))) return false;
    return (await execute(db, sql, { domainId, before }, transaction)) === ROWS_PER_BATCH;
  });
}

/** Views have no index by time, so they are walked by id. Gives the last id seen, if there were any. */
async function forgetViews(db: Sequelize, domainId: string, after: string, before: Date): Promise<string | undefined> {
  const onward = 'from views where domain_id = $domainId and id > $after';
  const [last] = await select<{ id: string }>(
    db,
    `select id from (select id ${onward} order by id limit ${ROWS_PER_BATCH}) batch order by id desc limit 1`,
    { domainId, after },
  );
  if (last)
    await execute(db, `delete ${onward} and id <= $id and opened_at < $before`, { domainId, after, before, ...last });
  return last?.id;
}

interface Progress {
  /** Domains are taken in order of id, from this one on. */
  domainId?: string;
  afterView?: string;
}

/** Yields after each batch, with the place from which another run could go on. */
async function* expireInSteps({ db, clock, settings }: Parts, from: Progress): AsyncGenerator<Progress> {
  const keptSince = shift(clock.now(), -settings.RETENTION_DAYS * DAY);
  const viewsSince = shift(clock.now(), -VIEWS_KEPT_FOR);
  const where = { id: { [Op.gte]: from.domainId ?? FIRST_ID } };
  for (const { id: domainId } of await domains(db).findAll({ attributes: ['id'], where, order: ['id'], raw: true })) {
    let afterView: string | undefined = (domainId === from.domainId && from.afterView) || FIRST_ID;
    while (await deleteOldest(db, domainId, 'sessions', keptSince)) yield { domainId, afterView };
    while (await deleteOldest(db, domainId, 'visitors', keptSince)) yield { domainId, afterView };
    while (afterView) {
      yield { domainId, afterView };
      afterView = await forgetViews(db, domainId, afterView, viewsSince);
    }
  }
}

/** Deletes the sessions and visitors that are past `RETENTION_DAYS`. The daily totals stay. */
export const expireTraffic: Job<Progress> = {
  name: 'expireTraffic',
  lane: 'bulk',
  cron: '20 3 * * *',
  async run(parts, from) {
    const steps = expireInSteps(parts, from);
    let reached = from;
    const isDone = await inBatches(async () => {
      const step = await steps.next();
      if (!step.done) reached = step.value;
      return !step.done;
    });
    if (!isDone) await enqueue(parts, expireTraffic, reached, { key: 'rest' });
  },
};
