import type { Reason } from '@clickweir/contract';
import { graded, strongest, type Signal } from '../evidence';
import type { ClickRecord, ClickHistory } from '../history/click-history';
import { isForgiven } from './goodwill';
import { countDistinct, surprise } from './statistics';

/** More than a household compares prices on. */
const FEWEST_DEVICES = 5;
/** A generous figure for the share of honest clicks that come from a device which clicked before. */
const USUAL_RETURNING = 0.25;
const DOUBT = 3;
const POINTS_PER_SURPRISE = 12;

function teamwork(clickHistory: ClickHistory | undefined, own: ClickRecord): Reason | null {
  const records = [...(clickHistory?.records ?? []), own];
  if (records.some(({ outcome }) => outcome === 'converted')) return null;
  const returns = records.filter(({ returning }) => returning);
  const devices = countDistinct(returns, 'device');
  if (devices < FEWEST_DEVICES) return null;
  const points = (surprise(returns.length, records.length, USUAL_RETURNING) - DOUBT) * POINTS_PER_SURPRISE;
  return graded('click_farm', points, 90, () => ({ devices }));
}

/** Real people on real phones, in one room or one far-off time zone, who all keep coming back and never buy. */
export const clickFarm: Signal = (evidence) => {
  const { own, histories } = evidence;
  if (!own.returning || isForgiven(evidence)) return null;
  return strongest(
    [histories.address, histories.range, histories.clock].map((clickHistory) => teamwork(clickHistory, own)),
  );
};
