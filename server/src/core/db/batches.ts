import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../clock';

const TURN = 10 * SECOND;

/**
 * Repeats `batch` while it returns true, with pauses that leave the collector its share of the database.
 * Gives false when time ran out first. The caller then queues the rest, so that no job holds up a shutdown.
 */
export async function inBatches(batch: () => Promise<boolean | null>): Promise<boolean> {
  const turnEnds = performance.now() + TURN;
  while (performance.now() < turnEnds) {
    const started = performance.now();
    if (!(await batch())) return true;
    await sleep(performance.now() - started);
  }
  return false;
}
