import { addDays, countDays, dayOf, type DaySpan, type Period } from '@clickweir/contract';

/**
 * The period's whole days, and the same days of the period before. A day is whole once its figures were fetched after
 * its end. Null when there is none, as for Today.
 */
export function comparableDays(period: Period, knownAt: Date | null): { current: DaySpan; earlier: DaySpan } | null {
  const lastWhole = knownAt && addDays(dayOf(knownAt, period.timeZone), -1);
  if (!lastWhole || lastWhole < period.from) return null;
  const current = { from: period.from, to: lastWhole < period.to ? lastWhole : period.to };
  const back = -countDays(period);
  return { current, earlier: { from: addDays(current.from, back), to: addDays(current.to, back) } };
}
