import { setImmediate } from 'node:timers/promises';

const TURN_MS = 10;

/** `flatMap` that lets the process answer other requests as it goes. */
export async function flatMapInTurns<Item, Result>(items: Item[], work: (item: Item) => Result[]): Promise<Result[]> {
  const results: Result[][] = [];
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    results.push(work(item));
    if (performance.now() < turnEnds) continue;
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }
  return results.flat();
}
