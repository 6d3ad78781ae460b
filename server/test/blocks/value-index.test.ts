import { parseBlockValue } from '@clickweir/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ValueIndex } from '../../src/protection/blocks/value-index';
import { holds } from '../../src/protection/blocks/values';

const value = fc.oneof(
  fc.tuple(fc.nat(255), fc.nat(6)).map(([last, free]) => parseBlockValue('ip', `192.0.2.${last}/${32 - free}`)),
  fc.tuple(fc.nat(99), fc.nat(6)).map(([last, free]) => parseBlockValue('ip', `c000:200::${last}/${128 - free}`)),
  fc.nat(3).map((digit) => parseBlockValue('device', String(digit).repeat(16))),
);

it('finds what a comparison with every item finds', () => {
  fc.assert(
    fc.property(fc.array(value, { maxLength: 40, size: 'max' }), value, (items, sought) => {
      const index = new ValueIndex(items);
      const around = items.filter((item) => holds(item, sought));
      const touching = items.filter((item) => holds(item, sought) || holds(sought, item));
      expect(around.length > 0 ? around : [undefined]).toContain(index.holding(sought));
      expect(touching.length > 0 ? touching : [undefined]).toContain(index.overlapping(sought));
    }),
    { numRuns: 300 },
  );
});
