import type { Reason } from '@clickweir/contract';
import { sumBy } from 'lodash-es';
import { reason, strongest, type Evidence, type Signal } from './evidence';
import { alikeVisits } from './signals/alike-visits';
import { browserReasons, isProvenAutomated } from './signals/browser';
import { clickFarm } from './signals/click-farm';
import { clockwork } from './signals/clockwork';
import { conduct, mechanicalPointer } from './signals/conduct';
import { customer, forgiven } from './signals/goodwill';
import { lingering } from './signals/lingering';
import { browsed, noAssets, noScript, repeatsWithoutAssets } from './signals/log-only';
import { foreignClock, hiddenNetwork } from './signals/network';
import { suspectPlacement } from './signals/placement';
import { repeatsByAddress, repeatsByDevice, repeatsByRange, repeatsInDisguise } from './signals/repeats';
import { RULES } from './signals/rules';
import { rotatingAddresses, runAtAddress, runInDisguise, runInRange, runInTimeZone } from './signals/runs';
import { clickVolume } from './signals/volume';

export interface Scored {
  score: number;
  /** Weightiest first. Their points add up to the score. */
  reasons: Reason[];
  /** The score without the advertiser's own rules. */
  baseScore: number;
}

const TOP_SCORE = 100;

/** These see the same earlier clicks from different sides, so only the strongest counts. */
const REPETITION = [
  repeatsByDevice,
  repeatsByAddress,
  repeatsByRange,
  repeatsInDisguise,
  repeatsWithoutAssets,
  lingering,
  runAtAddress,
  runInDisguise,
  rotatingAddresses,
  runInRange,
  runInTimeZone,
  clickFarm,
];
const repetition: Signal = (evidence) => strongest(REPETITION.map((signal) => signal(evidence)));

const SIGNALS = [
  hiddenNetwork,
  foreignClock,
  repetition,
  clickVolume,
  clockwork,
  conduct,
  noScript,
  noAssets,
  browsed,
  alikeVisits,
  suspectPlacement,
  mechanicalPointer,
  customer,
  forgiven,
];

function gather(signals: Signal[], evidence: Evidence): Reason[] {
  return signals.map((signal) => signal(evidence)).filter((found) => found !== null);
}

/** Shrinks reasons of one sign in proportion, until together they are no larger than `most`. */
function shrink(reasons: Reason[], most: number): Reason[] {
  const factor = most / Math.abs(sumBy(reasons, 'points'));
  if (!(factor < 1)) return reasons;
  let sum = 0;
  // Rounding the running sum, and not each part, keeps the total exact.
  return reasons.map((found) => {
    const before = Math.round(sum * factor);
    sum += found.points;
    return { ...found, points: Math.round(sum * factor) - before };
  });
}

/** Makes the points add up to a score from 0 to 100. */
export function balance(reasons: Reason[]): Reason[] {
  if (reasons.length === 0) return reasons;
  const against = reasons.filter(({ points }) => points > 0);
  const inFavour = shrink(
    reasons.filter(({ points }) => points < 0),
    sumBy(against, 'points'),
  );
  return [...shrink(against, TOP_SCORE - sumBy(inFavour, 'points')), ...inFavour]
    .filter(({ points }) => points !== 0)
    .sort((a, b) => b.points - a.points);
}

/** Nothing in a visitor's favour outweighs proof of automation, or the advertiser's own rule or label. */
function withoutFavour(reasons: Reason[]): Reason[] {
  return reasons.filter(({ points }) => points > 0);
}

export function scoreVisit(evidence: Evidence): Scored {
  const found = [...browserReasons(evidence), ...gather(SIGNALS, evidence), ...evidence.conversionDoubts];
  const isProven = isProvenAutomated(evidence) || evidence.conversionDoubts.some(({ code }) => code === 'marked_fake');
  const reasons = balance(isProven ? withoutFavour(found) : found);
  const baseScore = sumBy(reasons, 'points');
  const cleared = evidence.allowed ? 'allowlisted' : evidence.markedReal && 'marked_real';
  if (cleared) return { score: 0, baseScore: 0, reasons: [...reasons, reason(cleared, 0 - baseScore)] };

  const broken = evidence.adClick ? gather(RULES, evidence) : [];
  if (broken.length === 0) return { score: baseScore, baseScore, reasons };
  return { score: TOP_SCORE, baseScore, reasons: balance([...broken, ...withoutFavour(found)]) };
}
