import { percentage, type BreakdownRow, type BreakdownSort, type DaySpan } from '@clickweir/contract';
import { Type, type Static } from 'typebox';
import { select } from '../db/sql';
import type { Parts } from '../parts';
import type { Dimension } from './dimensions';
import { firstInOrder } from './first-in-order';
import { COUNTS_PER_SLOT, readSlotTotals, SUMMED } from './running-sums';

/** A row's two sort keys and its slot. Its value could be too long for a cursor. */
export const ListPosition = Type.Tuple([Type.Number(), Type.Number(), Type.Integer({ minimum: 0, maximum: 1e9 })]);
export type ListPosition = Static<typeof ListPosition>;

export interface ListRequest {
  domainId: string;
  dimension: Dimension;
  /** Within the last 31 days. */
  span: DaySpan;
  /** Values with none of these in the span are left out. */
  having: keyof typeof SUMMED;
  sort: BreakdownSort;
  descending: boolean;
  limit: number;
  after?: ListPosition;
  containing?: string;
}

type SlotKey = (slot: number) => number;
type Named = { slot: number; value: string };

const VALUES = 'from list_values where domain_id = $domainId and dimension = $dimension';

function selectValues<Row extends object>({ db }: Parts, list: ListRequest, sql: string, bind: object): Promise<Row[]> {
  return select(db, sql, { ...bind, domainId: list.domainId, dimension: list.dimension });
}

async function findSlots(parts: Parts, list: ListRequest, containing: string): Promise<number[]> {
  const sql = `select json_agg(slot) as slots ${VALUES} and strpos(value, $containing) > 0`;
  return (await selectValues<{ slots: number[] | null }>(parts, list, sql, { containing }))[0]?.slots ?? [];
}

function pageByName(parts: Parts, list: ListRequest, slots: number[], slotCount: number): Promise<Named[]> {
  const wanted = Buffer.alloc(slotCount + 1);
  for (const slot of slots) wanted[slot] = 1;
  const [direction, past] = list.descending ? ['desc', '<'] : ['asc', '>'];
  return selectValues(
    parts,
    list,
    `select slot, value ${VALUES}
        and get_byte($wanted, least(slot, $slotCount)) > 0 ${list.after ? `and value ${past} (select value ${VALUES} and slot >= 0 and slot = $after)` : ''}
      order by value ${direction} limit $limit`,
    { wanted, slotCount, after: list.after?.[2], limit: Math.min(list.limit, slots.length) },
  );
}

async function pageByKeys(
  parts: Parts,
  list: ListRequest,
  slots: number[],
  [first, second]: [SlotKey, SlotKey],
): Promise<Named[]> {
  const { after, limit } = list;
  const sign = list.descending ? -1 : 1;
  const left = after
    ? slots.filter((slot) => (sign * (first(slot) - after[0] || second(slot) - after[1]) || slot - after[2]) > 0)
    : slots;
  const compare = (a: number, b: number): number => sign * (first(a) - first(b) || second(a) - second(b)) || a - b;
  const page = firstInOrder(left, limit, compare);
  if (page.length === 0) return [];
  const sql = `select slot, value ${VALUES} and slot >= 0 and slot = any($page::integer[])`;
  return (await selectValues<Named>(parts, list, sql, { page })).sort((a, b) => compare(a.slot, b.slot));
}

/** One dimension's values with their totals over a span, in order. */
export async function readList(
  parts: Parts,
  list: ListRequest,
): Promise<{ row: BreakdownRow; position: ListPosition }[]> {
  const counts = await readSlotTotals(parts.db, list, list.span);
  const slotCount = counts.length / COUNTS_PER_SLOT;
  const count = (slot: number, which: number): number => Math.max(0, counts[slot * COUNTS_PER_SLOT + which] ?? 0);
  const visits: SlotKey = (slot) => count(slot, SUMMED.visits);
  const adClicks: SlotKey = (slot) => count(slot, SUMMED.adClicks);
  const fakeClicks: SlotKey = (slot) => count(slot, SUMMED.fakeClicks);
  const fraudRate: SlotKey = (slot) => fakeClicks(slot) / (adClicks(slot) || 1);
  const key = { visits, adClicks, fakeClicks, fraudRate, value: () => 0 }[list.sort];

  const having = SUMMED[list.having];
  const present: number[] = [];
  for (let slot = 0; slot < slotCount; slot += 1) if (count(slot, having) > 0) present.push(slot);
  const found = list.containing && (await findSlots(parts, list, list.containing));
  const slots = found ? found.filter((slot) => count(slot, having) > 0) : present;
  const byName = list.sort === 'value';
  const page = await (byName
    ? pageByName(parts, list, slots, slotCount)
    : pageByKeys(parts, list, slots, [key, adClicks]));
  return page.map(({ slot, value }) => ({
    row: {
      value,
      visits: visits(slot),
      adClicks: adClicks(slot),
      fakeClicks: fakeClicks(slot),
      fraudRate: percentage(fakeClicks(slot), adClicks(slot)),
    },
    position: [key(slot), adClicks(slot), slot],
  }));
}
