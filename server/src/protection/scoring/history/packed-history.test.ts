import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OUTCOMES } from '../outcome';
import { DAY_SECONDS, forgetOld, MAX_MARKS, MEMORY_DAYS } from './click-history';
import { packTrail, unpackTrail } from './packed-history';

const NOW = Date.UTC(2040, 0, 1) / 1000;
const at = fc.integer({ min: NOW - DAY_SECONDS, max: NOW });
const sighting = { at, device: fc.nat(), traits: fc.nat() };
const mark = fc.record({
  ...sighting,
  click: fc.nat(),
  address: fc.nat(),
  serial: fc.nat(),
  outcome: fc.constantFrom(...OUTCOMES),
  seconds: fc.nat(),
  returning: fc.boolean(),
  hidden: fc.boolean(),
  sampled: fc.boolean(),
});
const trail = fc.record(
  {
    marks: fc.array(mark, { maxLength: MAX_MARKS }),
    people: fc.array(fc.record(sighting)),
    readers: fc.nat(),
    readersBefore: fc.nat(),
    purchase: fc.record({ at, click: fc.nat() }),
    forgivenAt: at,
  },
  { requiredKeys: ['marks'] },
);

test('a trail comes back as it was packed, also after 2038', () => {
  fc.assert(fc.property(trail, (given) => void expect(unpackTrail(packTrail(given))).toEqual(given)));
});

test('of a trail that is too old, only the counts of readers come back', () => {
  fc.assert(
    fc.property(trail, (given) => {
      const { people, readers, readersBefore } = given;
      const later = unpackTrail(packTrail(given));
      forgetOld(later, NOW + MEMORY_DAYS * DAY_SECONDS);
      expect(later).toEqual({ marks: [], people: people && [], readers, readersBefore });
    }),
  );
});
