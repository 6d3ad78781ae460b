import { DEFAULT_PAGE_SIZE, Id } from '@clickweir/contract';
import { Op, type WhereOptions } from 'sequelize';
import { Type, type Static, type TSchema } from 'typebox';
import { invalidField } from './problem';
import { matches } from './validate';

export type Page<Row> = { items: Row[]; nextCursor: string | null };
export type PageQuery = { cursor?: string; limit?: number };

/** An instant inside a cursor, exactly as `toISOString` writes it. */
export const CursorTime = Type.String({ format: 'date-time', pattern: '^2\\d{3}-.{5}T.{6}[0-5]\\d\\.\\d{3}Z$' });

/** The position that a cursor holds, or undefined on the first page. A made-up cursor is a 422. */
export function readCursor<Schema extends TSchema>(schema: Schema, cursor?: string): Static<Schema> | undefined {
  if (!cursor) return undefined;
  let position: unknown;
  try {
    position = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    throw invalidField('cursor');
  }
  if (!matches(schema, position)) throw invalidField('cursor');
  return position;
}

/** How many rows to fetch: one more than the page holds shows whether another page follows. */
export function fetchLimit(limit = DEFAULT_PAGE_SIZE): number {
  return limit + 1;
}

/** Cuts rows fetched with `fetchLimit` into a page, whose cursor holds the position of its last row. */
export function toPage<Row>(rows: Row[], limit: number | undefined, positionOf: (last: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit ?? DEFAULT_PAGE_SIZE);
  const last = items.at(-1);
  const hasMore = last !== undefined && rows.length > items.length;
  return { items, nextCursor: hasMore ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null };
}

const Offset = Type.Integer({ minimum: 0 });

/** One page of a list that is held whole. */
export function pageOfList<Row>(rows: Row[], { cursor, limit }: PageQuery): Page<Row> {
  const start = readCursor(Offset, cursor) ?? 0;
  return toPage(rows.slice(start, start + fetchLimit(limit)), limit, (last) => rows.indexOf(last) + 1);
}

const CreationPosition = Type.Object({ createdAt: CursorTime, id: Id }, { additionalProperties: false });

interface CreationQuery {
  /** The rows past the cursor; add it to the list's own conditions. */
  after: WhereOptions;
  order: [string, string][];
  limit: number;
}

/** One page of a model's rows in order of creation. */
export async function pageByCreation<Row extends { id: string; createdAt: Date }>(
  { cursor, limit }: PageQuery,
  direction: 'ASC' | 'DESC',
  find: (query: CreationQuery) => Promise<Row[]>,
): Promise<Page<Row>> {
  const position = readCursor(CreationPosition, cursor);
  const [past, from] = direction === 'ASC' ? [Op.gt, Op.gte] : [Op.lt, Op.lte];
  const after = position && {
    createdAt: { [from]: position.createdAt },
    [Op.or]: [{ createdAt: { [past]: position.createdAt } }, { id: { [past]: position.id } }],
  };
  const order: [string, string][] = ['createdAt', 'id'].map((column) => [column, direction]);
  const rows = await find({ after: after ?? {}, order, limit: fetchLimit(limit) });
  return toPage(rows, limit, ({ createdAt, id }) => ({ createdAt, id }));
}
