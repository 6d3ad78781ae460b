/** `part` as a percentage of `whole`; null when either is unknown or `whole` is zero. */
export function percentage(part: number | null, whole: number | null): number | null {
  return part === null || !whole ? null : (part * 100) / whole;
}

/** Cost per click in whole micros; null without clicks. */
export function costPerClick(costMicros: number, clicks: number): number | null {
  return clicks === 0 ? null : Math.round(costMicros / clicks);
}
