import { percentage, type BreakdownRow, type BreakdownSort, type DaySpan } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { select } from '../db/sql';
import type { Parts } from '../parts';
import type { Dimension } from './dimensions';
import { totalBetween, type RunningColumn } from './running-sums';

export const ListPosition = Type.Tuple([Type.Number(), Type.Number(), Type.String()]);
export type ListPosition = Static<typeof ListPosition>;

export interface ListRequest {
  domainId: string;
  dimension: Dimension;
  /** Within the last 31 days. */
  span: DaySpan;
  /** Values with none of these in the span are left out. */
  having: RunningColumn;
  sort: BreakdownSort;
  descending: boolean;
  limit: number | null;
  after?: ListPosition;
  containing?: string;
}

const total = (column: RunningColumn): string => totalBetween(column, '$from::date', '$to::date');

/** What each sort goes by, and what settles its ties before the value does. */
const SORT_KEYS: Record<BreakdownSort, [string, string]> = {
  fakeClicks: [total('fake_clicks'), total('ad_clicks')],
  fraudRate: [`${total('fake_clicks')}::float8 / greatest(${total('ad_clicks')}, 1)`, total('ad_clicks')],
  adClicks: [total('ad_clicks'), '0'],
  visits: [total('visits'), '0'],
  value: ['0', '0'],
};

/** One dimension's values with their totals over a span, in order. */
export async function readList(
  { db }: Parts,
  { span, having, sort, descending, after, ...request }: ListRequest,
): Promise<{ row: BreakdownRow; position: ListPosition }[]> {
  const [first, second] = SORT_KEYS[sort].map((key) => (descending ? `-(${key})` : key));
  const byName = sort === 'value';
  const pastPosition = byName
    ? `value ${descending ? '<' : '>'} $value`
    : `(${first}, ${second}, value) > ($first::float8, $second::float8, $value)`;
  const conditions = [
    'domain_id = $domainId and dimension = $dimension and last_day >= $from::date',
    having === 'fake_clicks' && 'ever_fake',
    request.containing && 'strpos(value, $containing) > 0',
    after && pastPosition,
    `${total(having)} > 0`,
  ];
  const rows = await select<Omit<BreakdownRow, 'fraudRate'> & { first: number; second: number }>(
    db,
    `select value, ${first} as first, ${second} as second, greatest(${total('visits')}, 0) as visits,
            greatest(${total('ad_clicks')}, 0) as "adClicks", greatest(${total('fake_clicks')}, 0) as "fakeClicks"
       from running_totals r
      where ${conditions.filter(Boolean).join(' and ')}
      order by ${byName ? `value ${descending ? 'desc' : 'asc'}` : 'first, second, value'}
      limit $limit`,
    { ...request, ...span, first: after?.[0], second: after?.[1], value: after?.[2] },
  );
  return rows.map(({ first, second, ...row }) => ({
    row: { ...row, fraudRate: percentage(row.fakeClicks, row.adClicks) },
    position: [first, second, row.value],
  }));
}
