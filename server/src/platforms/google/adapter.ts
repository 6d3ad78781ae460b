import type { Transaction } from 'sequelize';
import { SECOND, shift } from '../../clock';
import type { ConnectionRow } from '../../connections/model';
import type { PlatformAdapter } from '../../connections/platform';
import { markBroken } from '../../connections/status';
import { ApiError } from '../../http/problem';
import type { Parts } from '../../parts';
import { clientOf } from './access';
import { inspectAccount, listAccounts } from './accounts';
import { findStrandedEntries, forgetConnection, resetBlocks } from './exclusions/leaving';
import { requestLinkSync } from './exclusions/sync';
import { asGoogleFailure } from './failure';
import { links, renewLink } from './links';
import { REFRESH_LEASE, requestRefresh } from './reports/refresh';

/** Turns a failure of Google's into what the waiting user is told. */
async function explained<Result>(parts: Parts, connection: ConnectionRow, work: Promise<Result>): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    const { meaning } = asGoogleFailure(error);
    parts.log.warn({ err: error, connectionId: connection.id }, 'Google Ads accounts could not be read');
    if (meaning.kind === 'fault') throw new ApiError('platform_refused', { fault: meaning.fault });
    if (meaning.kind === 'token_dead') {
      await markBroken(parts, connection, 'expired');
      throw new ApiError('connection_expired');
    }
    throw new ApiError('platform_unavailable', {
      retryAfterSeconds: meaning.kind === 'quota' ? Math.ceil(meaning.wait / SECOND) : 5,
    });
  }
}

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

  findLeftBehind: (parts, connection) => findStrandedEntries(parts, connection),
  release: async (parts, { id }) => (await syncEveryLink(parts, id)) === 0,
  forget: (parts, connection, transaction) => forgetConnection(parts, connection, transaction),
  revoke: async (parts, { tokenSealed }) => clientOf(parts).revoke(parts.secrets.decrypt(tokenSealed)),
};
