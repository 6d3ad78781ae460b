import { setImmediate } from 'node:timers/promises';
import { chunk } from 'lodash-es';

const ITEMS_PER_TURN = 500;

/** `flatMap` that lets the process answer other requests as it goes. */
export async function flatMapInTurns<Item, Result>(items: Item[], work: (item: Item) => Result[]): Promise<Result[]> {
  const results: Result[][] = [];
  for (const some of chunk(items, ITEMS_PER_TURN)) {
    results.push(some.flatMap(work));
    await setImmediate();
  }
  return results.flat();
}
