import { Session, type Visitor, type VisitorListItem } from '@clickweir/contract';
import { map, pick } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import { select } from '../../core/db/sql';
import { isAdClick, type SessionWithClick } from '../../protection/traffic/clicks';
import { coveringBlocks } from '../../protection/traffic/coverage';
import { unpackFlags } from '../../protection/traffic/flags';
import type { ListedVisitor } from './search';

const SESSION_FIELDS = Object.keys(Session.properties) as (keyof Session)[];

export function presentVisitor({
  lastSessionId,
  recentSessions,
  flags,
  firstSeen,
  lastSeen,
  ...shown
}: ListedVisitor): Visitor {
  return { ...shown, flags: unpackFlags(flags), firstSeen: firstSeen.toISOString(), lastSeen: lastSeen.toISOString() };
}

export function presentSession(row: SessionWithClick): Session {
  const { fake = false, platform = null, keyword = null, gclid = null } = row.click ?? {};
  const click = { adClick: isAdClick(row), fake, platform, keyword, gclid };
  return pick({ ...row, ...click, startedAt: row.startedAt.toISOString() }, SESSION_FIELDS);
}

const BLOCKS_OF_VISITORS = coveringBlocks(
  'visitors.id as "visitorId", blocks.id, value, sync_state as "syncState"',
  'visitors.id = any($ids::uuid[])',
);

/** Adds to each visitor the blocks that cover it. */
export async function withBlocks(db: Sequelize, domainId: string, visitors: Visitor[]): Promise<VisitorListItem[]> {
  type Covering = VisitorListItem['blocks'][number] & { visitorId: string };
  const covering = await select<Covering>(db, BLOCKS_OF_VISITORS, { domainId, ids: map(visitors, 'id') });
  return visitors.map((visitor) => ({
    ...visitor,
    blocks: covering.flatMap(({ visitorId, ...block }) => (visitorId === visitor.id ? block : [])),
  }));
}
