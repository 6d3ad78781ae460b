import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { times } from 'lodash-es';

export type AddressSpan = [first: string, last: string];

const FAMILIES = [
  { start: /^(\d{1,3}\.){0,3}\d{0,3}$/, separator: '.', groups: 4, radix: 10, largest: 0xff },
  { start: /^([0-9a-f]{1,4}:){0,7}[0-9a-f]{0,4}$/, separator: ':', groups: 8, radix: 16, largest: 0xffff },
];

/** The last group may be half typed: `203.0.1` begins `203.0.1.x`, `203.0.1x.x` and `203.0.1xx.x`. */
function spansStartingWith(text: string, family: (typeof FAMILIES)[number]): AddressSpan[] {
  const { start, separator, groups, radix, largest } = family;
  if (!text || !start.test(text)) return [];
  const whole = text.split(separator).map((group) => parseInt(group, radix));
  const begun = whole.pop() ?? NaN;
  if (whole.some((group) => group > largest)) return [];
  const address = (next: number, rest: number): string =>
    Array.from({ length: groups }, (_, index) => ([...whole, next][index] ?? rest).toString(radix)).join(separator);
  const span = (from: number, to: number): AddressSpan => [address(from, 0), address(Math.min(to, largest), largest)];

  if (Number.isNaN(begun)) return [span(0, largest)];
  const scales = begun === 0 ? [1] : [1, radix, radix ** 2, radix ** 3].filter((scale) => begun * scale <= largest);
  return scales.map((scale) => span(begun * scale, (begun + 1) * scale - 1));
}

/** In a half-typed IPv6 address, `::` can still stand for any number of groups. */
function withZerosWrittenOut(text: string): string[] {
  const [head = '', tail, ...rest] = text.split('::');
  if (tail === undefined || rest.length > 0) return [text];
  if (tail === '') return [`${head}:`];
  const [before, after] = [head ? head.split(':') : [], tail.split(':')];
  return times(8 - before.length - after.length, (extra) =>
    [...before, ...times(extra + 1, () => '0'), ...after].join(':'),
  );
}

/** The addresses that someone means by a range or the start of an address, in lower case. 73.24.95.6 starts 73.24.95.63. */
export function addressSpans(text: string): AddressSpan[] {
  const [address = '', length] = text.split('/');
  const family = address.includes('%') ? 0 : isIP(address);
  if (length !== undefined) {
    if (!family || !ipaddr.isValidCIDR(text)) return [];
    const kind = family === 4 ? ipaddr.IPv4 : ipaddr.IPv6;
    return [[kind.networkAddressFromCIDR(text).toString(), kind.broadcastAddressFromCIDR(text).toString()]];
  }
  const unmapped = text.replace(/^::ffff:(?=\d+\.)/, '').replace(/(\.\*)+$/, '.');
  return withZerosWrittenOut(unmapped).flatMap((typed) =>
    FAMILIES.flatMap((candidate) => spansStartingWith(typed, candidate)),
  );
}
