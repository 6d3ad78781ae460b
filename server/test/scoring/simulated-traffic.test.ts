import { expect, test } from 'vitest';
import { measure } from '../../../bench/detection/measure';
import { simulateVisits } from '../../../dev/traffic';
import { DAY, shift } from '../../src/core/clock';
import { playInMemory } from './play-in-memory';

const from = new Date('2027-02-01');
const simulate = (days, choices) =>
  simulateVisits({ seed: 11, hostname: 'shop.example', from, to: shift(from, days * DAY), ...choices });

test('a simulation repeats exactly, and another seed gives another', () => {
  const [first, again, other] = [11, 11, 12].map((seed) => simulate(1, { seed, visitsPerDay: 100 }));
  expect(again).toEqual(first);
  expect(other[0].url).not.toBe(first[0].url);
});

test.each([
  ['the United States', { market: 'US' }],
  ['Brazil, with few phone models behind shared addresses', { market: 'BR' }],
  ['a site where most visitors bounce', { bounceShare: 0.65 }],
])('most fraud is stopped and hardly a customer: %s', (_name, choices) => {
  const { missed, harmed } = measure(playInMemory(simulate(10, { visitsPerDay: 600, ...choices })));
  expect(missed).toBeLessThan(0.2);
  expect(harmed).toBeLessThan(0.006);
});
