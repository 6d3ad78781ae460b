import type { Reason } from '@clickweir/contract';
import { graded, strongest, type Evidence, type Signal } from '../evidence';
import { lengthBand, usualLengthShare } from '../history/norm';
import type { Trail } from '../history/trail';
import { isForgiven } from './goodwill';
import { surprise } from './statistics';

const FEWEST_VISITS = 5;
const BAND_WIDTHS = [1, 2, 3, 4, 5];
/** Lengths that this many of all visits have are not a likeness. */
const WIDEST_SHARE = 0.45;
const POINTS_PER_SURPRISE = 15;
/** A kind of device with this many honest readers is a popular model, and moves with the domain's own fashions. */
const POPULAR_READERS = 40;

function likeness({ own, norm }: Evidence, trail: Trail | undefined, doubt: number): Reason | null {
  const visits = [...(trail?.marks ?? []), own].filter(({ outcome }) => outcome !== 'unknown');
  if (visits.length < FEWEST_VISITS || visits.some(({ outcome }) => outcome === 'converted')) return null;
  // A visit that began moments ago is only as long as it has had time to be.
  const settled = visits.filter((mark) => mark === own || Math.abs(own.at - mark.at) > own.seconds);
  const bands = settled.filter(({ outcome }) => outcome === 'read').map(({ seconds }) => lengthBand(seconds));
  const ownBand = lengthBand(own.seconds);

  let best = { weight: 0, alike: 0 };
  for (const width of BAND_WIDTHS) {
    for (let first = ownBand - width + 1; first <= ownBand; first++) {
      const usual = usualLengthShare(norm, first, width);
      const alike = bands.filter((band) => band >= first && band < first + width).length;
      const weight = usual > WIDEST_SHARE || alike < FEWEST_VISITS ? 0 : surprise(alike, settled.length, usual);
      if (weight > best.weight) best = { weight, alike };
    }
  }
  const points = (best.weight - doubt) * POINTS_PER_SURPRISE;
  return graded('alike_visits', points, 90, () => ({ visits: best.alike, seconds: own.seconds }));
}

/** A script that acts out reading stays about as long each time. People bounce, skim and linger. */
export const alikeVisits: Signal = (evidence) => {
  if (evidence.own.outcome !== 'read') return null;
  const { device, address, range, traits, disguise, clock } = evidence.trails;
  // Travellers share a far time zone with whoever else is there, so it speaks only against a device that returns.
  const cohorts = isForgiven(evidence) ? [] : [range, traits, disguise, evidence.own.returning ? clock : undefined];
  return strongest([
    // One person has habits, so more is asked of a single device.
    likeness(evidence, device, 8),
    likeness(evidence, address, 8),
    ...cohorts.map((trail) => ((trail?.readers ?? 0) < POPULAR_READERS ? likeness(evidence, trail, 7) : null)),
  ]);
};
