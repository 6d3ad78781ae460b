import { canonicalTimeZone, type AdAccount } from '@clickweir/contract';
import type { PlatformAdapter } from '../../connections/platform';
import { ApiError } from '../../http/problem';
import { enqueue } from '../../jobs/job';
import { enqueueForAccount } from './account-job';
import { listAccounts, type Account } from './graph/ads';
import { change } from './graph/calls';
import { dialogUrl, redeemCode } from './graph/login';
import { syncMetaInsights } from './insights';
import { clientOf, findLink, hasLiveToken, personGraph, whileUserWaits } from './link';
import { adSets, pages, setups, type SetupRow } from './model';
import { choosePages, refreshMetaPages } from './pages';
import { switchProtection, syncMetaProtection } from './protection';

const NEW_ACCOUNT: Partial<SetupRow> = {
  pixelId: null,
  pixelName: null,
  audienceId: null,
  protectionMessage: null,
  historyReadAt: null,
  unreadDays: null,
  pausedUntil: null,
};

/** An account that is behind with a payment or under review still has figures, and will run again. */
function stateOf({ account_status: status }: Account): AdAccount['state'] {
  return status === '2' ? 'suspended' : status === '100' || status === '101' ? 'closed' : 'active';
}

export const metaAdapter: PlatformAdapter = {
  consentUrl: (parts, request) => dialogUrl(parts.settings, clientOf(parts), request),

  async exchangeCode(parts, code, { redirectUri }) {
    const grant = await redeemCode(clientOf(parts), code, redirectUri, parts.clock.now());
    const seesNoAds = ['ads_read', 'ads_management'].every((needed) => grant.declinedPermissions.includes(needed));
    return seesNoAds ? 'scope_missing' : grant;
  },

  async listAccounts(parts, connection) {
    const accounts = await whileUserWaits(listAccounts(personGraph(parts, connection)));
    return accounts.map((account) => {
      const { id, name = id, currency = null } = account;
      return { externalAccountId: id, name, currency, managerName: null, state: stateOf(account) };
    });
  },

  async inspectAccount(parts, connection, typed) {
    const accounts = await whileUserWaits(listAccounts(personGraph(parts, connection)));
    const account = accounts.find(({ id }) => id === typed.trim().replace(/^(act_)?/i, 'act_'));
    if (!account) return 'account_unreachable';
    if (stateOf(account) !== 'active') return 'account_inactive';
    const { id, name = id, currency = null, timezone_name = '' } = account;
    return { externalAccountId: id, accountName: name, currency, timeZone: canonicalTimeZone(timezone_name) };
  },

  async leaveAccount(parts, { id: connectionId }) {
    const setup = await setups(parts.db).findByPk(connectionId);
    if (setup && setup.protectionState !== 'off') throw new ApiError('meta_protection_on');
  },

  async activate(parts, connection, transaction) {
    const { db } = parts;
    const { id: connectionId, domainId, externalAccountId: accountId } = connection;
    const setup =
      (await setups(db).findByPk(connectionId, { transaction })) ??
      (await setups(db).create({ connectionId, domainId, accountId }, { transaction }));
    if (setup.accountId !== accountId) {
      await setups(db).update({ ...NEW_ACCOUNT, accountId }, { where: { connectionId }, transaction });
      await adSets(db).destroy({ where: { connectionId }, transaction });
    }
    await enqueue(parts, refreshMetaPages, { connectionId }, { key: connectionId, transaction });
    await enqueueForAccount(parts, syncMetaInsights, connection, { transaction });
    await enqueueForAccount(parts, syncMetaProtection, connection, { transaction });
  },

  async findLeftBehind({ db, meta }, connection) {
    if (meta && connection.status === 'connected') return [];
    const where = { connectionId: connection.id, state: ['protected', 'removing'] };
    return (await adSets(db).findAll({ where, order: ['name'] })).map(({ name }) => name);
  },

  async release(parts, { id: connectionId }) {
    const link = await findLink(parts, { connectionId });
    if (!link) return true;
    const { connection, setup } = link;

    const isWithdrawn = setup.protectionState === 'off' || !hasLiveToken(connection);
    if (setup.protecting) await switchProtection(parts, connection, false);
    else if (!isWithdrawn) await enqueueForAccount(parts, syncMetaProtection, connection);
    // A Page's token outlives the person's, so Pages are unsubscribed even when the ad sets are out of reach.
    await choosePages(parts, connectionId, [], []);
    return isWithdrawn && (await pages(parts.db).count({ where: { connectionId } })) === 0;
  },

  revoke: async (parts, { tokenSealed }) =>
    change(clientOf(parts).graph(parts.secrets.decrypt(tokenSealed)), 'DELETE', 'me/permissions'),
};
