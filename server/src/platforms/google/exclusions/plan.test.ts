import fc from 'fast-check';
import { intersection, times } from 'lodash-es';
import { expect, test } from 'vitest';
import { allotSlots } from './allot';
import { planChanges } from './plan';

const wanted = (name: string, count: number, facts: object) =>
  times(count, (index) => ({
    value: `${name} ${index}`,
    at: index,
    origin: 'auto',
    isConfirmed: false,
    isPlaced: false,
    ...facts,
  }));

const situations = fc
  .record({
    placed: fc.tuple(fc.nat(100), fc.nat(100), fc.nat(100), fc.nat(50)),
    free: fc.nat(40),
    waiting: fc.tuple(fc.nat(60), fc.nat(600), fc.nat(600)),
    autoBlocks: fc.nat(1200),
    extra: fc.nat(100),
  })
  .map(({ placed: [manual, confirmed, auto, unwanted], free, waiting, autoBlocks, extra }) => ({
    wants: [
      ...wanted('manual', manual, { origin: 'manual', isPlaced: true }),
      ...wanted('confirmed', confirmed, { isConfirmed: true, isPlaced: true }),
      ...wanted('auto', auto, { isPlaced: true }),
      ...wanted('new manual', waiting[0], { origin: 'manual' }),
      ...wanted('import', waiting[2], { origin: 'imported' }),
      ...wanted('new auto', waiting[1], { at: 1000 }),
    ],
    unwanted: times(unwanted, (index) => `unwanted ${index}`),
    foreignEntries: 500 - free - manual - confirmed - auto - unwanted,
    capacity: 500,
    keptForAuto: 100,
    budget: { imports: autoBlocks >> 1, autoBlocks, requested: autoBlocks + extra },
    size: 500 - free,
  }));

test('a plan stays inside the list and the budget, and never rotates a manual block', () => {
  const property = fc.property(situations, (situation) => {
    const { remove, evict, passOver, create } = planChanges(situation);
    const manual = situation.wants.filter(({ origin }) => origin !== 'auto').map(({ value }) => value);
    expect(situation.size - remove.length - evict.length + create.length).toBeLessThanOrEqual(500);
    expect(remove.length + evict.length + create.length).toBeLessThanOrEqual(situation.budget.requested);
    expect(intersection(manual, [...evict, ...passOver])).toEqual([]);
  });
  fc.assert(property, { numRuns: 200 });
});

test('an import costs no auto block its slot', () => {
  const counts = [fc.nat(480), fc.nat(500), fc.nat(700), fc.constantFrom(0, 100)] as const;
  const property = fc.property(...counts, (auto, foreign, imported, keptForAuto) => {
    const wants = wanted('auto', auto, { isPlaced: true });
    const claims = { wants, foreignEntries: Math.min(foreign, 500 - auto), capacity: 500, keptForAuto };
    const after = allotSlots({ ...claims, wants: [...wants, ...wanted('import', imported, { origin: 'imported' })] });
    expect(after.rotatedOut).toEqual(allotSlots(claims).rotatedOut);
    expect(after.admitted.length).toBeLessThanOrEqual(Math.max(0, 500 - keptForAuto - claims.foreignEntries));
  });
  fc.assert(property, { numRuns: 200 });
});

test('with 490 entries made elsewhere, each new offender takes the place of the last', () => {
  const wants = [...wanted('old', 1, { isPlaced: true, isConfirmed: true }), ...wanted('new', 1, { at: 1000 })];
  const plan = planChanges({
    wants,
    unwanted: [],
    foreignEntries: 490,
    capacity: 500,
    keptForAuto: 100,
    budget: { requested: 9, autoBlocks: 9, imports: 9 },
  });
  expect(plan).toMatchObject({ evict: ['old 0'], create: ['new 0'] });
});
