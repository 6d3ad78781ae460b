import { isIP } from 'node:net';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addressSpans } from './address-spans';

const numberOf = (ip: string) => ip.split('.').reduce((sum, octet) => sum * 256 + Number(octet), 0);

test('the start of an IPv4 address spans just the addresses whose text begins so', () => {
  fc.assert(
    fc.property(fc.ipV4(), fc.ipV4(), fc.integer({ min: 1, max: 12 }), (ip, other, length) => {
      const start = ip.slice(0, length);
      fc.pre(!isIP(start));
      const isSpanned = (address: string) =>
        addressSpans(start).some(
          ([first, last]) => numberOf(first) <= numberOf(address) && numberOf(address) <= numberOf(last),
        );
      expect(isSpanned(ip)).toBe(true);
      expect(isSpanned(other)).toBe(other.startsWith(start));
    }),
  );
});

test('any text gives only real addresses', () => {
  const text = fc.array(fc.constantFrom('0', '1', '25', '256', 'ffff', '.', '.', ':', '::', '/', '*', '%'));
  fc.assert(
    fc.property(text, (pieces) => addressSpans(pieces.join('')).flat().every(isIP)),
    { numRuns: 3000 },
  );
});
