import { percentage, type BreakdownRow, type BreakdownSort, type DaySpan } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { plainText } from '../../core/db/plain-text';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import type { Dimension } from './dimensions';
import { idIsIn, TOTALS_OVER_SPAN, type ListCount } from './running-totals';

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
const HAS_TEXT = idIsIn(`${OF_THE_LIST} and strpos(plain_value, ${plainText('$containing::text')}) > 0`);
/** The conditions on `value_id >= 0` and on `plain_value` always hold, and pick the partial index to use. */
const valueWithId = (id: string): string => `${OF_THE_LIST} and value_id >= 0 and value_id = ${id}`;

function pageByName({ descending, after }: ListRequest): string {
  const [direction, past] = descending ? ['desc', '<'] : ['asc', '>'];
  const order = `order by plain_value ${direction}, value_id ${direction}`;
  const pastCursor = `and (plain_value, value_id) ${past} (select plain_value, value_id ${valueWithId('$id')})`;
  return `
    , page as (select value, plain_value, value_id ${OF_THE_LIST} and plain_value is not null
                  and ${idIsIn('from totals')} ${after ? pastCursor : ''} ${order} limit $limit),
      counts as materialized (select * from totals where ${idIsIn('from page')})
    select value, 0 as key, counts.* from page join counts using (value_id) ${order}`;
}

/** Ties go by ad clicks, and then the older value comes first. */
function pageByCount({ sort, descending, after }: ListRequest): string {
  const [direction, past, minus] = descending ? ['desc', '<', '-'] : ['asc', '>', ''];
  const key = sort === 'fraudRate' ? '"fakeClicks"::float8 / greatest("adClicks", 1)' : `"${sort}"`;
  const order = `order by key ${direction}, "adClicks" ${direction}, value_id`;
  const pastCursor = `where (${key}, "adClicks", ${minus}value_id) ${past} ($key::float8, $clicks, ${minus}$id::integer)`;
  return `
    select * from (select *, ${key} as key from totals ${after ? pastCursor : ''} ${order} limit $limit) page,
                  lateral (select value ${valueWithId('page.value_id')} limit 1) named ${order}`;
}

/** One dimension's values with their totals over any span, in order. */
export async function readList(
  { db }: Dependencies,
  list: ListRequest,
): Promise<{ row: BreakdownRow; position: ListPosition }[]> {
  const { span, having, sort, containing, after: [key, clicks, id] = [] } = list;
  const rows = await select<Omit<BreakdownRow, 'fraudRate'> & { key: number; value_id: number }>(
    db,
    `with totals as (select * from (${TOTALS_OVER_SPAN}) totals where "${having}" > 0 ${containing ? `and ${HAS_TEXT}` : ''})
     ${sort === 'value' ? pageByName(list) : pageByCount(list)}`,
    { ...list, ...span, limit: Math.min(list.limit, Number.MAX_SAFE_INTEGER), key, clicks, id },
  );
  return rows.map(({ key, value_id: valueId, ...row }) => ({
    row: { ...row, fraudRate: percentage(row.fakeClicks, row.adClicks) },
    position: [key, row.adClicks, valueId],
  }));
}
