/**
 * Clicking again is no offence: shoppers compare, and customers return. Clicking again and again without reading is.
 * So each other click of the same visitor adds points or takes them away, by how its visit went.
 */
import { clamp } from 'lodash-es';
import { lineOf } from '../address';
import { hasCommonTraits, isCrowded, shareOfTraits } from '../crowd';
import { graded, type Evidence, type Signal } from '../evidence';
import { rentedRangeOf } from '../history/keys';
import { usualBounceShare } from '../history/norm';
import { DAY_SECONDS, HOUR_SECONDS, type Mark } from '../history/trail';
import { isShallow, type Outcome } from '../outcome';
import { isForgiven } from './goodwill';
import { countDistinct } from './statistics';

type Weights = Record<Outcome, number>;

// The less sure it is that a click was the same person's, the less a bounce counts and the more reading does.
const SAME_DEVICE: Weights = { blank: 36, idle: 36, brief: 36, unknown: 9, read: -14, converted: -14 };
const SAME_TRAITS: Weights = { blank: 26, idle: 28, brief: 24, unknown: 6, read: -35, converted: -60 };
const STRANGER: Weights = { blank: 14, idle: 20, brief: 8, unknown: 3, read: -35, converted: -60 };
const NEIGHBOUR: Weights = { blank: 20, idle: 26, brief: 4, unknown: 9, read: -25, converted: -60 };

const SOON_AFTER_POINTS = 14;
/** Back within the hour with both a new device id and a new address. */
const COVERING_TRACKS_POINTS = 27;
/** Taken off for each doubling of how common the traits are. */
const COMMON_TRAITS_POINTS = 6;
const FADES_AFTER = 14 * DAY_SECONDS;
const FUMBLE = { seconds: 20, taps: 3 };
/** Where more visitors than this bounce, a bounce says less. */
const TYPICAL_BOUNCE_SHARE = 0.4;

/** Two or three taps within seconds are one attempt to open the page, and only the last of them counts. */
function withoutFumbles(marks: Mark[], own: Mark): Mark[] {
  const bursts: Mark[][] = [];
  for (const mark of [...marks, own].sort((a, b) => a.at - b.at)) {
    const last = bursts.at(-1)?.at(-1);
    if (last && last.device === mark.device && mark.at - last.at <= FUMBLE.seconds) bursts.at(-1)?.push(mark);
    else bursts.push([mark]);
  }
  const counted = bursts.flatMap((taps) =>
    taps.length > FUMBLE.taps ? taps : taps.includes(own) ? [] : taps.slice(-1),
  );
  return counted.filter((mark) => mark !== own);
}

function addUp({ own, norm }: Evidence, marks: Mark[], strangers: Weights): number {
  const bounceWorth = clamp(Math.log(usualBounceShare(norm)) / Math.log(TYPICAL_BOUNCE_SHARE), 0.25, 1);
  let points = 0;
  for (const mark of withoutFumbles(marks, own)) {
    const weights = mark.device === own.device ? SAME_DEVICE : mark.traits === own.traits ? SAME_TRAITS : strangers;
    const worth = (isShallow(mark.outcome) ? bounceWorth : 1) * (own.at - mark.at > FADES_AFTER ? 0.5 : 1);
    points += weights[mark.outcome] * worth;
  }
  return points;
}

/** Whether look-alike bounces under other device ids are one person in private windows, or several people. */
function sameHandPoints(evidence: Evidence, marks: Mark[]): number {
  const { own } = evidence;
  const twins = marks.filter(
    (mark) => mark.traits === own.traits && mark.device !== own.device && isShallow(mark.outcome),
  );
  if (twins.length === 0) return 0;
  const links = twins.map((mark, index) => {
    const next = twins[index + 1] ?? own;
    if (Math.abs(next.at - mark.at) > HOUR_SECONDS) return 0;
    return next.address === mark.address ? SOON_AFTER_POINTS : COVERING_TRACKS_POINTS;
  });
  return Math.max(...links) - COMMON_TRAITS_POINTS * Math.log2(1 + 100 * shareOfTraits(evidence));
}

export const repeatsByDevice: Signal = (evidence) => {
  const marks = evidence.trails.device?.marks ?? [];
  if (marks.length === 0) return null;
  return graded('repeat_device', addUp(evidence, marks, SAME_DEVICE), 100, () => ({ clicks: marks.length + 1 }));
};

export const repeatsByAddress: Signal = (evidence) => {
  const { marks } = evidence.trails.address;
  if (marks.length === 0 || isCrowded(evidence)) return null;
  const points = addUp(evidence, marks, STRANGER) + sameHandPoints(evidence, marks);
  const clicks = marks.length + 1;
  const addresses = countDistinct([...marks, evidence.own], 'address');
  return addresses > 1
    ? graded('repeat_range', points, 100, () => ({ clicks, addresses, range: lineOf(evidence.ip) }))
    : graded('repeat_address', points, 100, () => ({ clicks }));
};

export const repeatsByRange: Signal = (evidence) => {
  const marks = evidence.trails.range?.marks ?? [];
  if (marks.length === 0 || isForgiven(evidence)) return null;
  const addresses = countDistinct([...marks, evidence.own], 'address');
  if (addresses === 1) return null;
  return graded('repeat_range', addUp(evidence, marks, NEIGHBOUR), 60, () => ({
    clicks: marks.length + 1,
    addresses,
    range: rentedRangeOf(evidence.ip),
  }));
};

/** With no address in common, the first look-alike is put down to chance. */
const CHANCE_POINTS = -21;

export const repeatsInDisguise: Signal = (evidence) => {
  const marks = evidence.trails.disguise?.marks ?? [];
  if (marks.length === 0 || isForgiven(evidence)) return null;
  const points = addUp(evidence, marks, SAME_TRAITS) + sameHandPoints(evidence, marks) + CHANCE_POINTS;
  return graded('repeat_hidden', points, hasCommonTraits(evidence) ? 50 : 75, () => ({ clicks: marks.length + 1 }));
};
