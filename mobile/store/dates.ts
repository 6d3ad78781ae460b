import type { Dates, DaySpan, RangeName } from '@clickweir/contract';
import { dayOf, spanOfRange } from '@clickweir/contract/light';

/** A named range, which moves with the calendar, or fixed days. */
export type RangeChoice = RangeName | DaySpan;

/** The choice as a query's fields. Days picked on one domain may not have begun in another's zone, and stop at today. */
export function datesOf(choice: RangeChoice, timeZone = 'UTC'): Dates {
  if (typeof choice === 'string') return { range: choice };
  const today = dayOf(new Date(), timeZone);
  const untilToday = (day: string): string => (day < today ? day : today);
  return { from: untilToday(choice.from), to: untilToday(choice.to) };
}

/** That day alone, by its name if it has one. */
export function rangeOfDay(day: string, timeZone: string): RangeChoice {
  const named = (['today', 'yesterday'] as const).find((name) => spanOfRange(name, new Date(), timeZone).from === day);
  return named ?? { from: day, to: day };
}

/** `7d`, or `2026-12-01-2026-12-31`. */
export const datesInFileName = ({ range, from, to }: Dates): string => range ?? `${from}-${to}`;
