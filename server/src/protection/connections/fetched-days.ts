import { addDays, dayOf, MAX_SPAN_DAYS, type DaySpan } from '@clickweir/contract';
import type { ConnectionRow } from './model';

/** The most that one fetch covers: this month and the last, or 30 days and as many to compare them with. */
export const DAYS_PER_FETCH = 62;

/** `figuresSince` once `span` is stored too. Days that were missed in between begin the run anew. */
export function figuresSinceAfter(
  { figuresSince, lastSyncAt, timeZone }: ConnectionRow,
  { from, to }: DaySpan,
): string {
  if (!figuresSince || !lastSyncAt || from > dayOf(lastSyncAt, timeZone ?? 'UTC')) return from;
  const reachesFurtherBack = from < figuresSince && addDays(to, 1) >= figuresSince;
  return reachesFurtherBack ? from : figuresSince;
}

/** The next days to fetch on the way back to 13 months. One such step a day spares the platforms' quotas. */
export function earlierDaysDue({ figuresSince, lastSyncAt, timeZone }: ConnectionRow, now: Date): DaySpan | null {
  const earliest = addDays(dayOf(now, timeZone ?? 'UTC'), 1 - MAX_SPAN_DAYS);
  if (!lastSyncAt || !figuresSince || figuresSince <= earliest) return null;
  return { from: addDays(figuresSince, -DAYS_PER_FETCH), to: addDays(figuresSince, -1) };
}
