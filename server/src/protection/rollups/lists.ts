import { percentage, type BreakdownRow, type BreakdownSort, type DaySpan } from '@clickweir/contract';
import { clamp, orderBy, times } from 'lodash-es';
import type { Sequelize } from 'sequelize';
import { Type, type Static } from 'typebox';
import { plainText } from '../../core/db/plain-text';
import { select, type Bind } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import type { Dimension } from './dimensions';
import { idIsIn, LAST_CHUNK, shareOfTotals, TOTALS_OF_VALUE, TOTALS_OVER_SPAN, type ListCount } from './running-totals';

const Integer = Type.Integer({ minimum: 0, maximum: 2 ** 31 - 1 });
/** A row's sort key, its ad clicks and its value id. The value itself could be too long for a cursor. */
export const ListPosition = Type.Tuple([Type.Number(), Integer, Integer]);
export type ListPosition = Static<typeof ListPosition>;

export interface ListRequest {
  domainId: string;
  dimension: Dimension;
  span: DaySpan;
  /** Values with none of these in the span are left out. */
  having: ListCount;
  sort: BreakdownSort;
  descending: boolean;
  limit: number;
  after?: ListPosition;
  containing?: string;
}

const OF_THE_LIST = 'from list_values v where domain_id = $domainId and dimension = $dimension';
const HAS_TEXT = `strpos(plain_value, ${plainText('$containing::text')}) > 0`;
/** The conditions on `value_id >= 0` and on `plain_value` always hold, and pick the partial index to use. */
const valueWithId = (id: string): string => `${OF_THE_LIST} and value_id >= 0 and value_id = ${id}`;

const PAGES_IN_A_GLANCE = 8;
/** A long list is ranked in up to so many shares side by side, each of at least so many chunks. */
const MOST_SHARES = 4;
const CHUNKS_PER_SHARE = 50;

type Row = Omit<BreakdownRow, 'fraudRate'> & { key: number; value_id: number };

/** The next few names mostly fill the page. Only when they do not are the totals of all values worked out. */
async function readByName(db: Sequelize, list: ListRequest, bind: Bind): Promise<Row[]> {
  const { descending, after, containing, having, limit } = list;
  const [direction, past] = descending ? ['desc', '<'] : ['asc', '>'];
  const order = `order by plain_value ${direction}, value_id ${direction}`;
  const pastCursor = `and (plain_value, value_id) ${past} (select plain_value, value_id ${valueWithId('$id')})`;
  const among = (condition: string): string => `
    select value, value_id, 0 as key, totals.*
      from (select value, plain_value, value_id ${OF_THE_LIST} and plain_value is not null and ${condition}
                   ${containing ? `and ${HAS_TEXT}` : ''} ${after ? pastCursor : ''}
             ${order} limit $limit::bigint * ${PAGES_IN_A_GLANCE}) names,
           lateral (${TOTALS_OF_VALUE}) totals
     where "${having}" > 0 ${order} limit $limit`;
  const glanced = await select<Row>(db, among('true'), bind);
  if (glanced.length === limit) return glanced;
  return select(db, among(idIsIn(`from (${TOTALS_OVER_SPAN}) totals where "${having}" > 0`)), bind);
}

/** Ties go by ad clicks, and then the older value comes first. */
async function readByCount(db: Sequelize, list: ListRequest, bind: Bind): Promise<Row[]> {
  const { sort, descending, after, containing, having, limit } = list;
  const [direction, past, minus] = descending ? (['desc', '<', '-'] as const) : (['asc', '>', ''] as const);
  const key = sort === 'fraudRate' ? '"fakeClicks"::float8 / greatest("adClicks", 1)' : `"${sort}"`;
  const order = `order by key ${direction}, "adClicks" ${direction}, value_id`;
  const pastCursor = `and (${key}, "adClicks", ${minus}value_id) ${past} ($key::float8, $clicks, ${minus}$id::integer)`;
  const pageOf = (totals: string): string => `
    select * from (select *, ${key} as key from (${totals}) totals
                    where "${having}" > 0 ${after ? pastCursor : ''}
                          ${containing ? `and ${idIsIn(`${OF_THE_LIST} and ${HAS_TEXT}`)}` : ''}
                    ${order} limit $limit) page,
                  lateral (select value ${valueWithId('page.value_id')} limit 1) named`;

  const [last] = await select<{ max: number | null }>(db, LAST_CHUNK, bind);
  const shares = clamp(Math.floor((last?.max ?? 0) / CHUNKS_PER_SHARE), 1, MOST_SHARES);
  const pages = await Promise.all(
    times(shares, (share) => select<Row>(db, pageOf(shareOfTotals(share, shares)), bind)),
  );
  return orderBy(pages.flat(), ['key', 'adClicks', 'value_id'], [direction, direction, 'asc']).slice(0, limit);
}

/** One dimension's values with their totals over any span, in order. */
export async function readList(
  { db }: Dependencies,
  list: ListRequest,
): Promise<{ row: BreakdownRow; position: ListPosition }[]> {
  const { span, sort, after: [key, clicks, id] = [] } = list;
  const bind = { ...list, ...span, limit: Math.min(list.limit, Number.MAX_SAFE_INTEGER), key, clicks, id };
  const rows = await (sort === 'value' ? readByName : readByCount)(db, list, bind);
  return rows.map(({ key, value_id: valueId, ...row }) => ({
    row: { ...row, fraudRate: percentage(row.fakeClicks, row.adClicks) },
    position: [key, row.adClicks, valueId],
  }));
}
