import type { Reason } from '@clickweir/contract';
import { graded, strongest, type Signal } from '../evidence';
import { HOUR_SECONDS, type ClickRecord, type ClickHistory } from '../history/click-history';
import { isForgiven } from './goodwill';

const FEWEST_GAPS = 4;
/** Times are whole seconds, and a busy cohort is thinned to an even pace, so shorter gaps prove nothing. */
const SHORTEST_GAP = 30;
/** A habit brings someone back at about the same hour each day, and only a timer within minutes of it. */
const HABIT = { from: 20 * HOUR_SECONDS, leeway: HOUR_SECONDS };
/** Gaps that differ by more than a third are no beat, and those within a twentieth are as even as can be. */
const SPREAD = { widest: 1 / 3, narrowest: 1 / 20 };
const POINTS_PER_SURPRISE = 10;

/** The latest gaps that are most surprisingly even. The looser a timer, the more of them it takes. */
function beatOf(clickHistory: ClickHistory | undefined, own: ClickRecord, doubt: number): Reason | null {
  if (!clickHistory || clickHistory.records.length < FEWEST_GAPS) return null;
  const { records } = clickHistory;
  const last = records.findLastIndex(({ at }) => at <= own.at);
  let [shortest, longest, since] = [Infinity, 0, own.at];
  let best = { weight: 0, clicks: 0, seconds: 0 };
  for (let gaps = 1; gaps <= last + 1; gaps++) {
    const { at } = records[last + 1 - gaps] as ClickRecord;
    [shortest, longest, since] = [Math.min(shortest, since - at), Math.max(longest, since - at), at];
    const spread = (longest - shortest) / (longest < HABIT.from ? longest : HABIT.leeway);
    if (shortest < SHORTEST_GAP || spread > SPREAD.widest) break;
    const weight = (1 - gaps) * Math.log(Math.max(spread, SPREAD.narrowest));
    if (gaps >= FEWEST_GAPS && weight > best.weight) {
      best = { weight, clicks: gaps + 1, seconds: Math.round((own.at - at) / gaps) };
    }
  }
  const { weight, clicks, seconds } = best;
  return graded('clockwork', (weight - doubt) * POINTS_PER_SURPRISE, 90, () => ({ clicks, seconds }));
}

export const clockwork: Signal = (evidence) => {
  const { own, histories } = evidence;
  const ofOne = [histories.device, histories.address].map((clickHistory) => beatOf(clickHistory, own, 6));
  const wider = isForgiven(evidence) ? [] : [histories.range, histories.traits, histories.disguise, histories.clock];
  return strongest([...ofOne, ...wider.map((clickHistory) => beatOf(clickHistory, own, 8))]);
};
