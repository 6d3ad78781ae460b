import { PLATFORMS } from '@clickweir/contract';
import { handle } from '../../accounts/handler';
import type { UserRow } from '../../accounts/users/model';
import type { Parts } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { chooseAccount, pageOfAccounts } from './account-choice';
import { adapterFor, adapterOf } from './adapters';
import { chooseCampaigns, findCampaignChoice } from './campaign-choice';
import { redeemClaim } from './claim';
import { finishConsent, startConsent } from './consent';
import { connections, presentConnection, type ConnectionRow } from './model';
import { beginDisconnect, findLeftBehind } from './release';

async function findConnection({ db }: Parts, id: string): Promise<ConnectionRow> {
  const connection = await connections(db).findByPk(id, { raw: true });
  if (!connection) throw new ApiError('not_found');
  return connection;
}

async function findUsableConnection(parts: Parts, user: UserRow, id: string): Promise<ConnectionRow> {
  const connection = await findConnection(parts, id);
  adapterFor(parts, user, connection.platform);
  return connection;
}

export const connectionHandlers = [
  handle('startGoogleConnection', (parts, call) => startConsent(parts, 'google', call)),
  handle('startMetaConnection', (parts, call) => startConsent(parts, 'meta', call)),

  handle('googleCallback', async (parts, { query, response }) => {
    response.redirect(await finishConsent(parts, 'google', query));
  }),
  handle('metaCallback', async (parts, { query, response }) => {
    response.redirect(await finishConsent(parts, 'meta', query));
  }),

  handle('claimConnection', async (parts, { user, body }) =>
    presentConnection(await redeemClaim(parts, user, body.claim)),
  ),

  handle('listConnections', async (parts, { domain }) => {
    const rows = await connections(parts.db).findAll({
      where: { domainId: domain.id },
      order: ['platform'],
      raw: true,
    });
    const platformsSetUp = PLATFORMS.filter((platform) => parts[platform]);
    return { items: rows.map(presentConnection), nextCursor: null, platformsSetUp };
  }),

  handle('listAdAccounts', async (parts, { user, params, query }) => {
    const connection = await findUsableConnection(parts, user, params.id);
    return pageOfAccounts(await adapterOf(connection.platform).listAccounts(parts, connection), query);
  }),

  handle('chooseAdAccount', async (parts, { user, params, body }) => {
    const connection = await findUsableConnection(parts, user, params.id);
    return presentConnection(await chooseAccount(parts, connection, body.externalAccountId));
  }),

  // Needs no plan: someone who has left Enterprise can still take us out of their Meta account.
  handle('disconnect', async (parts, { params, query }) => {
    const connection = await findConnection(parts, params.id);
    const { id, domainId, platform } = connection;
    const leftBehind = query.force ? [] : await findLeftBehind(parts, domainId, platform);
    if (leftBehind.length > 0) throw new ApiError('cleanup_needs_reconnect', { leftBehind });
    if (query.force) await adapterOf(platform).acceptLeftBehind?.(parts, connection);
    await beginDisconnect(parts, id);
  }),

  handle('getCampaignChoice', async (parts, { user, params }) =>
    findCampaignChoice(parts.db, await findUsableConnection(parts, user, params.id)),
  ),

  handle('chooseCampaigns', async (parts, { user, params, body }) =>
    chooseCampaigns(parts, await findUsableConnection(parts, user, params.id), body.campaignIds),
  ),
];
