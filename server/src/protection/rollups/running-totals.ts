/**
 * A list over any span is one subtraction: its totals through the last day, less those before the first. A row holds
 * a chunk of consecutive value ids as arrays, and a chunk has a row only for the days on which it changed.
 */
import { isAmong } from '../../core/db/is-among';
import { execute } from '../../core/db/sql';
import type { Dimension } from './dimensions';
import type { HeldTotals } from './state';

/** Stored rows depend on it. Larger chunks are read faster, and written more slowly. */
const CHUNK_SIZE = 128;
const COUNTS = ['visits', 'adClicks', 'fakeClicks'] as const;
const COLUMNS = ['visits', 'ad_clicks', 'fake_clicks'];
export type ListCount = (typeof COUNTS)[number];

const eachCount = (write: (column: string, name: string) => string): string =>
  COLUMNS.map((column, index) => write(column, `"${COUNTS[index]}"`)).join(', ');

const rowsOfChunk = (dimension: string): string => `
  select day, ${COLUMNS.join()} from running_totals r
   where r.domain_id = $domainId and r.dimension = ${dimension} and r.chunk = chunks.chunk`;
const LATEST = 'order by day desc limit 1';

const THROUGH_AND_BEFORE = `
  join lateral (${rowsOfChunk('$dimension')} and day between $from and $to ${LATEST}) through on true
  left join lateral (${rowsOfChunk('$dimension')} and day < $from ${LATEST}) before on true`;

/** It can be negative between a change of zone and its rebuild. */
const difference = (through: string, before: string): string => `greatest(${through} - coalesce(${before}, 0), 0)`;

export const LAST_CHUNK =
  'select max(chunk) from running_totals where domain_id = $domainId and dimension = $dimension';

/**
 * Each value id of `$dimension` with its counts from `$from` to `$to`, for one of so many shares of the chunks. Chunks
 * that did not change in those days are left out.
 */
export const shareOfTotals = (share: number, shares: number): string => `
  select value_id, ${eachCount((column, name) => `${difference(column, `${column}_before`)} as ${name}`)}
    from (select generate_series(chunk * ${CHUNK_SIZE}, (chunk + 1) * ${CHUNK_SIZE} - 1) as value_id,
                 ${eachCount((column) => `unnest(through.${column}) as ${column}`)},
                 ${eachCount((column) => `unnest(before.${column}) as ${column}_before`)}
            from (select generate_series(${share}, max, ${shares}) as chunk from (${LAST_CHUNK}) last) chunks
            ${THROUGH_AND_BEFORE}) ends`;

export const TOTALS_OVER_SPAN = shareOfTotals(0, 1);

const OWN_CELL = `[value_id % ${CHUNK_SIZE} + 1]`;

/** The same counts for the one `value_id` of the query around it. */
export const TOTALS_OF_VALUE = `
  select ${eachCount((column, name) => `${difference(`through.${column}${OWN_CELL}`, `before.${column}${OWN_CELL}`)} as ${name}`)}
    from (select value_id / ${CHUNK_SIZE} as chunk) chunks ${THROUGH_AND_BEFORE}`;

export const idIsIn = (from: string): string => isAmong('value_id', `select value_id ${from}`);

const sumOfArrays = (a: string, b: string): string =>
  `array(select coalesce(a, 0) + coalesce(b, 0) from (select unnest(${a}) as a, unnest(${b}) as b) pairs)`;

const ADD = `
  insert into running_totals (domain_id, dimension, chunk, day, ${COLUMNS.join()})
  select $domainId::uuid, dimension, chunk, greatest(day, $day::date),
         ${eachCount((column, name) => sumOfArrays(`stored.${column}`, `chunks.${name}`))}
    from jsonb_to_recordset($chunks::jsonb)
           as chunks(dimension text, chunk integer, ${eachCount((_, name) => `${name} integer[]`)}),
         lateral (select latest.* from (values (1)) always
                    left join (${rowsOfChunk('chunks.dimension')} and day <= $day ${LATEST}) latest on true
                  union all ${rowsOfChunk('chunks.dimension')} and day > $day and day <= $lastDay) stored
      on conflict (domain_id, dimension, chunk, day) do update set ${eachCount((column) => `${column} = excluded.${column}`)}`;

/** Adds one day's counts to the running totals of the days from that one through `lastDay`. */
export async function addToRunningTotals(
  { db, transaction, domainId }: HeldTotals,
  day: string,
  lastDay: string,
  added: (Record<ListCount, number> & { dimension: Dimension; valueId: number })[],
): Promise<void> {
  const chunks: Record<string, { dimension: Dimension; chunk: number } & Record<ListCount, number[]>> = {};
  for (const row of added) {
    const { dimension, valueId } = row;
    const chunk = Math.floor(valueId / CHUNK_SIZE);
    const arrays = (chunks[dimension + chunk] ??= { dimension, chunk, visits: [], adClicks: [], fakeClicks: [] });
    for (const count of COUNTS) arrays[count][valueId % CHUNK_SIZE] = row[count];
  }
  await execute(db, ADD, { domainId, day, lastDay, chunks: JSON.stringify(Object.values(chunks)) }, transaction);
}
