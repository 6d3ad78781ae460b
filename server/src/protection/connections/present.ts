import type { AdConnection } from '@clickweir/contract';
import { pick } from 'lodash-es';
import type { Actor } from '../../accounts/users/actor';
import { users } from '../../accounts/users/model';
import type { Dependencies } from '../../core/dependencies';
import { findGrantOf, isGivenBy } from './grants';
import type { ConnectionRow } from './model';

export async function presentConnection(deps: Dependencies, actor: Actor, row: ConnectionRow): Promise<AdConnection> {
  const grant = await findGrantOf(deps, row);
  const giver = grant?.userId ? await users(deps.db).findByPk(grant.userId, { raw: true }) : null;
  return {
    ...pick(row, 'id', 'domainId', 'platform', 'externalAccountId', 'accountName', 'currency', 'timeZone'),
    ...pick(row, 'status', 'fault', 'warnings', 'allCampaigns'),
    connectedBy: giver?.email ?? null,
    yours: isGivenBy(grant, actor),
    declinedPermissions: grant?.declinedPermissions ?? [],
    disconnecting: row.disconnectingSince !== null,
    tokenExpiresAt: grant?.tokenExpiresAt?.toISOString() ?? null,
    connectedAt: row.connectedAt.toISOString(),
    lastSyncAt: row.lastSyncAt?.toISOString() ?? null,
  };
}
