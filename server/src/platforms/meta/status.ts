import type { AdSetState, MetaProtection, MetaStatus } from '@clickweir/contract';
import { Op } from 'sequelize';
import { select } from '../../db/sql';
import { ApiError } from '../../http/problem';
import type { Parts } from '../../parts';
import { findLink, type Link } from './link';
import { adSets, pages } from './model';

const TERMS_PAGE = 'https://www.facebook.com/customaudiences/app/tos/?act=';

export async function requireLink(parts: Parts, domainId: string): Promise<Link> {
  const link = await findLink(parts, { domainId });
  if (!link?.inService) throw new ApiError('meta_not_connected');
  return link;
}

async function protectionOf({ db, clock }: Parts, { setup, connection }: Link): Promise<MetaProtection> {
  const { connectionId, pixelId, pixelName, eventsMessage, pausedUntil } = setup;
  const counts = { refused: 0, removed: 0, removing: 0, pending: 0, protected: 0 };
  for (const { state, count } of await adSets(db).count({ where: { connectionId }, group: ['state'] }))
    counts[state as AdSetState] = count;
  const sql = 'select count(sent_at) from meta_exclusions where connection_id = $connectionId';
  const [sent] = await select<{ count: number }>(db, sql, { connectionId });
  const state = setup.protectionState === 'on' && eventsMessage !== null ? 'refused' : setup.protectionState;
  return {
    enabled: setup.protecting,
    state,
    message: setup.protectionMessage ?? eventsMessage,
    termsUrl: state === 'needs_terms' ? `${TERMS_PAGE}${connection.externalAccountId?.replace('act_', '')}` : null,
    pixel: pixelId ? { id: pixelId, name: pixelName ?? pixelId } : null,
    adSets: counts,
    visitorsSent: sent?.count ?? 0,
    pausedUntil: pausedUntil && pausedUntil > clock.now() ? pausedUntil.toISOString() : null,
  };
}

export async function statusOf(parts: Parts, domainId: string): Promise<MetaStatus> {
  const link = await requireLink(parts, domainId);
  const chosen = await pages(parts.db).findAll({
    attributes: ['id', 'name', 'state', 'message'],
    where: { connectionId: link.connection.id, state: { [Op.ne]: 'off' } },
    order: ['name'],
    raw: true,
  });
  return { pages: chosen, protection: await protectionOf(parts, link) };
}
