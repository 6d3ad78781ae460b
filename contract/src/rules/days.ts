const DAY_MS = 86_400_000;

export const RANGES = ['today', 'yesterday', '7d', '14d', '30d', 'month', 'last_month'] as const;

/** Calendar days as `YYYY-MM-DD`, both ends included. */
export interface DaySpan {
  from: string;
  to: string;
}

export function countDays({ from, to }: DaySpan): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listDays(span: DaySpan): string[] {
  const first = Date.parse(span.from);
  return Array.from({ length: countDays(span) }, (_, index) =>
    new Date(first + index * DAY_MS).toISOString().slice(0, 10),
  );
}

/** Any 13 months fit. */
export const MAX_SPAN_DAYS = 397;
/** Long before any stored figure. It keeps out a year that was typed with a digit missing. */
export const EARLIEST_DAY = '2000-01-01';

export interface SpanError {
  field: keyof DaySpan;
  code: 'in_future' | 'before_start' | 'too_many_days' | 'no_longer_kept';
}

/** Why no report can cover these days, or null when one can. */
export function spanError({ from, to }: DaySpan, today: string, earliest = EARLIEST_DAY): SpanError | null {
  if (from > today) return { field: 'from', code: 'in_future' };
  if (to > today) return { field: 'to', code: 'in_future' };
  if (to < from) return { field: 'to', code: 'before_start' };
  if (countDays({ from, to }) > MAX_SPAN_DAYS) return { field: 'from', code: 'too_many_days' };
  return from < earliest ? { field: 'from', code: 'no_longer_kept' } : null;
}
