/** The first `count` wanted items of what a full sort would give, at the cost of about one comparison for each item. */
export function firstInOrder(
  items: number[],
  count: number,
  compare: (a: number, b: number) => number,
  isWanted: (item: number) => boolean = () => true,
): number[] {
  let best: number[] = [];
  let last: number | undefined;
  for (const item of items) {
    if ((last !== undefined && compare(item, last) >= 0) || !isWanted(item)) continue;
    if (best.push(item) < 2 * count) continue;
    best = best.sort(compare).slice(0, count);
    last = best.at(-1);
  }
  return best.sort(compare).slice(0, count);
}
