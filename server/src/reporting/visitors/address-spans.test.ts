import { isIP } from 'node:net';
import fc from 'fast-check';
import ipaddr from 'ipaddr.js';
import { expect, test } from 'vitest';
import { addressSpans } from './address-spans';

const numberOf = (ip: string) => ip.split('.').reduce((sum, octet) => sum * 256 + Number(octet), 0);

test('the start of an IPv4 address spans just the addresses whose text begins so', () => {
  fc.assert(
    fc.property(fc.ipV4(), fc.ipV4(), fc.integer({ min: 1, max: 15 }), (ip, other, length) => {
      const start = ip.slice(0, length);
      const isSpanned = (address: string) =>
        addressSpans(start).some(
          ([first, last]) => numberOf(first) <= numberOf(address) && numberOf(address) <= numberOf(last),
        );
      expect(isSpanned(ip)).toBe(true);
      expect(isSpanned(other)).toBe(other.startsWith(start));
    }),
  );
});

test.each(['73.24.95.63', '2804:14c::ab:1f', '2001:db8:1:2:3:4:5:6f'])('%s is found at each keystroke', (ip) => {
  const bytes = (address: string) => Buffer.from(ipaddr.parse(address).toByteArray());
  for (let length = 1; length <= ip.length; length += 1) {
    const spans = addressSpans(ip.slice(0, length)).filter(([first]) => isIP(first) === isIP(ip));
    const isSpanned = spans.some(
      ([first, last]) => bytes(first).compare(bytes(ip)) <= 0 && bytes(last).compare(bytes(ip)) >= 0,
    );
    expect(isSpanned, ip.slice(0, length)).toBe(true);
  }
});

test('any text gives only real addresses', () => {
  const text = fc.array(fc.constantFrom('0', '1', '25', '256', 'ffff', '.', '.', ':', '::', '/', '*', '%'));
  fc.assert(
    fc.property(text, (pieces) => addressSpans(pieces.join('')).flat().every(isIP)),
    { numRuns: 3000 },
  );
});
