import { PLATFORMS } from '@clickweir/contract';
import { handle } from '../../accounts/handler';
import type { DomainWithRole } from '../../accounts/domains/roles';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/http/problem';
import { chooseAccount, markLinked, pageOfAccounts } from './account-choice';
import { adapterFor, adaptersOf } from './adapters';
import { chooseCampaigns, findCampaignChoice } from './campaign-choice';
import { redeemClaim } from './claim';
import { connectWithGrant } from './connect';
import { finishConsent, startConsent } from './consent';
import { listUsableGrants, requireOwnGrant } from './grants';
import { connections, type ConnectionRow } from './model';
import { presentConnection } from './present';
import { beginDisconnect, findLeftBehind } from './release';

async function findConnection({ db }: Dependencies, id: string): Promise<ConnectionRow> {
  const connection = await connections(db).findByPk(id, { raw: true });
  if (!connection) throw new ApiError('not_found');
  return connection;
}

async function findUsableConnection(deps: Dependencies, domain: DomainWithRole, id: string): Promise<ConnectionRow> {
  const connection = await findConnection(deps, id);
  adapterFor(deps, domain, connection.platform);
  return connection;
}

export const connectionHandlers = [
  handle('startGoogleConnection', (deps, call) => startConsent(deps, 'google', call)),
  handle('startMetaConnection', (deps, call) => startConsent(deps, 'meta', call)),

  handle('googleCallback', (deps, call) => finishConsent(deps, 'google', call)),
  handle('metaCallback', (deps, call) => finishConsent(deps, 'meta', call)),

  handle('claimConnection', async (deps, { actor, body }) =>
    presentConnection(deps, actor, await redeemClaim(deps, actor, body.claim)),
  ),

  handle('connectWithGrant', async (deps, { actor, domain, body }) =>
    presentConnection(deps, actor, await connectWithGrant(deps, actor, domain, body.grantId)),
  ),

  handle('listConnections', async (deps, { actor, domain }) => {
    const rows = await connections(deps.db).findAll({
      where: { domainId: domain.id },
      order: ['platform'],
      raw: true,
    });
    const platformsSetUp = PLATFORMS.filter((platform) => adaptersOf(deps)[platform].isSetUp(deps));
    const items = await Promise.all(rows.map((row) => presentConnection(deps, actor, row)));
    return { items, nextCursor: null, platformsSetUp, grants: await listUsableGrants(deps, actor) };
  }),

  handle('listAdAccounts', async (deps, { actor, domain, params, query }) => {
    const connection = await findUsableConnection(deps, domain, params.id);
    await requireOwnGrant(deps, actor, connection);
    const accounts = await adaptersOf(deps)[connection.platform].listAccounts(deps, connection);
    return pageOfAccounts(await markLinked(deps, actor, connection, accounts), query);
  }),

  handle('chooseAdAccount', async (deps, { actor, domain, params, body }) => {
    const connection = await findUsableConnection(deps, domain, params.id);
    await requireOwnGrant(deps, actor, connection);
    return presentConnection(deps, actor, await chooseAccount(deps, actor, connection, body.externalAccountId));
  }),

  // Needs no plan: someone who has left Enterprise can still take us out of their Meta account.
  handle('disconnect', async (deps, { actor, params, query }) => {
    const connection = await findConnection(deps, params.id);
    const { domainId, platform } = connection;
    const leftBehind = query.force ? [] : await findLeftBehind(deps, domainId, platform);
    if (leftBehind.length > 0) throw new ApiError('cleanup_needs_reconnect', { leftBehind });
    if (query.force) await adaptersOf(deps)[platform].acceptLeftBehind?.(deps, connection);
    await beginDisconnect(deps, actor, connection);
  }),

  handle('getCampaignChoice', async (deps, { domain, params }) =>
    findCampaignChoice(deps.db, await findUsableConnection(deps, domain, params.id)),
  ),

  handle('chooseCampaigns', async (deps, { actor, domain, params, body }) =>
    chooseCampaigns(deps, actor, await findUsableConnection(deps, domain, params.id), body),
  ),
];
