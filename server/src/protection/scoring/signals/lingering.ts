import { takeRightWhile } from 'lodash-es';
import { graded, type Signal } from '../evidence';
import { HOUR_SECONDS, type ClickRecord } from '../history/click-history';
import { withoutFumbles } from './timing';

/** Within this many seconds a click is back from the same page of results. */
const STRAIGHT_BACK = 15 * 60;
const BETWEEN_OCCASIONS = 4 * HOUR_SECONDS;
const FEWEST_RETURNS = 3;
const POINTS_PER_RETURN = 30;

const gapBefore = (clicks: ClickRecord[], index: number): number =>
  (clicks[index]?.at ?? 0) - (clicks[index - 1]?.at ?? -Infinity);

/**
 * A competitor who knows that bounces are noticed stays a while each time. A shopper may go back and forth on one
 * occasion, but by the next has tried other words or looked at a second page.
 */
export const lingering: Signal = ({ own, histories: { device } }) => {
  if (!device || device.records.length <= FEWEST_RETURNS || !own.onePage) return null;
  if ([...device.records, own].some(({ outcome }) => outcome === 'converted')) return null;
  const earlier = withoutFumbles(device.records, own).filter(({ at }) => at <= own.at);
  const clicks = [...takeRightWhile(earlier, { onePage: true, keyword: own.keyword }), own];
  const returns = clicks.filter((_, index) => gapBefore(clicks, index) <= STRAIGHT_BACK);
  const occasions = returns.filter((_, index) => gapBefore(returns, index) > BETWEEN_OCCASIONS);
  if (returns.length < FEWEST_RETURNS || occasions.length < 2) return null;
  return graded('same_ad_again', returns.length * POINTS_PER_RETURN, 100, () => ({ clicks: clicks.length }));
};
