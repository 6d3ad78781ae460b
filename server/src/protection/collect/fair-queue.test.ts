import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { FairQueue } from './fair-queue';

test('a flooded site fills only its own line, and the others are served first in their turn', () => {
  const queue = new FairQueue<string>(([site]) => site, 6, 4);
  expect(times(5, (n) => queue.add(`f${n}`))).toEqual([true, true, true, true, false]);
  expect(['a', 'b', 'c'].map((site) => queue.add(site))).toEqual([true, true, false]);
  expect(queue.take(2)).toEqual(['f0', 'a']);
  expect(queue.take(3)).toEqual(['b', 'f1', 'f2']);
  expect(queue.take(Infinity)).toEqual(['f3']);
  expect(queue.size).toBe(0);
});

test('a paused site keeps its items in order, and the others pass it', () => {
  const queue = new FairQueue<string>(([site]) => site, 6, 4);
  for (const item of ['a0', 'a1', 'b0', 'a2']) queue.add(item);
  queue.putBack(queue.take(3));
  queue.paused.add('a');
  expect([queue.ready, queue.take(9)]).toEqual([1, ['b0']]);
  queue.paused.delete('a');
  expect(queue.take(9)).toEqual(['a0', 'a1', 'a2']);
});
