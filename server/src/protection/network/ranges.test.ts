import { BlockList } from 'node:net';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keyOf, parseRange, rangeSet, RangeTable } from './ranges';

// From a small corner of each family, so that ranges overlap and touch.
const small = fc.integer({ min: 0, max: 1023 });
const families = {
  ipv4: { address: small.map((n) => `198.18.${n >> 8}.${n & 255}`), length: fc.integer({ min: 23, max: 32 }) },
  ipv6: { address: small.map((n) => `2001:db8:0:${n.toString(16)}::1`), length: fc.integer({ min: 55, max: 64 }) },
} as const;

test.each(['ipv4', 'ipv6'] as const)("a table of %s ranges agrees with Node's BlockList", (family) => {
  const { address, length } = families[family];
  fc.assert(
    fc.property(fc.array(fc.tuple(address, length)), fc.array(address, { minLength: 20 }), (ranges, probes) => {
      const reference = new BlockList();
      for (const [ip, bits] of ranges) reference.addSubnet(ip, bits, family);
      const table = rangeSet(ranges.map((range) => range.join('/')).join(' '));
      for (const ip of [...probes, ...ranges.map(([start]) => start)]) {
        expect(table.find(keyOf(ip)) ?? false).toBe(reference.check(ip, family));
      }
    }),
  );
});

test('neighbours with different values stay apart, and an overlap counts once', () => {
  const table = RangeTable.of([
    parseRange('192.0.2.128/25', 'upper')!,
    parseRange('192.0.2.0/25', 'lower')!,
    parseRange('192.0.2.8/30', 'lower')!,
  ]);
  const probes = ['192.0.1.255', '192.0.2.0', '192.0.2.127', '192.0.2.128', '192.0.2.255', '192.0.3.0'];
  expect(probes.map((ip) => table.find(keyOf(ip)))).toEqual([undefined, 'lower', 'lower', 'upper', 'upper', undefined]);
  expect(table).toMatchObject({ entries: 3, ipv4Addresses: 256 });
});

test.each(['', '1', '8.8.8', '010.1.1.1', '1.2.3.4/33', '0.0.0.0/0', '2000::/3', '::1', 'fe80::1%eth0', '<html>'])(
  '"%s" is no range',
  (text) => expect(parseRange(text, true)).toBeNull(),
);
