import type { Reason } from '@clickweir/contract';
import { graded, strongest, type Signal } from '../evidence';
import type { Mark, Trail } from '../history/trail';
import { isForgiven } from './goodwill';

/** Times are whole seconds, and a busy cohort is thinned to an even pace, so shorter gaps prove nothing. */
const SHORTEST_GAP = 30;
/** A habit brings someone back at about the same hour each day, and only a timer within minutes of it. */
const TOLERANCE = { share: 0.1, seconds: 300 };
const POINTS_PER_GAP = 18;

function beatOf(trail: Trail | undefined, own: Mark, gapsByChance: number): Reason | null {
  if (!trail || trail.marks.length <= gapsByChance) return null;
  const { marks } = trail;
  const last = marks.findLastIndex(({ at }) => at <= own.at);
  const timeOf = (back: number): number => marks[last - back]?.at ?? NaN;
  const beat = own.at - timeOf(0);
  if (!(beat >= SHORTEST_GAP)) return null;

  const tolerance = Math.min(beat * TOLERANCE.share, TOLERANCE.seconds);
  let gaps = 1;
  while (gaps <= last && Math.abs(timeOf(gaps - 1) - timeOf(gaps) - beat) <= tolerance) gaps += 1;
  return graded('clockwork', (gaps - gapsByChance) * POINTS_PER_GAP, 90, () => ({ clicks: gaps + 1, seconds: beat }));
}

export const clockwork: Signal = (evidence) => {
  const { own, trails } = evidence;
  const ofOne = [trails.device, trails.address].map((trail) => beatOf(trail, own, 3));
  const wider = isForgiven(evidence) ? [] : [trails.range, trails.traits, trails.disguise, trails.clock];
  return strongest([...ofOne, ...wider.map((trail) => beatOf(trail, own, 4))]);
};
