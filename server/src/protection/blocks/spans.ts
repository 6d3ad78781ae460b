import type { BlockValue } from '@clickweir/contract';
import ipaddr from 'ipaddr.js';

/** Consecutive addresses as numbers. `bits` is 32 for IPv4, and 128 for IPv6. */
export interface Span {
  bits: number;
  first: bigint;
  last: bigint;
}

const sizeOf = (hostBits: number): bigint => 1n << BigInt(hostBits);

/** The span of a valid address, or of a valid range in CIDR notation. */
export function spanOf(value: string): Span {
  const [address = '', length] = value.split('/');
  const bytes = Buffer.from(ipaddr.parse(address).toByteArray());
  const bits = bytes.length * 8;
  const size = sizeOf(bits - Number(length ?? bits));
  const first = (BigInt(`0x${bytes.toString('hex')}`) / size) * size;
  return { bits, first, last: first + size - 1n };
}

export function addressOf(number: bigint, bits: number): string {
  const bytes = Buffer.from(number.toString(16).padStart(bits / 4, '0'), 'hex');
  return ipaddr.fromByteArray([...bytes]).toString();
}

/** The fewest addresses and ranges that cover exactly this span. */
export function valuesOf({ bits, first, last }: Span): BlockValue[] {
  const values: BlockValue[] = [];
  for (let next = first; next <= last;) {
    let hostBits = 0;
    while (next % sizeOf(hostBits + 1) === 0n && next + sizeOf(hostBits + 1) <= last + 1n) hostBits += 1;
    const address = addressOf(next, bits);
    values.push(hostBits ? { kind: 'range', value: `${address}/${bits - hostBits}` } : { kind: 'ip', value: address });
    next += sizeOf(hostBits);
  }
  return values;
}
