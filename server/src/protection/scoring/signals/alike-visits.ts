import type { Reason } from '@clickweir/contract';
import { shareOfClicks } from '../crowd';
import { graded, strongest, type Evidence, type Signal } from '../evidence';
import { lengthBand, usualLengthShare } from '../history/baseline';
import { firstClicks, type ClickRecord, type ClickHistory } from '../history/click-history';
import { hasInput } from '../outcome';
import { isForgiven } from './goodwill';
import { surprise } from './statistics';

const FEWEST_VISITS = 5;
const BAND_WIDTHS = [1, 2, 3, 4, 5, 6];
/** Lengths that this many of all visits have are not a likeness. */
const WIDEST_SHARE = 0.5;
const POINTS_PER_SURPRISE = 15;
/** A kind of device with this many honest readers is a popular model, and moves with the domain's own fashions. */
const POPULAR_READERS = 40;
/** Travellers from one far time zone never make this share of a site's clicks. */
const FLOOD_SHARE = 0.02;

function likeness({ own, baseline }: Evidence, clickHistory: ClickHistory | undefined, doubt: number): Reason | null {
  if (!clickHistory || clickHistory.records.length < FEWEST_VISITS - 1) return null;
  const visits = [...clickHistory.records, own].filter(({ outcome }) => outcome !== 'unknown');
  if (visits.length < FEWEST_VISITS || visits.some(({ outcome }) => outcome === 'converted')) return null;
  // Nothing but bounces is for the signals of repetition to judge.
  if (!visits.some(({ outcome }) => outcome === 'read')) return null;
  // A visit whose end is unknown is taken for one more like the last, unless any of the others stands out.
  const model = visits.at(-1) as ClickRecord;
  if (model !== own && !visits.every(({ outcome }) => hasInput(outcome))) return null;
  // A visit that began moments ago is only as long as it has had time to be.
  const settled = visits.filter((record) => record === own || Math.abs(own.at - record.at) > own.seconds);
  const bands = settled.filter(({ outcome }) => hasInput(outcome)).map(({ seconds }) => lengthBand(seconds));
  const ownBand = lengthBand(model.seconds);

  let best = { weight: 0, alike: 0 };
  for (const width of BAND_WIDTHS) {
    for (let first = Math.max(0, ownBand - width + 1); first <= ownBand; first++) {
      const usual = usualLengthShare(baseline, first, width);
      const alike = bands.filter((band) => band >= first && band < first + width).length;
      const weight = usual > WIDEST_SHARE || alike < FEWEST_VISITS ? 0 : surprise(alike, settled.length, usual);
      if (weight > best.weight) best = { weight, alike };
    }
  }
  const points = (best.weight - doubt) * POINTS_PER_SURPRISE;
  return graded('alike_visits', points, 90, () => ({ visits: best.alike, seconds: model.seconds }));
}

/** Travellers share a far time zone with whoever else is there, so only a flood of new devices counts against one. */
function zoneCohort(evidence: Evidence): ClickHistory | undefined {
  const { own, histories } = evidence;
  if (!histories.clock || own.returning) return histories.clock;
  const newcomers = { ...histories.clock, records: firstClicks(histories.clock.records) };
  return hasInput(own.outcome) && shareOfClicks(evidence, newcomers) >= FLOOD_SHARE ? newcomers : undefined;
}

/** A script that acts out reading stays about as long each time. People bounce, skim and linger. */
export const alikeVisits: Signal = (evidence) => {
  const { outcome } = evidence.own;
  if (!hasInput(outcome) && outcome !== 'unknown') return null;
  const { device, address, range, traits, disguise } = evidence.histories;
  const cohorts = isForgiven(evidence) ? [] : [range, traits, disguise, zoneCohort(evidence)];
  return strongest([
    // One person has habits, so more is asked of a single device.
    likeness(evidence, device, 8),
    likeness(evidence, address, 8),
    ...cohorts.map((clickHistory) =>
      (clickHistory?.readers ?? 0) < POPULAR_READERS ? likeness(evidence, clickHistory, 7) : null,
    ),
  ]);
};
