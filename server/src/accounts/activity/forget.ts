import { filter, map, uniq } from 'lodash-es';
import { Op, type Sequelize, type Transaction } from 'sequelize';
import { accountClosed } from '../users/deletion';
import { activityEntries, activitySubjects } from './model';

/** Takes these subjects out of the activity. Their entries go on saying who did what and when, but not to whom. */
export async function eraseFromActivity(
  db: Sequelize,
  subjects: { domainId?: string | string[]; value: string | string[] },
  transaction?: Transaction,
): Promise<void> {
  const found = await activitySubjects(db).findAll({ where: subjects, raw: true, transaction });
  if (found.length === 0) return;
  const where = { domainId: uniq(map(found, 'domainId')), id: map(found, 'entryId') };
  const [, entries] = await activityEntries(db).update({ target: null }, { where, returning: true, transaction });
  await activitySubjects(db).destroy({ where: subjects, transaction });
  // An entry about one thing can know it by several names.
  const entryId = map(filter(entries, { count: null }), 'id');
  await activitySubjects(db).destroy({ where: { domainId: where.domainId, entryId }, transaction });
}

export async function deleteEntries(
  db: Sequelize,
  domainId: string,
  ids: string[],
  transaction?: Transaction,
): Promise<void> {
  await activitySubjects(db).destroy({ where: { domainId, entryId: ids }, transaction });
  await activityEntries(db).destroy({ where: { domainId, id: ids }, transaction });
}

// Few, because an import's entry has thousands of subjects.
const ENTRIES_PER_BATCH = 100;

/** Deletes some of the entries from before that time. True when more may be left. */
export async function expireActivity(db: Sequelize, domainId: string, before: Date): Promise<boolean> {
  const where = { domainId, createdAt: { [Op.lt]: before } };
  const oldest = await activityEntries(db).findAll({
    attributes: ['id'],
    where,
    order: ['createdAt'],
    limit: ENTRIES_PER_BATCH,
  });
  if (oldest.length > 0) await deleteEntries(db, domainId, map(oldest, 'id'));
  return oldest.length === ENTRIES_PER_BATCH;
}

/** What the person did in other people's domains stays there, without a name. */
export const forgetClosedAccount = accountClosed.subscribe(async ({ db }, { id, email }, transaction) => {
  await activityEntries(db).update({ actor: null, actorId: null }, { where: { actorId: id }, transaction });
  await eraseFromActivity(db, { value: email }, transaction);
});
