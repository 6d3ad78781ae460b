import { networkHolds, parseBlockValue, rangeAround, type BlockKind, type BlockValue } from '@clickweir/contract';
import ipaddr from 'ipaddr.js';
import { invalidField } from '../http/problem';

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

/** Finds the values that overlap another without comparing it to them all: no range reaches past its /24 or /64. */
export class ValueIndex<Item extends BlockValue> {
  private readonly groups = new Map<string, Item[]>();

  constructor(items: Item[]) {
    for (const item of items) this.add(item);
  }

  add(item: Item): void {
    this.groupOf(item).push(item);
  }

  overlapping(value: BlockValue): Item[] {
    return this.groupOf(value).filter((item) => holds(item, value) || holds(value, item));
  }

  private groupOf({ kind, value }: BlockValue): Item[] {
    const key = kind === 'device' ? value : rangeAround(value.replace(/\/.*/, ''), value.includes(':') ? 64 : 24);
    const group = this.groups.get(key) ?? [];
    this.groups.set(key, group);
    return group;
  }
}

/** The fewest values that cover `range` but for `hole`, which lies inside it. */
export function rangeWithout(range: string, hole: string): BlockValue[] {
  const [holeAddress = '', holeLength] = hole.split('/');
  const bytes = ipaddr.parse(holeAddress).toByteArray();
  const addressBits = bytes.length * 8;
  const pieces: BlockValue[] = [];
  // Each step halves what is left, and keeps the half that the hole is not in.
  for (let bit = ipaddr.parseCIDR(range)[1]; bit < Number(holeLength ?? addressBits); bit += 1) {
    const flipped = bytes.map((byte, index) => (index === bit >> 3 ? byte ^ (0x80 >> (bit % 8)) : byte));
    const otherHalf = ipaddr.fromByteArray(flipped).toString();
    const isAddress = bit + 1 === addressBits;
    pieces.push(
      isAddress ? { kind: 'ip', value: otherHalf } : { kind: 'range', value: rangeAround(otherHalf, bit + 1) },
    );
  }
  return pieces;
}
