export function countDistinct<Item>(items: Item[], field: keyof Item): number {
  return new Set(items.map((item) => item[field])).size;
}

/**
 * How unlikely it is that chance gives `hits` or more in `tries`, when each has the probability `usual`.
 * A surprise of s comes about with a probability of at most e^-s (the Chernoff bound).
 */
export function surprise(hits: number, tries: number, usual: number): number {
  const seen = hits / tries;
  if (!(seen > usual)) return 0;
  const misses = tries - hits;
  return hits * Math.log(seen / usual) + (misses > 0 ? misses * Math.log((1 - seen) / (1 - usual)) : 0);
}
