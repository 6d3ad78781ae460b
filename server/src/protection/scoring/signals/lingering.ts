import { takeRightWhile } from 'lodash-es';
import { isCrowded } from '../crowd';
import { graded, strongest, type Evidence, type Signal } from '../evidence';
import { HOUR_SECONDS, type ClickRecord } from '../history/click-history';
import { withoutFumbles } from './timing';

/** Within this many seconds a click is back from the same page of results. */
const STRAIGHT_BACK = 15 * 60;
const BETWEEN_OCCASIONS = 4 * HOUR_SECONDS;
/** A shopper may go back and forth on one occasion, so that alone never makes a click fake. */
const ONCE = { perReturn: 15, most: 45 };
const HABIT = { fewestReturns: 3, perReturn: 30, most: 100 };

function sameAdAgain({ own }: Evidence, records: ClickRecord[]): ReturnType<Signal> {
  if (records.length < 2 || records.some(({ outcome }) => outcome === 'converted')) return null;
  const isAlike = ({ keyword, onePage }: ClickRecord): boolean => onePage && keyword === own.keyword;
  const earlier = withoutFumbles(records, own).filter(({ at }) => at <= own.at);
  const clicks = [...takeRightWhile(earlier, isAlike), own];
  const returns = clicks.filter(({ at }, index) => at - (clicks[index - 1]?.at ?? -Infinity) <= STRAIGHT_BACK);
  const occasions = returns.filter(({ at }, index) => at - (returns[index - 1]?.at ?? -Infinity) > BETWEEN_OCCASIONS);
  if (returns.length < 2) return null;
  const { perReturn, most } = occasions.length > 1 && returns.length >= HABIT.fewestReturns ? HABIT : ONCE;
  return graded('same_ad_again', returns.length * perReturn, most, () => ({ clicks: clicks.length }));
}

/**
 * A competitor who knows that bounces are noticed stays a while each time. A shopper tries other words, and sooner or
 * later looks at a second page.
 */
export const lingering: Signal = (evidence) => {
  const { own, histories, logOnly } = evidence;
  if (!own.onePage || own.outcome === 'converted' || logOnly) return null;
  const privateWindows = histories.address.records.filter(({ traits }) => traits === own.traits);
  const isAlone = privateWindows.length > 1 && !isCrowded(evidence);
  return strongest([
    sameAdAgain(evidence, histories.device?.records ?? []),
    isAlone ? sameAdAgain(evidence, privateWindows) : null,
  ]);
};
