/**
 * Where many people share an address, a kind of device or a time zone, no one's clicks can be counted. But honest
 * people bounce only as often as the domain's other visitors do, so a long run of bounces is not theirs.
 */
import type { Reason } from '@clickweir/contract';
import { uniqBy } from 'lodash-es';
import { hasCommonTraits } from '../crowd';
import { graded, strongest, type Evidence, type Signal } from '../evidence';
import { usualBounceShare, usualShare, type Norm } from '../history/baseline';
import type { Mark } from '../history/click-history';
import { rentedRangeOf } from '../history/keys';
import { isEngaged, type Outcome } from '../outcome';
import { isForgiven } from './goodwill';
import { countDistinct } from './statistics';
import { haveStopped, within } from './timing';

/** For each outcome, the logarithm of how much likelier it is from an attacker than from an ordinary visitor. */
type Likelihoods = Record<Outcome, number>;

const SHORTEST_RUN = 3;
const FREE_WEIGHT = 2;
const POINTS_PER_WEIGHT = 12;
const MOST_POINTS = 75;
// Bounces are reported first, so visits that are still under way must count a little the other way.
const UNKNOWN = -0.2;
const CONVERTED = -6;

function ofSilentBot(norm: Norm): Likelihoods {
  const input = Math.log(0.03 / usualShare(norm, 'brief', 'read', 'converted'));
  const blank = Math.log(0.55 / usualShare(norm, 'blank'));
  const idle = Math.log(0.42 / usualShare(norm, 'idle'));
  return { blank, idle, brief: input, read: input, unknown: UNKNOWN, converted: CONVERTED };
}

function ofBouncer(norm: Norm): Likelihoods {
  const usual = usualBounceShare(norm);
  const bounce = Math.log(0.9 / usual);
  const read = Math.min(0, Math.log(0.1 / (1 - usual)));
  return { blank: bounce, idle: bounce, brief: bounce, read, unknown: UNKNOWN, converted: CONVERTED };
}

interface Run {
  marks: Mark[];
  points: number;
}

/** The latest stretch of clicks that looks most like an attack (a CUSUM test). `doubt` is weight that it must make up. */
function findRun(evidence: Evidence, marks: Mark[], doubt: number): Run | null {
  const { own, norm } = evidence;
  if (marks.length < SHORTEST_RUN - 1 || isEngaged(own.outcome) || isForgiven(evidence)) return null;
  let best = { start: -1, weight: doubt + FREE_WEIGHT };
  for (const likelihoods of own.outcome === 'brief' ? [ofBouncer(norm)] : [ofBouncer(norm), ofSilentBot(norm)]) {
    let weight = likelihoods[own.outcome];
    for (let start = marks.length - 1; start >= 0; start--) {
      weight += likelihoods[marks[start]?.outcome ?? 'unknown'];
      if (weight > best.weight && marks.length - start >= SHORTEST_RUN - 1) best = { start, weight };
    }
  }
  const run = marks.slice(best.start);
  if (best.start < 0 || haveStopped(run, own)) return null;
  return { marks: [...run, own], points: (best.weight - doubt - FREE_WEIGHT) * POINTS_PER_WEIGHT };
}

/** A device that keeps its id answers for its own repeats, and they are not held against those around it. */
function firstClicks(marks: Mark[]): Mark[] {
  return marks.filter(({ returning }) => !returning);
}

/** The more readers a group has had, the more chances it has had of an innocent run. */
function doubtFrom(readers = 0): number {
  return 1.5 * Math.log1p(readers);
}

/** Rare traits on many addresses: one machine behind a network of home proxies. */
export const rotatingAddresses: Signal = (evidence) => {
  const {
    own,
    trails: { traits },
  } = evidence;
  if (!traits || isEngaged(own.outcome)) return null;
  // A run in disguise is not held against other time zones, or against those who come openly at another hour.
  const isHiddenTwin = (mark: Mark): boolean => mark.hidden && mark.traits === own.traits;
  const mayHaveHidden = own.hidden || within(traits.marks, own, 1).some(isHiddenTwin);
  const marks = traits.marks.filter((mark) => !mark.hidden || (mayHaveHidden && isHiddenTwin(mark)));
  const run = findRun(evidence, marks, doubtFrom(traits.readers));
  if (!run) return null;
  const addresses = countDistinct(run.marks, 'address');
  return addresses < SHORTEST_RUN ? null : graded('rotating_addresses', run.points, MOST_POINTS, () => ({ addresses }));
};

export const runInDisguise: Signal = (evidence) => {
  const { disguise } = evidence.trails;
  const run = disguise && findRun(evidence, disguise.marks, Math.log1p(disguise.readers ?? 0));
  return run ? graded('repeat_hidden', run.points, MOST_POINTS, () => ({ clicks: run.marks.length })) : null;
};

/** A sweep over a range that the address data does not know for a data centre's. */
export const runInRange: Signal = (evidence) => {
  const { range } = evidence.trails;
  const run = range && findRun(evidence, uniqBy(range.marks, 'address'), 1);
  if (!run) return null;
  return graded('repeat_range', run.points, MOST_POINTS, () => ({
    clicks: run.marks.length,
    addresses: countDistinct(run.marks, 'address'),
    range: rentedRangeOf(evidence.ip),
  }));
};

export const runInTimeZone: Signal = (evidence) => {
  const { clock } = evidence.trails;
  const run =
    clock &&
    findRun(evidence, uniqBy(uniqBy(clock.marks, 'traits'), 'address'), FREE_WEIGHT + doubtFrom(clock.readers));
  if (!run) return null;
  return graded('click_farm', run.points, MOST_POINTS, () => ({ devices: countDistinct(run.marks, 'device') }));
};

/** Finds one offender among the many people behind an address, by its kind of device where that is telling. */
export const runAtAddress: Signal = (evidence) => {
  const { own, trails } = evidence;
  if (trails.address.marks.length < SHORTEST_RUN - 1) return null;
  const marks = firstClicks(trails.address.marks);
  const tell = (run: Run | null): Reason | null =>
    run && graded('repeat_address', run.points, MOST_POINTS, () => ({ clicks: run.marks.length }));
  const lookAlikes = marks.filter(({ traits }) => traits === own.traits);
  return strongest([
    tell(findRun(evidence, lookAlikes, hasCommonTraits(evidence) ? 2 : 0)),
    // Each other kind of device counts once, so that one offender's run is not held against its neighbours.
    tell(findRun(evidence, uniqBy(marks, 'traits'), 3)),
  ]);
};
