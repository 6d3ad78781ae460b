/**
 * A value's running sums give its total over any recent span by one subtraction, so a list reads one row for each
 * value however long the range is, and nothing needs recomputing at midnight.
 */

/** A 31-day month, the day before it, and two days by which a change of zone can set today back. */
export const RUNNING_DAYS = 34;

export const RUNNING_COLUMNS = ['visits', 'ad_clicks', 'fake_clicks'] as const;
export type RunningColumn = (typeof RUNNING_COLUMNS)[number];

/** SQL for the total of a row of `running_totals r` over a span that begins no later than its `last_day`. */
export function totalBetween(column: RunningColumn, from: string, to: string): string {
  const throughTo = `coalesce(r.${column}[greatest(1, r.last_day - (${to} - 1))], 0)`;
  return `(${throughTo} - coalesce(r.${column}[r.last_day - (${from} - 2)], 0))`;
}

/** SQL for the running sum of `r` once the total of `day` has become `total`. */
export function withDayTotal(column: RunningColumn, day: string, total: string): string {
  const sums = `r.${column}`;
  const movedOn = `(array_fill(${sums}[1], array[least(${day} - r.last_day, ${RUNNING_DAYS})]) || ${sums})`;
  const position = `(r.last_day - ${day} + 1)`;
  return `case
    when ${day} >= r.last_day then (coalesce(${movedOn}[2], 0) + ${total}) || ${movedOn}[2:${RUNNING_DAYS}]
    else array(select coalesce(${sums}[i], 0) + ${total} - ${totalBetween(column, day, day)}
                 from generate_series(1, ${position}) i) || ${sums}[${position} + 1:]
    end`;
}
