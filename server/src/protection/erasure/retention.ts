import { Op, type Sequelize, type Transaction } from 'sequelize';
import { NIL } from 'uuid';
import { expireActivity } from '../../accounts/activity/forget';
import { domainRound } from '../../accounts/domains/domain-round';
import { withDomainLock } from '../../accounts/domains/model';
import { DAY, shift } from '../../core/clock';
import { execute, select } from '../../core/db/sql';
import { retentionCutoff } from '../rollups/kept-days';
import { conversions } from '../traffic/conversions';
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

/** For conversions without a session. The others are deleted with theirs. */
const expireConversions: Expiry = async (db, domainId, before, transaction) => {
  const where = { domainId, createdAt: { [Op.lt]: before } };
  const oldest = await conversions(db).findAll({ attributes: ['id'], where, limit: ROWS_PER_BATCH, transaction });
  return conversions(db).destroy({ where: { domainId, id: oldest.map(({ id }) => id) }, transaction });
};

const expireVisitors: Expiry = async (db, domainId, before, transaction) => {
  const sql = `delete from visitors where domain_id = $domainId and id = any(array(
    select id from visitors where domain_id = $domainId and last_seen < $before order by last_seen limit ${ROWS_PER_BATCH}))
    returning isp, city`;
  const deleted = await select<Pick<VisitorRow, 'isp' | 'city'>>(db, sql, { domainId, before }, transaction);
  await deleteUnusedPlaces(db, domainId, deleted, transaction);
  return deleted.length;
};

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

/** Deletes the sessions, conversions, visitors and activity that are past `RETENTION_DAYS`. The daily totals stay. */
export const expireTraffic = domainRound<string>('expireTraffic', '20 3 * * *', async (deps, { id }, view = NIL) => {
  const { db, clock, settings } = deps;
  const keptSince = retentionCutoff(deps);
  for (const expire of [expireSessions, expireConversions, expireVisitors]) {
    const deleted = await withDomainLock(db, id, (transaction) => expire(db, id, keptSince, transaction));
    if (deleted === ROWS_PER_BATCH) return view;
  }
  if (await expireActivity(db, id, keptSince)) return view;
  return forgetViews(db, id, view, shift(clock.now(), -Math.min(VIEWS_KEPT_FOR, settings.RETENTION_DAYS * DAY)));
});
