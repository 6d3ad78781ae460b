import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OUTCOMES } from '../outcome';
import { DAY_SECONDS, forgetOld, MAX_RECORDS, MEMORY_DAYS } from './click-history';
import { packHistory, unpackHistory } from './packed-history';

const NOW = Date.UTC(2040, 0, 1) / 1000;
const at = fc.integer({ min: NOW - DAY_SECONDS, max: NOW });
const sighting = { at, device: fc.nat(), traits: fc.nat() };
const record = fc.record({
  ...sighting,
  click: fc.nat(),
  address: fc.nat(),
  serial: fc.nat(),
  outcome: fc.constantFrom(...OUTCOMES),
  seconds: fc.nat(),
  returning: fc.boolean(),
  hidden: fc.boolean(),
  sampled: fc.boolean(),
  keyword: fc.nat(2 ** 16 - 1),
  onePage: fc.boolean(),
  noAssets: fc.boolean(),
  browsed: fc.boolean(),
  mayBeFramed: fc.boolean(),
});
const clickHistory = fc.record(
  {
    records: fc.array(record, { maxLength: MAX_RECORDS }),
    people: fc.array(fc.record(sighting)),
    readers: fc.nat(),
    readersBefore: fc.nat(),
    purchase: fc.record({ at, click: fc.nat() }),
    forgivenAt: at,
  },
  { requiredKeys: ['records'] },
);

test('a click history comes back as it was packed, also after 2038', () => {
  fc.assert(fc.property(clickHistory, (given) => void expect(unpackHistory(packHistory(given))).toEqual(given)));
});

test('of a click history that is too old, only the counts of readers come back', () => {
  fc.assert(
    fc.property(clickHistory, (given) => {
      const { people, readers, readersBefore } = given;
      const later = unpackHistory(packHistory(given));
      forgetOld(later, NOW + MEMORY_DAYS * DAY_SECONDS);
      expect(later).toEqual({ records: [], people: people && [], readers, readersBefore });
    }),
  );
});
