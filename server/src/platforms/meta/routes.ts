import {
  AD_SET_STATES,
  MAX_META_PAGES,
  MetaId,
  sortByName,
  type MetaAdSet,
  type MetaPage,
  type MetaPixel,
} from '@clickweir/contract';
import { compact, union, unionBy, without } from 'lodash-es';
import { Type } from 'typebox';
import { changedSettings } from '../../accounts/activity/changes';
import { recordActivity } from '../../accounts/activity/record';
import { handle } from '../../accounts/handler';
import type { Actor } from '../../accounts/users/actor';
import { plainText } from '../../core/db/plain-text';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import { fetchLimit, readCursor, toPage } from '../../core/http/paging';
import { ApiError, invalidField } from '../../core/http/problem';
import { findGrantOf, isGivenBy, requireOwnGrant } from '../../protection/connections/grants';
import { finishDisconnect } from '../../protection/connections/release';
import { enqueueForAccount, type AccountLink } from './account-job';
import { listPixels } from './graph/audiences';
import { listPages, type Page } from './graph/lead-ads';
import { findLink, personGraph, updateSetup, whileUserWaits, type Link } from './link';
import { accountGraph } from './pacing';
import { choosePages, type PageChoice } from './pages';
import { switchProtection } from './protection';
import { requireLink, statusOf } from './status';

const AdSetPosition = Type.Object({ rank: Type.Integer({ minimum: 0, maximum: 9 }), name: Type.String(), id: MetaId });

async function requireAccount(deps: Dependencies, domainId: string): Promise<AccountLink> {
  const link = await requireLink(deps, domainId);
  const accountId = link.connection.externalAccountId;
  if (!accountId) throw new ApiError('meta_not_connected');
  return { ...link, accountId, graph: accountGraph(deps, link.connection, accountId, 'user') };
}

async function offeredPages(deps: Dependencies, actor: Actor, { connection }: Link): Promise<Page[]> {
  await requireOwnGrant(deps, actor, connection);
  return (await whileUserWaits(listPages(personGraph(deps, connection)))).filter((page) => page.access_token);
}

/**
 * Those of the wanted Pages that are not chosen yet, or null when Meta does not offer one of them. Meta is asked only
 * when there are some, so a Page can be dropped after the token has ended.
 */
async function findPagesToAdd(deps: Dependencies, actor: Actor, link: Link, wanted: string[]): Promise<Page[] | null> {
  const { pages: chosen } = await statusOf(deps, link.connection.domainId);
  const added = wanted.filter((id) => !chosen.some((page) => page.id === id));
  const offered =
    added.length > 0 ? (await offeredPages(deps, actor, link)).filter(({ id }) => added.includes(id)) : [];
  return offered.length < added.length ? null : offered;
}

const offeredPixels = ({ graph, accountId }: AccountLink): Promise<MetaPixel[]> =>
  whileUserWaits(listPixels(graph, accountId));

async function choosePixel(deps: Dependencies, actor: Actor, link: AccountLink, pixelId: string): Promise<void> {
  const { domainId, pixelName, audienceId, formerAudienceIds, protectionState } = link.setup;
  if (audienceId && protectionState !== 'off') throw new ApiError('meta_protection_on');
  const pixel = (await offeredPixels(link)).find(({ id }) => id === pixelId);
  if (!pixel) throw invalidField('pixelId');
  const chosen = {
    pixelId,
    pixelName: pixel.name,
    audienceId: null,
    formerAudienceIds: union(formerAudienceIds, compact([audienceId])),
  };
  const changes = changedSettings(domainId, { metaPixel: pixelName }, { metaPixel: pixel.name });
  await deps.db.transaction(async (transaction) => {
    await updateSetup(deps, link, chosen, transaction);
    await recordActivity(deps, actor, changes, transaction);
  });
}

export const metaHandlers = [
  handle('getMetaStatus', (deps, { domain }) => statusOf(deps, domain.id)),

  handle('listMetaPages', async (deps, { actor, domain }) => {
    const link = await requireLink(deps, domain.id);
    // Anyone else sees only the chosen Pages, and can switch those off.
    const isGiver = isGivenBy(await findGrantOf(deps, link.connection), actor);
    const offered = isGiver ? await offeredPages(deps, actor, link) : [];
    const unchosen = offered.map(({ id, name = id }): MetaPage => ({ id, name, state: 'off', message: null }));
    const { pages } = await statusOf(deps, domain.id);
    return { items: sortByName(unionBy(pages, unchosen, 'id')), nextCursor: null };
  }),

  handle('chooseMetaPages', async (deps, { actor, domain, body: { pageIds } }) => {
    const link = await requireLink(deps, domain.id);
    const added = await findPagesToAdd(deps, actor, link, pageIds);
    if (!added) throw invalidField('pageIds');
    await choosePages(deps, link.connection.id, () => pageIds, added, actor);
    return statusOf(deps, domain.id);
  }),

  handle('switchMetaPage', async (deps, { actor, domain, params: { id }, body: { enabled } }) => {
    const link = await findLink(deps, { domainId: domain.id });
    const added = link?.inService && (await findPagesToAdd(deps, actor, link, enabled ? [id] : []));
    if (!added) throw new ApiError('not_found');
    const choose: PageChoice = (taken) => {
      const pageIds = enabled ? union(taken, [id]) : without(taken, id);
      if (pageIds.length > MAX_META_PAGES) throw new ApiError('too_many_pages');
      return pageIds;
    };
    await choosePages(deps, link.connection.id, choose, added, actor);
    return statusOf(deps, domain.id);
  }),

  handle('listMetaPixels', async (deps, { domain }) => ({
    items: sortByName(await offeredPixels(await requireAccount(deps, domain.id))),
    nextCursor: null,
  })),

  handle('updateMetaProtection', async (deps, { actor, domain, body }) => {
    const link = await requireAccount(deps, domain.id);
    const { protecting } = link.setup;
    const { enabled = protecting, pixelId } = body;
    const isNewPixel = pixelId !== undefined && pixelId !== link.setup.pixelId;
    if (isNewPixel) await choosePixel(deps, actor, link, pixelId);
    if (enabled !== protecting || (enabled && isNewPixel))
      await switchProtection(deps, link.connection, enabled, { actor });
    return statusOf(deps, domain.id);
  }),

  handle('retryMetaProtection', async (deps, { actor, domain, body }) => {
    const { connection, setup } = await requireLink(deps, domain.id, 'entitled');
    if (!connection.externalAccountId) throw new ApiError('meta_not_connected');
    await switchProtection(deps, connection, setup.protecting, { actor, restore: body.restore });
    // In the account's queue it runs right after the retry.
    if (connection.disconnectingSince) await enqueueForAccount(deps, finishDisconnect, connection);
    return statusOf(deps, domain.id);
  }),

  handle('listMetaAdSets', async (deps, { domain, query: { cursor, limit } }) => {
    const { connection } = await requireLink(deps, domain.id, 'entitled');
    const after = readCursor(AdSetPosition, cursor) ?? { rank: 0, name: '', id: '' };
    const rows = await select<MetaAdSet & { rank: number; sortName: string }>(
      deps.db,
      `select id, name, state, message, rank, "sortName"
         from meta_ad_sets, array_position($states::text[], state) as rank,
              left(${plainText('name')}, 100) as "sortName"
        where connection_id = $connectionId and (rank, "sortName", id) > ($rank, $name, $id)
        order by rank, "sortName", id limit $limit`,
      { ...after, connectionId: connection.id, states: AD_SET_STATES, limit: fetchLimit(limit) },
    );
    const { items, nextCursor } = toPage(rows, limit, ({ rank, sortName, id }) => ({ rank, name: sortName, id }));
    return { items: items.map(({ rank, sortName, ...adSet }) => adSet), nextCursor };
  }),
];
