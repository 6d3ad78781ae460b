import { map } from 'lodash-es';
import type { Transaction } from 'sequelize';
import { shift } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import type { PlatformAdapter } from '../../protection/connections/platform';
import { clientOf } from './access';
import { inspectAccount, listAccounts } from './accounts';
import { googleClientOf } from './client';
import { findStrandedEntries, forgetConnection, resetBlocks } from './exclusions/leaving';
import { countWaiting } from './exclusions/slots';
import { requestDomainSync, requestLinkSync } from './exclusions/sync';
import { explained } from './explained';
import { links, renewLink } from './links';
import { isQuotaSpent } from './quota';
import { REFRESH_LEASE, requestRefresh } from './reports/refresh';
import { findTroubles } from './troubles';

/** Gives the number of accounts that the connection still has entries or business on. */
async function syncEveryLink(deps: Dependencies, connectionId: string, transaction?: Transaction): Promise<number> {
  const rows = await links(deps.db).findAll({
    where: { connectionId },
    order: ['customerId'],
    raw: true,
    transaction,
  });
  for (const link of rows) await requestLinkSync(deps, link, { transaction });
  return rows.length;
}

export const googleAdapter: PlatformAdapter = {
  isSetUp: (deps) => googleClientOf(deps) !== null,
  syncBlocks: requestDomainSync,
  consentUrl: (deps, request) => clientOf(deps).consentUrl(request),
  exchangeCode: async (deps, code, request) => clientOf(deps).exchangeCode(code, request),
  listAccounts: async (deps, connection) =>
    map(await explained(deps, connection, listAccounts(deps, connection)), 'account'),
  inspectAccount: (deps, connection, id) => explained(deps, connection, inspectAccount(deps, connection, id)),

  async activate(deps, { id: connectionId, domainId, externalAccountId: customerId, managerId }, transaction) {
    if (!customerId) return;
    const link = { connectionId, customerId, managerId, nextReportAt: shift(deps.clock.now(), REFRESH_LEASE) };
    await renewLink(deps, link, transaction);
    await resetBlocks(deps, domainId, customerId, transaction);
    await syncEveryLink(deps, connectionId, transaction);
  },

  async requestFigures(deps, { id: connectionId, externalAccountId: customerId }, transaction) {
    if (customerId) await requestRefresh(deps, { connectionId, customerId }, transaction);
  },
  omitsOnlyEmptyDays: true,
  findTroubles,
  isQuotaSpent,

  countWaiting,
  findLeftBehind: findStrandedEntries,
  release: async (deps, { id }) => (await syncEveryLink(deps, id)) === 0,
  forget: forgetConnection,
  revoke: async (deps, token) => clientOf(deps).revoke(token),
};
