import type { BreakdownRow, BreakdownSort, DaySpan } from '@clickweir/contract';
import { filter, max } from 'lodash-es';
import { Type, type Static } from 'typebox';
import { plainText } from '../../core/db/migrations/22-plain-values';
import { select } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import type { Dimension } from './dimensions';
import { firstInOrder } from './first-in-order';
import { readSlotTotals } from './running-sums';
import type { SlotTotals, SummedCount } from './slot-totals';

/** A row's sort key, its ad clicks and its slot. Its value could be too long for a cursor. */
export const ListPosition = Type.Tuple([Type.Number(), Type.Number(), Type.Integer({ minimum: 0, maximum: 1e9 })]);
export type ListPosition = Static<typeof ListPosition>;

export interface ListRequest {
  domainId: string;
  dimension: Dimension;
  /** Within the last 31 days. */
  span: DaySpan;
  /** Values with none of these in the span are left out. */
  having: SummedCount;
  sort: BreakdownSort;
  descending: boolean;
  limit: number;
  after?: ListPosition;
  containing?: string;
}

type SlotKey = (slot: number) => number;
type Named = { slot: number; value: string };

const VALUES = 'from list_values where domain_id = $domainId and dimension = $dimension';

/** Ad clicks settle ties, and then the slot. */
function comparing({ adClicks }: SlotTotals, key: SlotKey, sign: number): (a: number, b: number) => number {
  return (a, b) => sign * (key(a) - key(b) || adClicks(a) - adClicks(b)) || a - b;
}

async function chooseSlots({ db }: Dependencies, list: ListRequest, totals: SlotTotals): Promise<number[]> {
  if (!list.containing) return totals.slotsHaving(list.having);
  const sql = `select json_agg(slot) as slots ${VALUES} and strpos(plain_value, ${plainText('$containing::text')}) > 0`;
  const [found] = await select<{ slots: number[] | null }>(db, sql, { ...list });
  return found?.slots?.filter(totals[list.having]) ?? [];
}

function pageByName({ db }: Dependencies, list: ListRequest, slots: number[]): Promise<Named[]> {
  const pastLastSlot = (max(slots) ?? 0) + 1;
  const wanted = Buffer.alloc(pastLastSlot + 1);
  for (const slot of slots) wanted[slot] = 1;
  const [direction, past] = list.descending ? ['desc', '<'] : ['asc', '>'];
  const pastCursor = `and (plain_value, slot) ${past} (select plain_value, slot ${VALUES} and slot >= 0 and slot = $after)`;
  return select(
    db,
    `select slot, value ${VALUES} and plain_value is not null
        and get_byte($wanted, least(slot, $pastLastSlot)) > 0 ${list.after ? pastCursor : ''}
      order by plain_value ${direction}, slot ${direction} limit $limit`,
    { ...list, wanted, pastLastSlot, after: list.after?.[2], limit: Math.min(list.limit, slots.length) },
  );
}

async function pageByKey(
  { db }: Dependencies,
  list: ListRequest,
  slots: number[],
  totals: SlotTotals,
  key: SlotKey,
): Promise<Named[]> {
  const { after, limit } = list;
  const sign = list.descending ? -1 : 1;
  const isPastCursor = (slot: number): boolean =>
    !after || (sign * (key(slot) - after[0] || totals.adClicks(slot) - after[1]) || slot - after[2]) > 0;
  const compare = comparing(totals, key, sign);
  const sql = `select slot, value ${VALUES} and slot >= 0 and slot = any($page::integer[])`;
  const page = await select<Named>(db, sql, { ...list, page: firstInOrder(slots, limit, compare, isPastCursor) });
  return page.sort((a, b) => compare(a.slot, b.slot));
}

/** One dimension's values with their totals over a span, in order. */
export async function readList(
  deps: Dependencies,
  list: ListRequest,
): Promise<{ row: BreakdownRow; position: ListPosition }[]> {
  const { dimension, sort } = list;
  const totals = (await readSlotTotals(deps.db, { ...list, dimensions: [dimension] }))(dimension);
  const slots = await chooseSlots(deps, list, totals);
  const key = sort === 'value' ? undefined : totals[sort];
  const page = await (key ? pageByKey(deps, list, slots, totals, key) : pageByName(deps, list, slots));
  return page.map((named) => ({
    row: totals.rowOf(named),
    position: [key?.(named.slot) ?? 0, totals.adClicks(named.slot), named.slot],
  }));
}

/** The values with the most fake clicks in each of several lists, in two statements for all of them. */
export async function readMostFaked(
  { db }: Dependencies,
  lists: { domainId: string; dimensions: Dimension[]; span: DaySpan },
  limit: number,
): Promise<BreakdownRow[][]> {
  const totalsOf = await readSlotTotals(db, lists);
  const tops = lists.dimensions.map((dimension) => {
    const totals = totalsOf(dimension);
    const slots = firstInOrder(totals.slotsHaving('fakeClicks'), limit, comparing(totals, totals.fakeClicks, -1));
    return { dimension, totals, slots };
  });
  const names = await select<Named & { dimension: Dimension }>(
    db,
    `select dimension, slot, value from list_values
      where domain_id = $domainId and dimension = any($dimensions::text[]) and slot >= 0 and slot = any($slots::integer[])`,
    { ...lists, slots: tops.flatMap(({ slots }) => slots) },
  );
  return tops.map(({ dimension, totals, slots }) =>
    slots.flatMap((slot) => filter(names, { dimension, slot })).map((named) => totals.rowOf(named)),
  );
}
