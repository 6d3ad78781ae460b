import { canonicalTimeZone, type AdAccount } from '@clickweir/contract';
import type { Transaction } from 'sequelize';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { reportLeftBehind } from '../../protection/connections/left-behind';
import type { PlatformAdapter } from '../../protection/connections/platform';
import { enqueueForAccount, MAX_ATTEMPTS } from './account-job';
import { findAdSetsHoldingUp, findAdSetsWithAudience } from './ad-sets';
import { metaClientOf } from './client';
import { accountIdOf, listAccounts, type Account } from './graph/ads';
import { change } from './graph/calls';
import { dialogUrl, redeemCode } from './graph/login';
import { syncMetaInsights } from './insights';
import { clientOf, findLink, hasLiveToken, personGraph, whileUserWaits } from './link';
import { adSets, pages, setups, type SetupRow } from './model';
import { choosePages, dropPageTokens, renewPageTokens } from './pages';
import { switchProtection, syncMetaProtection } from './protection';
import { findTroubles } from './status';

const NEW_ACCOUNT: Partial<SetupRow> = {
  pixelId: null,
  pixelName: null,
  audienceId: null,
  formerAudienceIds: [],
  failedSyncs: 0,
  protectionMessage: null,
  historyReadAt: null,
  unreadDays: null,
  pausedUntil: null,
};

/** An account that is behind with a payment or under review still has figures, and will run again. */
function stateOf({ account_status: status }: Account): AdAccount['state'] {
  return status === '2' ? 'suspended' : status === '100' || status === '101' ? 'closed' : 'active';
}

async function reportAdSetsLeft(deps: Dependencies, setup: SetupRow, transaction: Transaction): Promise<void> {
  const entries = await findAdSetsWithAudience(deps, setup, transaction);
  const leftBehind = { platform: 'meta', externalAccountId: setup.accountId ?? '', entries } as const;
  await reportLeftBehind(deps, setup.domainId, leftBehind, transaction);
}

export const metaAdapter: PlatformAdapter = {
  isSetUp: (deps) => metaClientOf(deps) !== null,
  consentUrl: (deps, request) => dialogUrl(deps.settings, clientOf(deps), request),

  async exchangeCode(deps, code, { redirectUri }) {
    const grant = await redeemCode(clientOf(deps), code, redirectUri, deps.clock.now());
    const seesNoAds = ['ads_read', 'ads_management'].every((needed) => grant.declinedPermissions.includes(needed));
    return seesNoAds ? 'scope_missing' : grant;
  },

  async listAccounts(deps, connection) {
    const accounts = await whileUserWaits(listAccounts(personGraph(deps, connection)));
    return accounts.map((account) => {
      const { id, name = id, currency = null } = account;
      return { externalAccountId: id, name, currency, managerName: null, state: stateOf(account) };
    });
  },

  async inspectAccount(deps, connection, typed) {
    const accounts = await whileUserWaits(listAccounts(personGraph(deps, connection)));
    const account = accounts.find(({ id }) => id === accountIdOf(typed));
    if (!account) return 'account_unreachable';
    if (stateOf(account) !== 'active') return 'account_inactive';
    const { id, name = id, currency = null, timezone_name = '' } = account;
    return { externalAccountId: id, accountName: name, currency, timeZone: canonicalTimeZone(timezone_name) };
  },

  async leaveAccount(deps, { id: connectionId }) {
    const setup = await setups(deps.db).findByPk(connectionId);
    if (setup && setup.protectionState !== 'off') throw new ApiError('meta_protection_on');
  },

  async activate(deps, connection, transaction) {
    const { db } = deps;
    const { id: connectionId, domainId, externalAccountId: accountId } = connection;
    const setup =
      (await setups(db).findByPk(connectionId, { transaction })) ??
      (await setups(db).create({ connectionId, domainId, accountId }, { transaction }));
    await setup.update({ leftBehindAccepted: false }, { transaction });
    if (setup.accountId !== accountId) {
      await reportAdSetsLeft(deps, setup, transaction);
      await setups(db).update({ ...NEW_ACCOUNT, accountId }, { where: { connectionId }, transaction });
      await adSets(db).destroy({ where: { connectionId }, transaction });
    }
    await renewPageTokens(deps, connection, transaction);
    await enqueueForAccount(deps, syncMetaProtection, connection, { transaction });
  },

  requestFigures: (deps, connection, transaction) =>
    enqueueForAccount(deps, syncMetaInsights, connection, { transaction }),
  // Meta also leaves out the real days of archived campaigns.
  omitsOnlyEmptyDays: false,
  findTroubles,

  async findLeftBehind(deps, { id, status }) {
    if (metaClientOf(deps) && status === 'connected') return [];
    const setup = await setups(deps.db).findByPk(id);
    return setup ? findAdSetsWithAudience(deps, setup) : [];
  },

  async acceptLeftBehind({ db }, { id: connectionId }) {
    await setups(db).update({ leftBehindAccepted: true }, { where: { connectionId } });
  },

  async release(deps, { id: connectionId }) {
    const link = await findLink(deps, { connectionId });
    if (!link) return true;
    const { connection, setup } = link;

    if (setup.protecting) await switchProtection(deps, connection, false);
    else if (setup.protectionState !== 'off') await enqueueForAccount(deps, syncMetaProtection, connection);
    // A Page's token outlives the person's, so Pages are unsubscribed even when the ad sets are out of reach.
    await choosePages(deps, connectionId, () => [], []);
    // Whoever chose to leave anyway is not kept waiting while Meta fails, not even for the Pages.
    if (setup.leftBehindAccepted && !setup.protecting && setup.failedSyncs >= MAX_ATTEMPTS) return true;
    const isWithdrawn = setup.protectionState === 'off' && (await findAdSetsHoldingUp(deps, link)).length === 0;
    return (
      (isWithdrawn || !hasLiveToken(connection)) && (await pages(deps.db).count({ where: { connectionId } })) === 0
    );
  },

  async forget(deps, { id }, transaction) {
    const setup = await setups(deps.db).findByPk(id, { transaction });
    if (setup) await reportAdSetsLeft(deps, setup, transaction);
  },

  renewDerivedTokens: renewPageTokens,
  dropDerivedTokens: dropPageTokens,
  revoke: async (deps, token) => change(clientOf(deps).graph(token), 'DELETE', 'me/permissions'),
};
