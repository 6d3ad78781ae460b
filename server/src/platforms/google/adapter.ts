import type { Transaction } from 'sequelize';
import { shift } from '../../core/clock';
import type { Parts } from '../../core/dependencies';
import type { PlatformAdapter } from '../../protection/connections/platform';
import { clientOf, refreshTokenOf } from './access';
import { inspectAccount, listAccounts } from './accounts';
import { findStrandedEntries, forgetConnection, resetBlocks } from './exclusions/leaving';
import { countWaiting } from './exclusions/slots';
import { requestLinkSync } from './exclusions/sync';
import { explained } from './explained';
import { links, renewLink } from './links';
import { REFRESH_LEASE, requestRefresh } from './reports/refresh';

/** Gives the number of accounts that the connection still has entries or business on. */
async function syncEveryLink(parts: Parts, connectionId: string, transaction?: Transaction): Promise<number> {
  const rows = await links(parts.db).findAll({
    where: { connectionId },
    order: ['customerId'],
    raw: true,
    transaction,
  });
  for (const link of rows) await requestLinkSync(parts, link, { transaction });
  return rows.length;
}

export const googleAdapter: PlatformAdapter = {
  consentUrl: (parts, request) => clientOf(parts).consentUrl(request),
  exchangeCode: async (parts, code, request) => clientOf(parts).exchangeCode(code, request),
  listAccounts: (parts, connection) => explained(parts, connection, listAccounts(parts, connection)),
  inspectAccount: (parts, connection, id) => explained(parts, connection, inspectAccount(parts, connection, id)),

  async activate(parts, { id: connectionId, domainId, externalAccountId: customerId, managerId }, transaction) {
    if (!customerId) return;
    const link = { connectionId, customerId, managerId, nextReportAt: shift(parts.clock.now(), REFRESH_LEASE) };
    await renewLink(parts, link, transaction);
    await resetBlocks(parts, domainId, customerId, transaction);
    await syncEveryLink(parts, connectionId, transaction);
    await requestRefresh(parts, link, transaction);
  },

  countWaiting,
  findLeftBehind: (parts, connection) => findStrandedEntries(parts, connection),
  release: async (parts, { id }) => (await syncEveryLink(parts, id)) === 0,
  forget: (parts, connection, transaction) => forgetConnection(parts, connection, transaction),
  revoke: async (parts, connection) => clientOf(parts).revoke(refreshTokenOf(parts, connection)),
};
