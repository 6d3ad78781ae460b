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
