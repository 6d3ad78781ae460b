/**
 * A list over any range is one subtraction: its running sums through the last day, less those before the first. Each
 * value has a slot, and the sums of many slots are packed into one row, so 50,000 values are a few hundred rows.
 * A chunk has a row only for the days on which it changed.
 */
import { addDays, type DaySpan } from '@clickweir/contract';
import { groupBy, max } from 'lodash-es';
import type { Sequelize, Transaction } from 'sequelize';
import { execute, select } from '../../core/db/sql';
import type { Dimension } from './dimensions';
import { COUNTS_PER_SLOT, SlotTotals } from './slot-totals';
import type { HeldTotals } from './state';

/** Two versions of a full chunk fit one page, so PostgreSQL updates it in place and the table does not bloat. */
export const SLOTS_PER_CHUNK = 320;
const COUNT_BYTES = 4;
const SLOT_BYTES = COUNTS_PER_SLOT * COUNT_BYTES;

export interface SlotAmounts {
  dimension: Dimension;
  slot: number;
  /** The first three are summed. */
  counts: number[];
}

interface Chunk {
  dimension: Dimension;
  chunk: number;
  day: string;
  sums: Buffer;
}

const OF_THE_CHUNK = `
  select day, sums from running_totals r
   where r.domain_id = $domainId and r.dimension = wanted.dimension and r.chunk = wanted.chunk`;
const latestBy = (day: string): string => `${OF_THE_CHUNK} and day <= ${day} order by day desc limit 1`;

/** Sums wrap around at 32 bits, which leaves their differences right. */
function plus(sums: Buffer | undefined, amounts: SlotAmounts[]): Buffer {
  const offsetOf = ({ slot }: SlotAmounts): number => (slot % SLOTS_PER_CHUNK) * SLOT_BYTES;
  const changed = Buffer.alloc(Math.max(sums?.length ?? 0, ...amounts.map((each) => offsetOf(each) + SLOT_BYTES)));
  sums?.copy(changed);
  for (const each of amounts) {
    for (let count = 0; count < COUNTS_PER_SLOT; count += 1) {
      const offset = offsetOf(each) + count * COUNT_BYTES;
      changed.writeInt32BE((changed.readInt32BE(offset) + (each.counts[count] ?? 0)) | 0, offset);
    }
  }
  return changed;
}

/** Adds one day's amounts to the sums of the days from that one through `lastDay`. */
export async function addToSums(
  totals: HeldTotals,
  day: string,
  lastDay: string,
  amounts: SlotAmounts[],
): Promise<void> {
  const { db, transaction, domainId } = totals;
  const touched = new Map<string, Pick<Chunk, 'dimension' | 'chunk'> & { amounts: SlotAmounts[] }>();
  for (const each of amounts) {
    const chunk = Math.floor(each.slot / SLOTS_PER_CHUNK);
    const group = touched.get(each.dimension + chunk) ?? { dimension: each.dimension, chunk, amounts: [] };
    touched.set(each.dimension + chunk, group);
    group.amounts.push(each);
  }
  const stored = await select<Chunk>(
    db,
    `select * from json_to_recordset($wanted::json) as wanted(dimension text, chunk integer),
                   lateral ((${latestBy('$day')}) union all ${OF_THE_CHUNK} and day > $day and day <= $lastDay) stored`,
    { domainId, day, lastDay, wanted: JSON.stringify([...touched.values()], ['dimension', 'chunk']) },
    transaction,
  );
  const storedOf = groupBy(stored, ({ dimension, chunk }) => dimension + chunk);
  const changed = [...touched].flatMap(([key, { amounts, ...chunk }]) => {
    const sumsByDay = new Map<string, Buffer | undefined>([[day, undefined]]);
    for (const row of storedOf[key] ?? []) sumsByDay.set(row.day < day ? day : row.day, row.sums);
    return [...sumsByDay].map(([day, sums]) => ({ ...chunk, day, sums: plus(sums, amounts).toString('base64') }));
  });
  await execute(
    db,
    `insert into running_totals (domain_id, dimension, chunk, day, sums)
     select $domainId::uuid, dimension, chunk, day, decode(sums, 'base64')
       from json_to_recordset($changed::json) as changed(dimension text, chunk integer, day date, sums text)
         on conflict (domain_id, dimension, chunk, day) do update set sums = excluded.sums`,
    { domainId, changed: JSON.stringify(changed) },
    transaction,
  );
}

type SignedChunk = Omit<Chunk, 'day'> & { sign: number };

function combine(chunks: SignedChunk[]): SlotTotals {
  const startOf = (chunk: number): number => chunk * SLOTS_PER_CHUNK * COUNTS_PER_SLOT;
  const counts = new Int32Array(max(chunks.map(({ chunk, sums }) => startOf(chunk) + sums.length / COUNT_BYTES)) ?? 0);
  for (const { chunk, sign, sums } of chunks) {
    const { buffer, byteOffset, length } = sums;
    const view = new DataView(buffer, byteOffset, length);
    for (let offset = 0, index = startOf(chunk); offset < length; offset += COUNT_BYTES, index += 1) {
      counts[index] = (counts[index] ?? 0) + Math.imul(sign, view.getInt32(offset));
    }
  }
  return new SlotTotals(counts);
}

/** Reads some of a domain's lists over a span in one statement. */
export async function readSlotTotals(
  db: Sequelize,
  { domainId, dimensions, span }: { domainId: string; dimensions: Dimension[]; span: DaySpan },
  transaction?: Transaction,
): Promise<(dimension: Dimension) => SlotTotals> {
  const chunks = await select<SignedChunk>(
    db,
    `select dimension, chunk, sign, sums
       from (select named as dimension,
                    generate_series(0, (select max(chunk) from running_totals
                                         where domain_id = $domainId and dimension = named)) as chunk
               from unnest($dimensions::text[]) named) wanted,
            (values (1, $to::date), (-1, $dayBefore::date)) ends (sign, through),
            lateral (${latestBy('through')}) stored`,
    { domainId, dimensions, to: span.to, dayBefore: addDays(span.from, -1) },
    transaction,
  );
  return (wanted) => combine(chunks.filter(({ dimension }) => dimension === wanted));
}
