import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isPublicAddress, networkHolds, parseBlockValue } from '../src';

describe('parseBlockValue', () => {
  it.each([
    ['ip', ' 203.0.113.9 ', 'ip', '203.0.113.9'],
    ['range', '203.0.113.9/32', 'ip', '203.0.113.9'],
    ['ip', '203.0.113.*', 'range', '203.0.113.0/24'],
    ['range', '203.0.113.77 / 26', 'range', '203.0.113.64/26'],
    ['ip', '2001:0DB8:0:0:0:0:0:0001', 'ip', '2001:db8::1'],
    ['ip', '2001:db8::1/128', 'ip', '2001:db8::1'],
    ['range', '2001:db8:4f:12::a1/64', 'range', '2001:db8:4f:12::/64'],
    ['ip', '::ffff:203.0.113.9', 'ip', '203.0.113.9'],
    ['range', '::ffff:203.0.113.9/120', 'range', '203.0.113.0/24'],
    ['device', '9F2C41D07AB35E68', 'device', '9f2c41d07ab35e68'],
  ])('reads the %s "%s" as the %s %s', (kind, typed, storedKind, value) => {
    expect(parseBlockValue(kind, typed)).toEqual({ kind: storedKind, value });
  });

  it.each([
    ['range', '198.51.100.0/16', 'range_too_wide'],
    ['range', '198.51.*.*', 'range_too_wide'],
    ['range', '2001:db8::/63', 'range_too_wide'],
    ['range', '198.51.100.0/33', 'invalid_range'],
    ['ip', '1', 'invalid_ip'],
    ['ip', '010.1.1.1', 'invalid_ip'],
    ['ip', '203.0.113.256', 'invalid_ip'],
    ['ip', '203.0.113.9.', 'invalid_ip'],
    ['ip', '2001:db8::1%eth0', 'invalid_ip'],
    ['ip', '192.168.1.5', 'private_address'],
    ['ip', '::1', 'private_address'],
    ['device', '203.0.113.9', 'invalid_device'],
  ])('refuses the %s "%s" as %s', (kind, typed, fault) => {
    expect(parseBlockValue(kind, typed)).toEqual({ fault });
  });

  it('gives a value that holds the typed address and reads back unchanged', () => {
    const v4 = fc.tuple(fc.ipV4(), fc.integer({ min: 24, max: 32 }));
    const v6 = fc.tuple(
      fc.ipV6().filter((ip) => !ip.includes('.')),
      fc.integer({ min: 64, max: 128 }),
    );
    fc.assert(
      fc.property(fc.oneof(v4, v6), ([ip, length]) => {
        const parsed = parseBlockValue('range', `${ip}/${length}`);
        fc.pre(isPublicAddress(ip) && !parsed.value?.startsWith('::'));
        expect(networkHolds(parsed.value, ip)).toBe(true);
        expect(parseBlockValue(parsed.kind, parsed.value)).toEqual(parsed);
      }),
    );
  });

  it('answers any text with a value or a fault', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0129af.:/* %') }), (text) => {
        expect(Object.keys(parseBlockValue('ip', text))[0]).toMatch(/^(kind|fault)$/);
      }),
      { numRuns: 2000 },
    );
  });
});
