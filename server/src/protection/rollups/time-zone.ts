import type { Transaction } from 'sequelize';
import { domains, lockDomain } from '../../accounts/domains/model';
import type { Dependencies } from '../../core/dependencies';
import { listAccounts, zoneOf } from '../connections/ad-accounts';
import { beginRebuild } from './rebuild';

/** Sets the domain's report zone from its ad account or its own zone, and queues a rebuild when it changed. */
export async function refreshReportTimeZone(
  deps: Dependencies,
  domainId: string,
  transaction: Transaction,
): Promise<void> {
  const domain = await lockDomain(deps.db, domainId, transaction);
  if (!domain) return;
  const [account] = await listAccounts(deps, [domainId], transaction);
  const reportTimeZone = zoneOf(account, domain);
  if (reportTimeZone === domain.reportTimeZone) return;
  await domains(deps.db).update({ reportTimeZone }, { where: { id: domainId }, transaction });
  await beginRebuild(deps, domainId, transaction);
}
