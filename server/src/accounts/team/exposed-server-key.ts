import { Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { accessLost, becameViewer } from '../domains/events';
import { domains } from '../domains/model';
import { notify } from '../notifications/notify';

/** Ending the key would silently cut off the site's logs and conversions, so its owner is asked to renew it. */
async function reportKeysMadeBy(
  deps: Dependencies,
  { userId, domainIds }: { userId: string; domainIds: string[] },
  transaction: Transaction,
): Promise<void> {
  const where = { id: domainIds, serverKeyMadeBy: userId };
  const lock = Transaction.LOCK.NO_KEY_UPDATE;
  for (const domain of await domains(deps.db).findAll({ where, order: ['id'], lock, transaction })) {
    await domain.update({ serverKeyMadeBy: null }, { transaction });
    await notify(deps, { domainId: domain.id, kind: 'serverKeyExposed', targetId: domain.id }, transaction);
  }
}

export const reportExposedServerKeys = [accessLost, becameViewer].map((event) => event.subscribe(reportKeysMadeBy));
