import fc from 'fast-check';
import { intersection, times } from 'lodash-es';
import { expect, test } from 'vitest';
import { planChanges } from './plan';

const wanted = (name: string, count: number, facts: object) =>
  times(count, (index) => ({
    value: `${name} ${index}`,
    at: index,
    isManual: false,
    isConfirmed: false,
    isPlaced: false,
    ...facts,
  }));

const situations = fc
  .record({
    placed: fc.tuple(fc.nat(100), fc.nat(100), fc.nat(100), fc.nat(50)),
    free: fc.nat(40),
    waiting: fc.tuple(fc.nat(60), fc.nat(600)),
    autoBlocks: fc.nat(1200),
    extra: fc.nat(100),
  })
  .map(({ placed: [manual, confirmed, auto, unwanted], free, waiting, autoBlocks, extra }) => ({
    wants: [
      ...wanted('manual', manual, { isManual: true, isPlaced: true }),
      ...wanted('confirmed', confirmed, { isConfirmed: true, isPlaced: true }),
      ...wanted('auto', auto, { isPlaced: true }),
      ...wanted('new manual', waiting[0], { isManual: true }),
      ...wanted('new auto', waiting[1], { at: 1000 }),
    ],
    unwanted: times(unwanted, (index) => `unwanted ${index}`),
    foreignEntries: 500 - free - manual - confirmed - auto - unwanted,
    capacity: 500,
    budget: { autoBlocks, requested: autoBlocks + extra },
    size: 500 - free,
  }));

test('a plan stays inside the list and the budget, and never rotates a manual block', () => {
  const property = fc.property(situations, (situation) => {
    const { remove, evict, passOver, create } = planChanges(situation);
    const manual = situation.wants.filter(({ isManual }) => isManual).map(({ value }) => value);
    expect(situation.size - remove.length - evict.length + create.length).toBeLessThanOrEqual(500);
    expect(remove.length + evict.length + create.length).toBeLessThanOrEqual(situation.budget.requested);
    expect(intersection(manual, [...evict, ...passOver])).toEqual([]);
  });
  fc.assert(property, { numRuns: 200 });
});

test('with 490 entries made elsewhere, each new offender takes the place of the last', () => {
  const wants = [...wanted('old', 1, { isPlaced: true }), ...wanted('new', 1, { at: 1000 })];
  const plan = planChanges({
    wants,
    unwanted: [],
    foreignEntries: 490,
    capacity: 500,
    budget: { requested: 9, autoBlocks: 9 },
  });
  expect(plan).toMatchObject({ evict: ['old 0'], create: ['new 0'] });
});
