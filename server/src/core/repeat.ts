import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from './log';
import type { Running } from './module';

/** Runs `work` in this process again and again, `pause` milliseconds apart, whether or not it fails. */
export function repeat(log: Log, name: string, pause: number, work: (stopping: AbortSignal) => Promise<void>): Running {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loop = (async () => {
    while (!signal.aborted) {
      await work(signal).catch((error: unknown) => log.warn({ err: error }, `${name} failed`));
      await sleep(pause, undefined, { signal }).catch(() => undefined);
    }
  })();
  return {
    stop() {
      stopping.abort();
      return loop;
    },
  };
}
