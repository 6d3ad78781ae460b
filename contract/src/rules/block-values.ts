import ipaddr from 'ipaddr.js';
import type { BlockKind } from '../api/block-values';
import type { BlockValueFault } from '../api/blocks';
import { unwrapIpv4 } from './embedded-ipv4';

type Address = ipaddr.IPv4 | ipaddr.IPv6;

export interface BlockValue {
  kind: BlockKind;
  /** Canonical: lower case, shortest form, host bits cleared, and no `/32` or `/128`. */
  value: string;
}
export type ParsedBlockValue = BlockValue | { fault: BlockValueFault };

const BITS = { ipv4: { address: 32, widestRange: 24 }, ipv6: { address: 128, widestRange: 64 } } as const;
const DOTTED_QUAD = /^((25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(\.(?!$)|$)){4}$/;
const DEVICE_FINGERPRINT = /^[0-9a-f]{16}$/;
// Documentation addresses are left out on purpose: they count as public.
const NON_PUBLIC = new Set([
  'unspecified',
  'broadcast',
  'multicast',
  'linkLocal',
  'loopback',
  'carrierGradeNat',
  'private',
  'uniqueLocal',
]);

/** Stricter than ipaddr.js alone, which takes `1` for an address, `010` for octal, and a `%zone`. */
function parseAddress(text: string): Address | null {
  if (DOTTED_QUAD.test(text)) return ipaddr.IPv4.parse(text);
  if (!/^[0-9a-f:.]{2,45}$/.test(text) || !ipaddr.IPv6.isValid(text)) return null;
  const tail = text.slice(text.lastIndexOf(':') + 1);
  return tail.includes('.') && !DOTTED_QUAD.test(tail) ? null : ipaddr.process(text);
}

/** Whether a valid address can belong to a visitor on the internet. */
export function isPublicAddress(ip: string): boolean {
  return !NON_PUBLIC.has(ipaddr.process(ip).range());
}

/** The canonical range of `prefixLength` bits around a valid address. */
export function rangeAround(ip: string, prefixLength: number): string {
  const family = ip.includes(':') ? ipaddr.IPv6 : ipaddr.IPv4;
  return `${family.networkAddressFromCIDR(`${ip}/${prefixLength}`).toString()}/${prefixLength}`;
}

/** Reads a value as someone typed it. Between `ip` and `range` the text decides, so `a.b.c.d/32` is an address. */
export function parseBlockValue(kind: BlockKind, typed: string): ParsedBlockValue {
  const text = typed.trim().toLowerCase();
  if (kind === 'device') return DEVICE_FINGERPRINT.test(text) ? { kind, value: text } : { fault: 'invalid_device' };

  const invalid = { fault: kind === 'range' || /[/*]/.test(text) ? 'invalid_range' : 'invalid_ip' } as const;
  if (/^\d+\.(\d+|\*)\.\*\.\*$/.test(text)) return { fault: 'range_too_wide' };
  const [, addressText = '', lengthText] =
    /^([^\s/]+)(?:\s*\/\s*(\d{1,3}))?$/.exec(text.replace(/\.\*$/, '.0/24')) ?? [];
  const address = parseAddress(addressText);
  if (!address) return invalid;

  const bits = BITS[address.kind()];
  const mappedBits = address.kind() === 'ipv4' && addressText.includes(':') ? 96 : 0;
  const length = lengthText === undefined ? bits.address : Number(lengthText) - mappedBits;
  if (length > bits.address) return invalid;
  if (length < bits.widestRange) return { fault: 'range_too_wide' };
  const isOneIpv6 = length === bits.address && address instanceof ipaddr.IPv6;
  const ip = (isOneIpv6 ? unwrapIpv4(address) : address).toString();
  if (!isPublicAddress(ip)) return { fault: 'private_address' };
  return length === bits.address ? { kind: 'ip', value: ip } : { kind: 'range', value: rangeAround(ip, length) };
}

function toCidr(value: string): [Address, number] {
  if (value.includes('/')) return ipaddr.parseCIDR(value);
  const address = ipaddr.parse(value);
  return [address, BITS[address.kind()].address];
}

/** Whether every address of `inner` lies in `outer`. Both are canonical addresses or ranges. */
export function networkHolds(outer: string, inner: string): boolean {
  const [outerAddress, outerLength] = toCidr(outer);
  const [innerAddress, innerLength] = toCidr(inner);
  const isComparable = outerAddress.kind() === innerAddress.kind() && outerLength <= innerLength;
  return isComparable && innerAddress.match(outerAddress, outerLength);
}

/** Whether the value of a block or an allowlist entry covers a canonical address, range or device fingerprint. */
export function covers(value: string, target: string): boolean {
  return value === target || (value.includes('/') && /[.:]/.test(target) && networkHolds(value, target));
}
