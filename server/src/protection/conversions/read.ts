import { boundsOfSpan, type Period } from '@clickweir/contract';
import { and, Op, type Sequelize, type WhereOptions } from 'sequelize';
import { ROWS_PER_READ } from '../../core/db/chunks';
import { pageByCreation } from '../../core/http/paging';
import { conversions, type ConversionRow } from '../traffic/conversions';

type Wanted = WhereOptions<ConversionRow>;

export function conversionsIn(domainId: string, period?: Period): Wanted {
  const bounds = period && boundsOfSpan(period, period.timeZone);
  return { domainId, ...(bounds && { createdAt: { [Op.gte]: bounds.start, [Op.lt]: bounds.end } }) };
}

/** Newest first. */
export function pageOfConversions(
  db: Sequelize,
  wanted: Wanted,
  paging: { cursor?: string; limit?: number },
): Promise<{ items: ConversionRow[]; nextCursor: string | null }> {
  return pageByCreation<ConversionRow>(paging, 'DESC', ({ after, ...slice }) =>
    conversions(db).findAll({ where: and(wanted, after), ...slice, raw: true }),
  );
}

export async function* conversionChunks(db: Sequelize, wanted: Wanted): AsyncGenerator<ConversionRow[]> {
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await pageOfConversions(db, wanted, { cursor, limit: ROWS_PER_READ });
    yield items;
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
