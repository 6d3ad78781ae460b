import { isIP } from 'node:net';
import { addressOf } from '../../core/address';

/**
 * Both families on one 64-bit line: an IPv4 address is its own number, and an IPv6 address is its /64.
 * They cannot collide, since no visitor comes from `::/32`.
 */
export type AddressKey = bigint;

export interface Range<Value> {
  first: AddressKey;
  last: AddressKey;
  value: Value;
}

const IPV4_END = 1n << 32n;
/** Nobody is assigned more than this, so a wider range in a list is a fault. */
const WIDEST_PREFIX = { 4: 8, 6: 16 };

/** The key of a valid address. */
export function keyOf(ip: string): AddressKey {
  const address = addressOf(ip);
  if ('octets' in address) return BigInt(address.octets.reduce((number, octet) => number * 256 + octet));
  return address.parts.slice(0, 4).reduce((key, group) => (key << 16n) | BigInt(group), 0n);
}

/** Reads an address or a CIDR range. */
export function parseRange<Value>(text: string, value: Value): Range<Value> | null {
  const [, address = '', lengthText] = /^([\da-f:.]+)(?:\/(\d{1,3}))?$/i.exec(text) ?? [];
  const family = isIP(address);
  if (family !== 4 && family !== 6) return null;
  const bits = family === 4 ? 32 : 128;
  const length = Number(lengthText ?? bits);
  const key = keyOf(address);
  if (length < WIDEST_PREFIX[family] || length > bits || (family === 6 && key < IPV4_END)) return null;
  const hostMask = (1n << BigInt(Math.max(0, Math.min(bits, 64) - length))) - 1n;
  return { first: key & ~hostMask, last: key | hostMask, value };
}

/** Ranges in typed arrays, found by binary search. Where two overlap, the one that starts first keeps its part. */
export class RangeTable<Value> {
  private readonly firsts: BigUint64Array;
  private readonly lasts: BigUint64Array;
  private readonly values: Value[] = [];
  /** How many ranges were added, before neighbours merged. */
  entries = 0;
  ipv4Addresses = 0;

  constructor(capacity: number) {
    this.firsts = new BigUint64Array(capacity);
    this.lasts = new BigUint64Array(capacity);
  }

  static of<Value>(ranges: Range<Value>[]): RangeTable<Value> {
    const table = new RangeTable<Value>(ranges.length);
    for (const range of ranges.toSorted((a, b) => Number(a.first - b.first))) table.append(range);
    return table;
  }

  /** Ranges must come in the order of their starts. */
  append({ first, last, value }: Range<Value>): void {
    const count = this.values.length;
    const next = (this.lasts[count - 1] ?? -1n) + 1n;
    const start = first > next ? first : next;
    this.entries += 1;
    if (last < start) return;
    if (last < IPV4_END) this.ipv4Addresses += Number(last - start) + 1;
    if (count > 0 && start === next && this.values[count - 1] === value) {
      this.lasts[count - 1] = last;
    } else {
      this.firsts[count] = start;
      this.lasts[count] = last;
      this.values.push(value);
    }
  }

  find(key: AddressKey): Value | undefined {
    let low = 0;
    let high = this.values.length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      if (key < (this.firsts[middle] as AddressKey)) high = middle - 1;
      else if (key > (this.lasts[middle] as AddressKey)) low = middle + 1;
      else return this.values[middle];
    }
    return undefined;
  }
}

/** A table of CIDR ranges that are written in the source, separated by white space. */
export function rangeSet(cidrs: string): RangeTable<true> {
  return RangeTable.of(cidrs.split(/\s+/).flatMap((cidr) => parseRange(cidr, true as const) ?? []));
}
