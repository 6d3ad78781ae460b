/**
 * Where many people share an address, a kind of device or a time zone, no one's clicks can be counted. But honest
 * people bounce only as often as the domain's other visitors do, so a long run of bounces is not theirs.
 */
import type { Reason } from '@clickweir/contract';
import { uniqBy } from 'lodash-es';
import { hasCommonTraits } from '../crowd';
import { graded, strongest, type Evidence, type Signal } from '../evidence';
import { usualBounceShare, usualShare, type Baseline } from '../history/baseline';
import { firstClicks, type ClickRecord } from '../history/click-history';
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

function ofSilentBot(baseline: Baseline): Likelihoods {
  const input = Math.log(0.03 / usualShare(baseline, 'brief', 'read', 'converted'));
  const blank = Math.log(0.55 / usualShare(baseline, 'blank'));
  const idle = Math.log(0.42 / usualShare(baseline, 'idle'));
  return { blank, idle, brief: input, read: input, unknown: UNKNOWN, converted: CONVERTED };
}

function ofBouncer(baseline: Baseline): Likelihoods {
  const usual = usualBounceShare(baseline);
  const bounce = Math.log(0.9 / usual);
  const read = Math.min(0, Math.log(0.1 / (1 - usual)));
  return { blank: bounce, idle: bounce, brief: bounce, read, unknown: UNKNOWN, converted: CONVERTED };
}

interface Run {
  records: ClickRecord[];
  points: number;
}

/** The latest stretch of clicks that looks most like an attack (a CUSUM test). `doubt` is weight that it must make up. */
function findRun(evidence: Evidence, records: ClickRecord[], doubt: number): Run | null {
  const { own, baseline } = evidence;
  if (records.length < SHORTEST_RUN - 1 || isEngaged(own.outcome) || isForgiven(evidence)) return null;
  let best = { start: -1, weight: doubt + FREE_WEIGHT };
  for (const likelihoods of own.outcome === 'brief'
    ? [ofBouncer(baseline)]
    : [ofBouncer(baseline), ofSilentBot(baseline)]) {
    let weight = likelihoods[own.outcome];
    for (let start = records.length - 1; start >= 0; start--) {
      weight += likelihoods[records[start]?.outcome ?? 'unknown'];
      if (weight > best.weight && records.length - start >= SHORTEST_RUN - 1) best = { start, weight };
    }
  }
  const run = records.slice(best.start);
  if (best.start < 0 || haveStopped(run, own)) return null;
  return { records: [...run, own], points: (best.weight - doubt - FREE_WEIGHT) * POINTS_PER_WEIGHT };
}

/** The more readers a group has had, the more chances it has had of an innocent run. */
function doubtFrom(readers = 0): number {
  return 1.5 * Math.log1p(readers);
}

/** Rare traits on many addresses: one machine behind a network of home proxies. */
export const rotatingAddresses: Signal = (evidence) => {
  const {
    own,
    histories: { traits },
  } = evidence;
  if (!traits || isEngaged(own.outcome)) return null;
  // A run in disguise is not held against other time zones, or against those who come openly at another hour.
  const isHiddenTwin = (record: ClickRecord): boolean => record.hidden && record.traits === own.traits;
  const mayHaveHidden = own.hidden || within(traits.records, own, 1).some(isHiddenTwin);
  const records = traits.records.filter((record) => !record.hidden || (mayHaveHidden && isHiddenTwin(record)));
  const run = findRun(evidence, records, doubtFrom(traits.readers));
  if (!run) return null;
  const addresses = countDistinct(run.records, 'address');
  return addresses < SHORTEST_RUN ? null : graded('rotating_addresses', run.points, MOST_POINTS, () => ({ addresses }));
};

export const runInDisguise: Signal = (evidence) => {
  const { disguise } = evidence.histories;
  const run = disguise && findRun(evidence, disguise.records, Math.log1p(disguise.readers ?? 0));
  return run ? graded('repeat_hidden', run.points, MOST_POINTS, () => ({ clicks: run.records.length })) : null;
};

/** A sweep over a range that the address data does not know for a data centre's. */
export const runInRange: Signal = (evidence) => {
  const { range } = evidence.histories;
  const run = range && findRun(evidence, uniqBy(range.records, 'address'), 1);
  if (!run) return null;
  return graded('repeat_range', run.points, MOST_POINTS, () => ({
    clicks: run.records.length,
    addresses: countDistinct(run.records, 'address'),
    range: rentedRangeOf(evidence.ip),
  }));
};

export const runInTimeZone: Signal = (evidence) => {
  const { clock } = evidence.histories;
  const run =
    clock &&
    findRun(evidence, uniqBy(uniqBy(clock.records, 'traits'), 'address'), FREE_WEIGHT + doubtFrom(clock.readers));
  if (!run) return null;
  return graded('click_farm', run.points, MOST_POINTS, () => ({ devices: countDistinct(run.records, 'device') }));
};

/** Finds one offender among the many people behind an address, by its kind of device where that is telling. */
export const runAtAddress: Signal = (evidence) => {
  const { own, histories } = evidence;
  if (histories.address.records.length < SHORTEST_RUN - 1) return null;
  const records = firstClicks(histories.address.records);
  const tell = (run: Run | null): Reason | null =>
    run && graded('repeat_address', run.points, MOST_POINTS, () => ({ clicks: run.records.length }));
  const lookAlikes = records.filter(({ traits }) => traits === own.traits);
  return strongest([
    tell(findRun(evidence, lookAlikes, hasCommonTraits(evidence) ? 2 : 0)),
    // Each other kind of device counts once, so that one offender's run is not held against its neighbours.
    tell(findRun(evidence, uniqBy(records, 'traits'), 3)),
  ]);
};
