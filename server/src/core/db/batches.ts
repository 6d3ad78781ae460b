import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '../clock';

const TURN = 10 * SECOND;

/**
 * Repeats `batch` while it answers that more is left, resting as long as each took so that the collector keeps its
 * share of the database. Gives false when the turn ended first: the job then queues itself again, and so never holds
 * up a shutdown.
 */
export async function inBatches(batch: () => Promise<boolean>): Promise<boolean> {
  const turnEnds = performance.now() + TURN;
  while (performance.now() < turnEnds) {
    const started = performance.now();
    if (!(await batch())) return true;
    await sleep(performance.now() - started);
  }
  return false;
}
