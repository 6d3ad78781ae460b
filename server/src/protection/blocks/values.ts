import { networkHolds, parseBlockValue, type BlockKind, type BlockValue } from '@clickweir/contract';
import { sortBy } from 'lodash-es';
import { invalidField } from '../../core/http/problem';
import { spanOf, valuesOf } from './spans';

export function readValue({ kind, value }: { kind: BlockKind; value: string }): BlockValue {
  const parsed = parseBlockValue(kind, value);
  if ('fault' in parsed) throw invalidField('value', parsed.fault);
  return parsed;
}

export function networkOf({ kind, value }: BlockValue): string | null {
  return kind === 'device' ? null : value;
}

export function holds(outer: BlockValue, inner: BlockValue): boolean {
  if (outer.kind !== 'range' || inner.kind === 'device') return outer.value === inner.value;
  return networkHolds(outer.value, inner.value);
}

/** The fewest values that cover `range` but for the holes, which lie inside it and do not overlap. */
export function rangeWithout(range: string, ...holes: string[]): BlockValue[] {
  const whole = spanOf(range);
  const gaps = sortBy(holes.map(spanOf), 'first');
  const firsts = [whole.first, ...gaps.map(({ last }) => last + 1n)];
  const lasts = gaps.map(({ first }) => first - 1n);
  return firsts.flatMap((first, index) => valuesOf({ ...whole, first, last: lasts[index] ?? whole.last }));
}
