import type { Between } from '@clickweir/contract';
import type { HoldoutSample } from './holdout';

export const FEWEST_OFFENDERS = 5;
/** The normal deviate that leaves 2.5% on each side. */
const DEVIATE = 1.96;
/** One sample in twenty has none of a kind of offender of which it should have this many. */
const UNSEEN = 3;

/** A quantile of the gamma distribution with this mean and variance, by Wilson and Hilferty's approximation. */
function gammaQuantile(mean: number, variance: number, deviate: number): number {
  if (mean === 0) return 0;
  const spread = variance / (9 * mean ** 2);
  return mean * Math.max(0, 1 - spread + deviate * Math.sqrt(spread)) ** 3;
}

/**
 * A 95% range for the returns of `scale` times as many offenders. A few of them make most of the clicks and a sample
 * easily misses those, so the upper end allows for three more like the busiest seen.
 */
export function rangeOfReturns({ returns, squares, most }: HoldoutSample, scale: number): Between {
  const missed = Math.max(1, most);
  return {
    low: Math.floor(scale * gammaQuantile(returns, squares, -DEVIATE)),
    high: Math.ceil(scale * gammaQuantile(returns + UNSEEN * missed, squares + UNSEEN * missed ** 2, DEVIATE)),
  };
}

/**
 * An unblocked offender's clicks a day, at the low end of that range: a sample that holds one busy offender would
 * overstate Savings. Null until five have been watched, for five days in all.
 */
export function measuredRate(sample: HoldoutSample): number | null {
  if (Math.min(sample.offenders, sample.days) < FEWEST_OFFENDERS) return null;
  return gammaQuantile(sample.returns, sample.squares, -DEVIATE) / sample.days;
}
