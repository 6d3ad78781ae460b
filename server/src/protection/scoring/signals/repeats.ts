/**
 * Clicking again is no offence: shoppers compare, and customers return. Clicking again and again without reading is.
 * So each other click of the same visitor adds points or takes them away, by how its visit went.
 */
import { clamp, sortBy, unionBy } from 'lodash-es';
import { isDataCentre, lineOf } from '../address';
import { hasCommonTraits, isCrowded, shareOfTraits } from '../crowd';
import { graded, type Evidence, type Signal } from '../evidence';
import { usualBounceShare } from '../history/baseline';
import { areUnreportedTwins, DAY_SECONDS, HOUR_SECONDS, type ClickRecord } from '../history/click-history';
import { rentedRangeOf } from '../history/keys';
import { isEngaged, isShallow, type Outcome } from '../outcome';
import { isForgiven } from './goodwill';
import { countDistinct } from './statistics';
import { haveStopped, within, withoutFumbles } from './timing';

type Weights = Record<Outcome, number>;

// The less sure it is that a click was the same person's, the less a bounce counts and the more reading does.
const SAME_DEVICE: Weights = { blank: 36, idle: 36, brief: 36, unknown: 9, read: -14, converted: -14 };
const SAME_TRAITS: Weights = { blank: 26, idle: 28, brief: 26, unknown: 6, read: -30, converted: -60 };
const STRANGER: Weights = { blank: 12, idle: 20, brief: 8, unknown: 3, read: -35, converted: -60 };
const NEIGHBOUR: Weights = { blank: 20, idle: 26, brief: 4, unknown: 9, read: -25, converted: -60 };

/** For clicking three times or more, when each visit whose end is known was a bounce. */
const NEVER_READ_POINTS = 7;
/** For coming back within an hour of a bounce, with the browser's storage wiped. */
const SOON_AFTER_POINTS = 30;
/** Taken off for each doubling of the traits' share of readers, from one in a hundred on. */
const COMMON_TRAITS_POINTS = 6;
const RARE_SHARE = 0.01;
/** A lost closing hit is no bounce, however many people at one address lose theirs. */
const MOST_FOR_OTHERS_LOST_ENDS = 18;
const FADES_AFTER = 14 * DAY_SECONDS;
/** Where more visitors than this bounce, a bounce says less. */
const TYPICAL_BOUNCE_SHARE = 0.4;

function addUp({ own, baseline, network }: Evidence, records: ClickRecord[], strangers: Weights): number {
  const bounceWorth = clamp(Math.log(usualBounceShare(baseline)) / Math.log(TYPICAL_BOUNCE_SHARE), 0.25, 1);
  let [points, forOthersLostEnds, lost, bounces] = [0, 0, 0, 0];
  const counted = withoutFumbles(records, own);
  for (const record of counted) {
    const weights = record.device === own.device ? SAME_DEVICE : record.traits === own.traits ? SAME_TRAITS : strangers;
    const outcome = record.browsed ? 'read' : record.outcome;
    const worth = (isShallow(outcome) ? bounceWorth : 1) * (own.at - record.at > FADES_AFTER ? 0.5 : 1);
    const isOthersLostEnd = outcome === 'unknown' && record.device !== own.device && !isDataCentre(network);
    if (isOthersLostEnd) forOthersLostEnds += weights.unknown * worth;
    else points += weights[outcome] * worth;
    if (outcome === 'unknown') lost += 1;
    if (isShallow(outcome)) bounces += 1;
  }
  points += Math.min(forOthersLostEnds, MOST_FOR_OTHERS_LOST_ENDS);
  const onlyEverBounces = isShallow(own.outcome) && bounces > 0 && bounces + lost === counted.length;
  return points + (onlyEverBounces && lost > 0 ? NEVER_READ_POINTS * bounceWorth : 0);
}

/** Whether look-alike bounces under other device ids are one person in private windows, or several people. */
function sameHandPoints(evidence: Evidence, records: ClickRecord[]): number {
  const { own } = evidence;
  const twins = records.filter(
    ({ traits, device, outcome }) => traits === own.traits && device !== own.device && isShallow(outcome),
  );
  if (twins.length === 0) return 0;
  const cameSoonAfter = twins.some(({ at }, index) => Math.abs((twins[index + 1] ?? own).at - at) <= HOUR_SECONDS);
  const isAlone = countDistinct(records, 'traits') <= 2;
  return (
    (cameSoonAfter && isAlone ? SOON_AFTER_POINTS : 0) -
    COMMON_TRAITS_POINTS * Math.log2(Math.max(1, shareOfTraits(evidence) / RARE_SHARE))
  );
}

export const repeatsByDevice: Signal = (evidence) => {
  const records = evidence.histories.device?.records ?? [];
  if (records.length === 0) return null;
  return graded('repeat_device', addUp(evidence, records, SAME_DEVICE), 100, () => ({ clicks: records.length + 1 }));
};

export const repeatsByAddress: Signal = (evidence) => {
  const { records, unreported = 0 } = evidence.histories.address;
  if (records.length === 0 || isCrowded(evidence)) return null;
  const all = [...records, evidence.own];
  // Of more identical devices than fill a classroom, some would have reported.
  const extra = evidence.histories.traits && areUnreportedTwins(all) ? unreported : 0;
  const points = addUp(evidence, records, STRANGER) + sameHandPoints(evidence, records) + extra * SAME_TRAITS.unknown;
  const [clicks, addresses] = [all.length + extra, countDistinct(all, 'address')];
  return addresses > 1
    ? graded('repeat_range', points, 100, () => ({ clicks, addresses, range: lineOf(evidence.ip) }))
    : graded('repeat_address', points, 100, () => ({ clicks }));
};

export const repeatsByRange: Signal = (evidence) => {
  const records = evidence.histories.range?.records ?? [];
  if (records.length === 0 || !isDataCentre(evidence.network) || isForgiven(evidence)) return null;
  const addresses = countDistinct([...records, evidence.own], 'address');
  if (addresses === 1) return null;
  return graded('repeat_range', addUp(evidence, records, NEIGHBOUR), 60, () => ({
    clicks: records.length + 1,
    addresses,
    range: rentedRangeOf(evidence.ip),
  }));
};

/** With no address in common, the first look-alike is put down to chance. */
const CHANCE_POINTS = -28;

/** The address data misses some VPN exits, so a rare device's plain-looking clicks count if they came with the others. */
function disguisedClicks(evidence: Evidence): ClickRecord[] {
  const { own, histories } = evidence;
  const known = histories.disguise?.records ?? [];
  if (!histories.traits || shareOfTraits(evidence) >= RARE_SHARE) return known;
  const twins = histories.traits.records.filter(({ traits }) => traits === own.traits);
  if (!histories.disguise && (isEngaged(own.outcome) || !twins.some(({ hidden }) => hidden))) return [];

  const bounces = [...twins.filter(({ outcome }) => isShallow(outcome)), own];
  const hasNeighbour = (record: ClickRecord): boolean => within(bounces, record, 1).some((other) => other !== record);
  if (!histories.disguise && !within(bounces, own, 1).some(({ hidden }) => hidden)) return [];
  const related = twins.filter((record) => record.hidden || hasNeighbour(record));
  return sortBy(unionBy(known, related, 'click'), 'at');
}

export const repeatsInDisguise: Signal = (evidence) => {
  const records = disguisedClicks(evidence);
  if (records.length === 0 || isForgiven(evidence) || haveStopped(records, evidence.own)) return null;
  const points = addUp(evidence, records, SAME_TRAITS) + sameHandPoints(evidence, records) + CHANCE_POINTS;
  // Someone who has not bounced, or has a common device, may well be a stranger unless they came on a bounce's heels.
  const followsBounce = within(records, evidence.own, 1).some(({ outcome }) => isShallow(outcome));
  const doubts = [!isShallow(evidence.own.outcome), hasCommonTraits(evidence), !followsBounce].filter(Boolean).length;
  return graded('repeat_hidden', points, doubts > 1 ? 35 : 75, () => ({ clicks: records.length + 1 }));
};
