import { AD_SET_STATES, MetaId, type MetaAdSet, type MetaPage, type MetaPixel } from '@clickweir/contract';
import { sortBy, unionBy } from 'lodash-es';
import { Type } from 'typebox';
import { select } from '../../db/sql';
import { handle } from '../../http/handler';
import { fetchLimit, readCursor, toPage } from '../../http/paging';
import { ApiError, invalidField } from '../../http/problem';
import type { Parts } from '../../parts';
import type { AccountLink } from './account-job';
import { listPixels } from './graph/audiences';
import { listPages, type Page } from './graph/lead-ads';
import { personGraph, updateSetup, whileUserWaits, type Link } from './link';
import { accountGraph } from './pacing';
import { choosePages } from './pages';
import { switchProtection } from './protection';
import { requireLink, statusOf } from './status';

const AdSetPosition = Type.Object({ rank: Type.Integer({ minimum: 0, maximum: 9 }), name: Type.String(), id: MetaId });

async function requireAccount(parts: Parts, domainId: string): Promise<AccountLink> {
  const link = await requireLink(parts, domainId);
  const accountId = link.connection.externalAccountId;
  if (!accountId) throw new ApiError('meta_not_connected');
  return { ...link, accountId, graph: accountGraph(parts, link.connection, accountId, 'user') };
}

async function offeredPages(parts: Parts, { connection }: Link): Promise<Page[]> {
  return (await whileUserWaits(listPages(personGraph(parts, connection)))).filter((page) => page.access_token);
}

const offeredPixels = ({ graph, accountId }: AccountLink): Promise<MetaPixel[]> =>
  whileUserWaits(listPixels(graph, accountId));

async function choosePixel(parts: Parts, link: AccountLink, pixelId: string): Promise<void> {
  const { audienceId, protectionState } = link.setup;
  if (audienceId && protectionState !== 'off') throw new ApiError('meta_protection_on');
  const pixel = (await offeredPixels(link)).find(({ id }) => id === pixelId);
  if (!pixel) throw invalidField('pixelId');
  await updateSetup(parts, link, { pixelId, pixelName: pixel.name, audienceId: null });
}

export const metaHandlers = [
  handle('getMetaStatus', (parts, { domain }) => statusOf(parts, domain.id)),

  handle('listMetaPages', async (parts, { domain }) => {
    const offered = await offeredPages(parts, await requireLink(parts, domain.id));
    const unchosen = offered.map(({ id, name = id }): MetaPage => ({ id, name, state: 'off', message: null }));
    const { pages } = await statusOf(parts, domain.id);
    return { items: sortBy(unionBy(pages, unchosen, 'id'), 'name'), nextCursor: null };
  }),

  handle('chooseMetaPages', async (parts, { domain, body: { pageIds } }) => {
    const link = await requireLink(parts, domain.id);
    const { pages: chosen } = await statusOf(parts, domain.id);
    const added = pageIds.filter((id) => !chosen.some((page) => page.id === id));
    // Dropping a Page needs no call, so it works after the token has ended.
    const offered = added.length > 0 ? (await offeredPages(parts, link)).filter(({ id }) => added.includes(id)) : [];
    if (offered.length < added.length) throw invalidField('pageIds');
    await choosePages(parts, link.connection.id, pageIds, offered);
    return statusOf(parts, domain.id);
  }),

  handle('listMetaPixels', async (parts, { domain }) => ({
    items: sortBy(await offeredPixels(await requireAccount(parts, domain.id)), 'name'),
    nextCursor: null,
  })),

  handle('updateMetaProtection', async (parts, { domain, body }) => {
    const link = await requireAccount(parts, domain.id);
    const { protecting } = link.setup;
    const { enabled = protecting, pixelId } = body;
    const isNewPixel = pixelId !== undefined && pixelId !== link.setup.pixelId;
    if (isNewPixel) await choosePixel(parts, link, pixelId);
    if (enabled !== protecting || (enabled && isNewPixel)) await switchProtection(parts, link.connection, enabled);
    return statusOf(parts, domain.id);
  }),

  handle('retryMetaProtection', async (parts, { domain }) => {
    const { connection, setup } = await requireAccount(parts, domain.id);
    await switchProtection(parts, connection, setup.protecting);
    return statusOf(parts, domain.id);
  }),

  handle('listMetaAdSets', async (parts, { domain, query: { cursor, limit } }) => {
    const { connection } = await requireLink(parts, domain.id);
    const after = readCursor(AdSetPosition, cursor) ?? { rank: 0, name: '', id: '' };
    const rows = await select<MetaAdSet & { rank: number; sortName: string }>(
      parts.db,
      `select id, name, state, message, rank, "sortName"
         from meta_ad_sets, array_position($states::text[], state) as rank, left(name, 100) as "sortName"
        where connection_id = $connectionId and (rank, "sortName", id) > ($rank, $name, $id)
        order by rank, "sortName", id limit $limit`,
      { ...after, connectionId: connection.id, states: AD_SET_STATES, limit: fetchLimit(limit) },
    );
    const { items, nextCursor } = toPage(rows, limit, ({ rank, sortName, id }) => ({ rank, name: sortName, id }));
    return { items: items.map(({ rank, sortName, ...adSet }) => adSet), nextCursor };
  }),
];
