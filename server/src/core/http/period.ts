import { dayOf, spanError, spanOfRange, type Dates, type DaySpan, type Period } from '@clickweir/contract';
import { max } from 'lodash-es';
import type { Dependencies } from '../dependencies';
import { invalidField } from './problem';

export const namesDates = ({ range, from, to }: Dates): boolean => Boolean(range ?? from ?? to);

/**
 * Checks a request's dates, and gives their days in any zone. A day is in the future until it has begun in one of
 * `timeZones`.
 */
export function readDates({ clock }: Dependencies, dates: Dates, timeZones: string[]): (timeZone: string) => DaySpan {
  const [{ range, from, to }, now] = [dates, clock.now()];
  if (!namesDates(dates)) throw invalidField('range', 'required');
  if (range && (from ?? to)) throw invalidField('range', 'range_and_days');
  if (range) return (timeZone) => spanOfRange(range, now, timeZone);
  if (!from || !to) throw invalidField(from ? 'to' : 'from', 'required');

  const error = spanError({ from, to }, max(timeZones.map((zone) => dayOf(now, zone))) ?? dayOf(now, 'UTC'));
  if (error) throw invalidField(error.field, error.code);
  return () => ({ from, to });
}

/** The days that a request names by `range`, or by `from` and `to`. Wrong ones are refused with a field error. */
export function periodOf(deps: Dependencies, dates: Dates, timeZone: string): Period {
  return { ...readDates(deps, dates, [timeZone])(timeZone), timeZone };
}

/** For a route that covers all time unless it is given dates. */
export function optionalPeriodOf(deps: Dependencies, dates: Dates, timeZone: string): Period | undefined {
  return namesDates(dates) ? periodOf(deps, dates, timeZone) : undefined;
}
