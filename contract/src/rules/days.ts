const DAY_MS = 86_400_000;

export const RANGES = ['today', 'yesterday', '7d', '14d', '30d', 'month'] as const;

/** Calendar days as `YYYY-MM-DD`, both ends included. */
export interface DaySpan {
  from: string;
  to: string;
}

export function countDays({ from, to }: DaySpan): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}
