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

test('bots that run no script and competitors who linger are stopped, and their honest twins are not', () => {
  const rows = playInMemory(simulate(14, { visitsPerDay: 600, wide: true }));
  const among = (scenarios) => measure(rows.filter(({ scenario }) => scenarios.test(scenario)));
  expect(among(/^no script/).missed).toBeLessThan(0.15);
  expect(among(/^content blocker/).harmed).toBeLessThan(0.003);
  expect(among(/who lingers/).missed).toBeLessThan(0.4);
  expect(among(/back and forth/).harmed).toBe(0);
});
