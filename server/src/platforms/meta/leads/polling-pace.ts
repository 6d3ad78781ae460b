import { HOUR, MINUTE } from '../../../core/clock';
import type { Usage } from '../graph/usage';
import type { PageRow } from '../model';
import type { FormRow } from './forms';

// A Page may make 4,800 calls a day for each lead of its last 90 days, so many quiet forms could spend them all.
const WAIT_PER_QUIET_TIME = 1 / 12;
const LONGEST_WAIT = { withWebhook: 2 * HOUR, withoutWebhook: 30 * MINUTE };

/** From these shares of the quota on, polling pauses. The last quarter is kept for the leads that the webhook announces. */
const SLOW_FROM = { percent: 50, pause: 30 * MINUTE };
const STOP_FROM = { percent: 75, pause: 2 * HOUR };

/** A form that has been quiet for an hour is read every five minutes, and one quiet for a day every two hours. */
export function isDue({ readUntil, quietSince }: FormRow, { state }: PageRow, now: Date): boolean {
  if (!readUntil || !quietSince) return true;
  const longest = LONGEST_WAIT[state === 'receiving' ? 'withWebhook' : 'withoutWebhook'];
  const wait = Math.min(longest, (now.getTime() - quietSince.getTime()) * WAIT_PER_QUIET_TIME);
  return now.getTime() - readUntil.getTime() >= wait;
}

export function mustStop({ percent, rest }: Usage): boolean {
  return rest > 0 || percent >= STOP_FROM.percent;
}

/** How many milliseconds a Page is left alone after a round. */
export function pauseAfter({ percent, rest }: Usage): number {
  return Math.max(rest, [STOP_FROM, SLOW_FROM].find((level) => percent >= level.percent)?.pause ?? 0);
}

/** Meta does not always say how long it throttles for. */
export function pauseWhenThrottled(wait: number): number {
  return wait || SLOW_FROM.pause;
}
