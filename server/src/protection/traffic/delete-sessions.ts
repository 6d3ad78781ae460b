import { map } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { clicks, clicksOf } from './clicks';
import { conversions } from './conversions';
import { sessions, type SessionRow } from './model';

/** Deletes sessions together with their clicks and conversions. */
export async function deleteSessions(
  db: Sequelize,
  domainId: string,
  doomed: Pick<SessionRow, 'id' | 'startedAt'>[],
  transaction: Transaction,
): Promise<void> {
  const id = map(doomed, 'id');
  await clicks(db).destroy({ where: clicksOf(domainId, doomed), transaction });
  await conversions(db).destroy({ where: { domainId, sessionId: id }, transaction });
  await sessions(db).destroy({ where: { domainId, id }, transaction });
}
