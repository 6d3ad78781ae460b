import { times } from 'lodash-es';
import { expect, test } from 'vitest';
import { FairQueue } from './fair-queue';

test('a flooded site fills only its own line, and the others are served first in their turn', () => {
  const queue = new FairQueue<string>(6, 4);
  expect(times(5, (n) => queue.add('flooded', `f${n}`))).toEqual([true, true, true, true, false]);
  expect(['a', 'b', 'c'].map((site) => queue.add(site, site))).toEqual([true, true, false]);
  expect(queue.take(2)).toEqual(['f0', 'a']);
  expect(queue.take(3)).toEqual(['b', 'f1', 'f2']);
  expect(queue.take(Infinity)).toEqual(['f3']);
  expect(queue.size).toBe(0);
});
