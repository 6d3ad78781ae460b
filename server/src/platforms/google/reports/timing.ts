import { addDays, dayOf, type DaySpan } from '@clickweir/contract';
import { clamp, max, min } from 'lodash-es';
import { DAY, HOUR, shift } from '../../../core/clock';
import { DAYS_PER_FETCH } from '../../../protection/connections/fetched-days';

export interface RefreshScope {
  span: DaySpan;
  /** Unconfirmed clicks from then on are looked for in the click report. */
  clicksSince: Date;
  /** Set on the first refresh of each of the account's days, which goes further back. */
  longReportDay: string | null;
}

const NIGHTLY_DAYS = 31;
const RECENT_DAYS = 2;
// Most figures lag by under three hours, so yesterday's are whole by then.
const NIGHT_ENDS = 3 * HOUR;

/** What a refresh covers. After a gap, such as a dead token, it reaches back to the last one that worked. */
export function scopeOfRefresh(
  now: Date,
  timeZone: string,
  last: { syncAt: Date | null; longReportDay: string | null },
): RefreshScope {
  const today = dayOf(now, timeZone);
  const startOfLast = (days: number): string => addDays(today, 1 - days);
  const night = dayOf(shift(now, -NIGHT_ENDS), timeZone);
  const isLong = !last.syncAt || last.longReportDay !== night;

  const usual = startOfLast(isLong ? NIGHTLY_DAYS : RECENT_DAYS);
  const needed = last.syncAt ? min([usual, dayOf(shift(last.syncAt, -NIGHT_ENDS), timeZone)]) : undefined;
  const from = max([needed, startOfLast(DAYS_PER_FETCH)]) ?? usual;
  const gap = now.getTime() - (last.syncAt ?? now).getTime();
  const clicksSince = shift(now, -clamp(gap + 4 * HOUR, isLong ? 3 * DAY : 0, NIGHTLY_DAYS * DAY));
  return { span: { from, to: today }, clicksSince, longReportDay: isLong ? night : null };
}

// Campaigns, keywords, placements, one or two days of clicks and now and then the lists; and what the long refresh adds.
const COST = { refresh: 5, daily: 5 };
/** Reports aim below the point at which they are stopped, and leave blocks at least `forBlocks`. */
const SHARE = { planned: 0.85, forBlocks: 0.35 };

/** The pause between an account's refreshes: an hour, or as much longer as the quota needs. */
export function refreshInterval(quota: number, spentOnLists: number, connections: number): number {
  const forReports = SHARE.planned * quota - Math.max(spentOnLists, SHARE.forBlocks * quota);
  const refreshesADay = (forReports / Math.max(1, connections) - COST.daily) / COST.refresh;
  return Math.round(DAY / clamp(refreshesADay, 1, 24));
}
