import type { BlockValue } from '@clickweir/contract';
import ipaddr from 'ipaddr.js';
import { sortedIndexBy } from 'lodash-es';

/** The bits that all of a value's addresses share. One value holds another when its bits begin the other's. */
function bitsOf({ kind, value }: BlockValue): string {
  if (kind === 'device') return `device ${value}`;
  const [text = '', length = Infinity] = value.split('/');
  const address = ipaddr.parse(text);
  const bits = address.toByteArray().map((byte) => byte.toString(2).padStart(8, '0'));
  return `${address.kind()} ${bits.join('').slice(0, Number(length))}`;
}

/** Finds what overlaps a value by binary search. It keeps only the items that no other one holds, so none overlap. */
export class ValueIndex<Item extends BlockValue> {
  private readonly sorted: { bits: string; item: Item }[] = [];

  constructor(items: Item[]) {
    for (const item of items) this.add(item);
  }

  add(item: Item): void {
    const { bits, place, around } = this.locate(item);
    if (around) return;
    this.sorted.splice(place, this.countInside(bits, place), { bits, item });
  }

  /** The item that equals the value or holds it. */
  holding(value: BlockValue): Item | undefined {
    return this.locate(value).around;
  }

  /** The item that holds the value, or else one that lies inside it. */
  overlapping(value: BlockValue): Item | undefined {
    return this.holding(value) ?? this.inside(value)[0];
  }

  /** The items that equal the value or lie inside it. */
  inside(value: BlockValue): Item[] {
    const { bits, place } = this.locate(value);
    return this.sorted.slice(place, place + this.countInside(bits, place)).map(({ item }) => item);
  }

  private countInside(bits: string, place: number): number {
    let count = 0;
    while (this.sorted[place + count]?.bits.startsWith(bits)) count += 1;
    return count;
  }

  private locate(value: BlockValue): { bits: string; place: number; around?: Item } {
    const bits = bitsOf(value);
    const place = sortedIndexBy<{ bits: string }>(this.sorted, { bits }, (entry) => entry.bits);
    const around = [this.sorted[place - 1], this.sorted[place]].find((entry) => entry && bits.startsWith(entry.bits));
    return { bits, place, around: around?.item };
  }
}
