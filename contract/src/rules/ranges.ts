import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import type { RangeName } from '../common';
import { countDays, type DaySpan } from './days';

const DAY_FORMAT = 'YYYY-MM-DD';
const DAYS_IN_RANGE = { today: 1, '7d': 7, '14d': 14, '30d': 30 } as const;

/** The zone's proper spelling, or null when no zone has that name. */
export function canonicalTimeZone(name: string): string | null {
  const wanted = name.trim().toLowerCase();
  return moment.tz.names().find((known) => known.toLowerCase() === wanted) ?? null;
}

export function dayOf(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format(DAY_FORMAT);
}

/** The instant at which a UTC clock shows what the zone's clocks show at this one. */
export function wallClock(instant: Date, timeZone: string): Date {
  return moment.tz(instant, timeZone).utc(true).toDate();
}

export function startOfDay(day: string, timeZone: string): Date {
  // A long report asks for hundreds of days, and moment is slow to read text.
  const [year, month, date] = day.split('-').map(Number) as [number, number, number];
  return moment.tz([year, month - 1, date], timeZone).toDate();
}

export function addDays(day: string, count: number): string {
  return moment.utc(day, DAY_FORMAT).add(count, 'days').format(DAY_FORMAT);
}

export const monthUpTo = (day: string): DaySpan => ({ from: `${day.slice(0, 8)}01`, to: day });

export function spanOfRange(range: RangeName, now: Date, timeZone: string): DaySpan {
  const today = dayOf(now, timeZone);
  if (range === 'yesterday') return { from: addDays(today, -1), to: addDays(today, -1) };
  if (range === 'month') return monthUpTo(today);
  if (range === 'last_month') return monthUpTo(addDays(monthUpTo(today).from, -1));
  return { from: addDays(today, 1 - DAYS_IN_RANGE[range]), to: today };
}

/** As many days again, ending the day before the span begins. */
export function previousSpan(span: DaySpan): DaySpan {
  return { from: addDays(span.from, -countDays(span)), to: addDays(span.from, -1) };
}

/** The span as instants: `start` is inside it, and `end` is the first one after. */
export function boundsOfSpan({ from, to }: DaySpan, timeZone: string): { start: Date; end: Date } {
  return { start: startOfDay(from, timeZone), end: startOfDay(addDays(to, 1), timeZone) };
}
