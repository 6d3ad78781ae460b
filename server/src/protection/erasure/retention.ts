import { NIL } from 'uuid';
import { Op, type Sequelize, type Transaction } from 'sequelize';
import { domains, lockDomain } from '../../accounts/domains/model';
import { DAY, shift } from '../../core/clock';
import { inBatches } from '../../core/db/batches';
import { execute, select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { enqueue, type Job } from '../../core/jobs/job';
import { deleteSessions } from '../traffic/delete-sessions';
import { sessions, type VisitorRow } from '../traffic/model';
import { deleteUnusedPlaces } from '../traffic/places';

const ROWS_PER_BATCH = 2000;
/** Far longer than the tracker goes on resending a hit. */
const VIEWS_KEPT_FOR = 3 * DAY;

type Expiry = (db: Sequelize, domainId: string, before: Date, transaction: Transaction) => Promise<number>;

const expireSessions: Expiry = async (db, domainId, before, transaction) => {
  const oldest = await sessions(db).findAll({
    attributes: ['id', 'startedAt'],
    where: { domainId, startedAt: { [Op.lt]: before } },
    order: ['startedAt'],
    limit: ROWS_PER_BATCH,
    raw: true,
    transaction,
  });
  await deleteSessions(db, domainId, oldest, transaction);
  return oldest.length;
};

const expireVisitors: Expiry = async (db, domainId, before, transaction) => {
  const sql = `delete from visitors where domain_id = $domainId and id = any(array(
    select id from visitors where domain_id = $domainId and last_seen < $before order by last_seen limit ${ROWS_PER_BATCH}))
    returning isp, city`;
  const deleted = await select<Pick<VisitorRow, 'isp' | 'city'>>(db, sql, { domainId, before }, transaction);
  await deleteUnusedPlaces(db, domainId, deleted, transaction);
  return deleted.length;
};

/** True when more may be left. */
function deleteOldest(db: Sequelize, domainId: string, expire: Expiry, before: Date): Promise<boolean> {
  return db.transaction(async (transaction) => {
    if (!(await lockDomain(db, domainId, transaction))) return false;
    return (await expire(db, domainId, before, transaction)) === ROWS_PER_BATCH;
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
async function* expireInSteps({ db, clock, settings }: Dependencies, from: Progress): AsyncGenerator<Progress> {
  const keptSince = shift(clock.now(), -settings.RETENTION_DAYS * DAY);
  const viewsSince = shift(clock.now(), -Math.min(VIEWS_KEPT_FOR, settings.RETENTION_DAYS * DAY));
  const where = { id: { [Op.gte]: from.domainId ?? NIL } };
  for (const { id: domainId } of await domains(db).findAll({ attributes: ['id'], where, order: ['id'], raw: true })) {
    let afterView: string | undefined = (domainId === from.domainId && from.afterView) || NIL;
    while (await deleteOldest(db, domainId, expireSessions, keptSince)) yield { domainId, afterView };
    while (await deleteOldest(db, domainId, expireVisitors, keptSince)) yield { domainId, afterView };
    while (afterView) {
      yield { domainId, afterView };
      afterView = await forgetViews(db, domainId, afterView, viewsSince);
    }
  }
}

/** Deletes the sessions and visitors that are past `RETENTION_DAYS`. The daily totals stay. */
export const expireTraffic: Job<Progress> = {
  name: 'expireTraffic',
  queue: 'bulk',
  cron: '20 3 * * *',
  async run(deps, from) {
    const steps = expireInSteps(deps, from);
    let reached = from;
    const isDone = await inBatches(async () => {
      const step = await steps.next();
      if (!step.done) reached = step.value;
      return !step.done;
    });
    if (!isDone) await enqueue(deps, expireTraffic, reached, { key: 'rest' });
  },
};
