/** PostgreSQL tests the distinct values of a pack, and the clicks that have those are picked out here. */
import { map, range, snakeCase, union, without } from 'lodash-es';
import { select, type Bind } from '../../core/db/sql';
import type { Dependencies } from '../../core/dependencies';
import {
  countByValue,
  FAKE,
  fromBytes,
  VERDICT_BYTES,
  type Interval,
  type Numbers,
  type PackedField,
} from '../../protection/rollups/click-packs';
import { COLUMNS } from './columns';
import type { PackTest, ValueTest } from './scope';

/** What to read of each pack, beyond its verdicts. */
export interface PackParts {
  fields?: readonly PackedField[];
  withTimes?: boolean;
}

export interface MatchedPack extends Interval {
  /** The numbers of the clicks that pass, oldest first. */
  matches: Int32Array;
  verdicts: Numbers;
  times(): Numbers;
  /** The field's values, with `countByValue` of the matches. */
  countsOf(field: PackedField): { values: (string | null)[]; counts: Numbers };
}

type PackRow = Interval &
  Record<'verdicts' | 'times' | `${PackedField}${'Positions' | 'Counts'}`, Buffer> &
  Record<`${PackedField}Values`, (string | null)[]> &
  Record<`passing${number}`, Buffer>;

export const PACKS_WITHIN =
  'from click_packs where domain_id = $domainId and started_at >= $start and ended_at <= $end';

function valueTestsIn(test: PackTest): ValueTest[] {
  if ('tests' in test) return test.tests.flatMap(valueTestsIn);
  return 'field' in test ? [test] : [];
}

/** A byte for each of the pack's values, which is 1 where it passes. */
const passingValues = ({ field, sql }: ValueTest): string => `
  (select coalesce(string_agg(case when ${sql} then '\\x01'::bytea else '\\x00' end, ''), '')
     from (select unnest(${snakeCase(field)}_values) as ${COLUMNS[field]}) packed)`;

const IS_FAKE = Buffer.from(range(VERDICT_BYTES).map((verdict) => verdict & FAKE));
const IS_VALID = IS_FAKE.map((isFake) => 1 - isFake);

/** A byte for each click, which is 1 where it passes, or one answer for them all. */
type Passes = Uint8Array | boolean;

// The loops below run over millions of numbers, for which they are several times as fast as `map` and `filter`.

function lookUp(positions: Numbers, passing: Uint8Array): Passes {
  if (!passing.includes(0) || !passing.includes(1)) return passing.includes(1);
  const passes = new Uint8Array(positions.length);
  for (let click = 0; click < passes.length; click += 1) passes[click] = passing[positions[click] as number] as number;
  return passes;
}

function combine(isAnd: boolean, one: Passes, other: Passes): Passes {
  if (typeof one === 'boolean') return one === isAnd ? other : one;
  if (typeof other === 'boolean') return combine(isAnd, other, one);
  for (let click = 0; click < one.length; click += 1) {
    if (isAnd) (one[click] as number) &= other[click] as number;
    else (one[click] as number) |= other[click] as number;
  }
  return one;
}

function numbersOf(passes: Passes, size: number): Int32Array {
  if (passes === false) return new Int32Array();
  const [bytes, numbers] = [passes === true ? new Uint8Array(size).fill(1) : passes, new Int32Array(size)];
  let count = 0;
  for (let click = 0; click < size; click += 1) {
    numbers[count] = click;
    count += bytes[click] as number;
  }
  return numbers.subarray(0, count);
}

function match(row: PackRow, test: PackTest): MatchedPack {
  const [size, valueTests] = [row.verdicts.length, valueTestsIn(test)];
  const positionsOf = (field: PackedField): Numbers => fromBytes(row[`${field}Positions`], size);
  function passes(part: PackTest, verdicts: Numbers): Passes {
    if ('field' in part) return lookUp(positionsOf(part.field), row[`passing${valueTests.indexOf(part)}`] as Buffer);
    if ('fake' in part) return lookUp(verdicts, part.fake ? IS_FAKE : IS_VALID);
    const isAnd = part.operator === 'and';
    return part.tests.reduce<Passes>((all, each) => combine(isAnd, all, passes(each, verdicts)), isAnd);
  }
  const verdicts = fromBytes(row.verdicts, size);
  const matches = numbersOf(passes(test, verdicts), size);

  function countsOf(field: PackedField): ReturnType<MatchedPack['countsOf']> {
    const values = row[`${field}Values`];
    if (valueTests.length > 0)
      return { values, counts: countByValue(values.length, positionsOf(field), verdicts, matches) };
    const wanted = numbersOf(passes(test, Uint8Array.of(0, FAKE)), 2);
    const counts = fromBytes(row[`${field}Counts`], values.length * 2);
    for (const verdict of without([0, FAKE], ...wanted)) {
      for (let index = verdict; index < counts.length; index += 2) counts[index] = 0;
    }
    return { values, counts };
  }
  return { start: row.start, end: row.end, matches, verdicts, times: () => fromBytes(row.times, size), countsOf };
}

/** The packs that lie within the bound `start` and `end`, oldest first. */
export async function readPacks(
  { db }: Dependencies,
  bind: Bind,
  test: PackTest,
  { fields = [], withTimes }: PackParts,
): Promise<MatchedPack[]> {
  const valueTests = valueTestsIn(test);
  // Unless values are tested, the stored counts serve, and are far shorter than the positions.
  const [counted, positioned] = valueTests.length === 0 ? [fields, []] : [[], union(fields, map(valueTests, 'field'))];
  const columns = [
    'started_at as start, ended_at as end, verdicts',
    ...(withTimes ? ['times'] : []),
    ...fields.map((field) => `to_json(${snakeCase(field)}_values) as "${field}Values"`),
    ...counted.map((field) => `${snakeCase(field)}_counts as "${field}Counts"`),
    ...positioned.map((field) => `${snakeCase(field)}_positions as "${field}Positions"`),
    ...valueTests.map((each, index) => `${passingValues(each)} as passing${index}`),
  ];
  const packs = `select * ${PACKS_WITHIN} order by ended_at`;
  const rows = await select<PackRow>(db, `select ${columns.join()} from (${packs}) packs order by ended_at`, bind);

  return rows.map((row) => match(row, test));
}
