import { setImmediate } from 'node:timers/promises';

// A hit waits one turn of each import for every trip that it makes to the database.
const TURN_MS = 0.25;

/** `flatMap` that lets the process answer other requests as it goes. */
export async function flatMapInTurns<Item, Result>(items: Item[], work: (item: Item) => Result[]): Promise<Result[]> {
  const results: Result[] = [];
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    for (const result of work(item)) results.push(result);
    if (performance.now() < turnEnds) continue;
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }
  return results;
}
