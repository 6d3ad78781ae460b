import type { Visitor, VisitorListItem } from '@clickweir/contract';
import { map } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import { select } from '../../core/db/sql';
import { coveringBlocks } from '../../protection/traffic/coverage';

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
