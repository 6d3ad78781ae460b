import { percentage, type BreakdownRow, type BreakdownSort, type DaySpan } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { plainText } from '../../core/db/migrations/22-plain-values';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import type { Dimension } from './dimensions';
import { TOTALS_OVER_SPAN, type ListCount } from './running-totals';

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

/** With `is true`, PostgreSQL hashes the ids. As a join, this is a nested loop until a new domain has statistics. */
const idIsIn = (query: string): string => `(value_id in (select value_id ${query})) is true`;

/** The page's value ids, in order of name. */
function pageByName({ descending, after }: ListRequest): string {
  const [direction, past] = descending ? ['desc', '<'] : ['asc', '>'];
  const cursor = `select plain_value, value_id ${OF_THE_LIST} and value_id >= 0 and value_id = $afterId`;
  return `
    select value_id ${OF_THE_LIST} and plain_value is not null and ${idIsIn('from totals')}
       ${after ? `and (plain_value, value_id) ${past} (${cursor})` : ''}
     order by plain_value ${direction}, value_id ${direction} limit $limit`;
}

function listQuery(list: ListRequest): string {
  const { having, sort, descending, after, containing } = list;
  const [direction, past, minus] = descending ? ['desc', '<', '-'] : ['asc', '>', ''];
  const key =
    { value: '0', fraudRate: '"fakeClicks"::float8 / greatest("adClicks", 1)' }[sort as string] ?? `"${sort}"`;
  const found = idIsIn(`${OF_THE_LIST} and strpos(plain_value, ${plainText('$containing::text')}) > 0`);
  const pastCursor = `(key, "adClicks", ${minus}value_id) ${past} ($afterKey::float8, $afterClicks, ${minus}$afterId::integer)`;
  const byKey = `key ${direction}, "adClicks" ${direction}, value_id`;
  const [page, order] =
    sort === 'value'
      ? [`where ${idIsIn(`from (${pageByName(list)}) named`)}`, `plain_value ${direction}, value_id ${direction}`]
      : [`${after ? `where ${pastCursor}` : ''} order by ${byKey} limit $limit`, byKey];
  return `
    with totals as (
      select *, ${key} as key from (${TOTALS_OVER_SPAN}) totals where "${having}" > 0 ${containing ? `and ${found}` : ''})
    select value, value_id as "valueId", key, visits, "adClicks", "fakeClicks"
      from (select * from totals ${page}) page,
           lateral (select value, plain_value ${OF_THE_LIST} and value_id >= 0 and value_id = page.value_id limit 1) v
     order by ${order}`;
}

/** One dimension's values with their totals over any span, in order. */
export async function readList(
  { db }: Dependencies,
  list: ListRequest,
): Promise<{ row: BreakdownRow; position: ListPosition }[]> {
  const [afterKey, afterClicks, afterId] = list.after ?? [];
  const bind = {
    ...list,
    ...list.span,
    limit: Math.min(list.limit, Number.MAX_SAFE_INTEGER),
    afterKey,
    afterClicks,
    afterId,
  };
  const rows = await select<Omit<BreakdownRow, 'fraudRate'> & { key: number; valueId: number }>(
    db,
    listQuery(list),
    bind,
  );
  return rows.map(({ key, valueId, ...row }) => ({
    row: { ...row, fraudRate: percentage(row.fakeClicks, row.adClicks) },
    position: [key, row.adClicks, valueId],
  }));
}
