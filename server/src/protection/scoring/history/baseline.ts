import type { Fetched } from '../observations';
import type { Outcome } from '../outcome';
import type { ClickRecord, Sighting } from './click-history';

export interface SeenVisitor extends Sighting {
  /** Its kind of sender or, for a forwarder, that one's network. */
  via: number | string;
  hasRead: boolean;
}

/** The domain's latest visitors by how they came, oldest first. */
export type Arrivals = Record<'direct' | 'forwarded', SeenVisitor[]>;

type KnownOutcome = Exclude<Outcome, 'unknown'>;

/** A moving average over about `count` clicks. */
interface Share {
  share: number;
  count: number;
}

/** How the domain's ordinary ad visitors behave. Signals measure against this, so that no site's habits look like fraud. */
export interface Baseline {
  /** All ad clicks so far, and those that went on to read. */
  clicks: number;
  readers: number;
  /** A running sample of first clicks that aroused no suspicion on arrival. */
  sample: number;
  outcomes: Record<KnownOutcome, number>;
  /** The sample's visits that had input, by `lengthBand`. */
  lengths: number[];
  /** Whether its visitors come directly or through a proxy. Absent before the first. */
  arrivals?: Arrivals;
  /** The ordinary clicks that the tracker reported. */
  ranScript?: Share;
  /** Of the others, those that fetched the page's assets. */
  fetchedAssets?: Share;
}

const LAST_BAND = 23;
/** At this size the sample is halved, so that the baseline follows a new campaign or page. */
const FULL_SAMPLE = 1000;
/** A new domain starts as if it had seen this many visits of a typical site. */
const PRIOR_VISITS = 30;
const TYPICAL: Record<KnownOutcome, number> = { blank: 0.15, idle: 0.05, brief: 0.2, read: 0.57, converted: 0.03 };
const TYPICAL_BAND_SHARE = 0.07;
/** However rare something has been, it is never taken as rarer than this. */
const LEAST_SHARE = 0.01;

export function emptyBaseline(): Baseline {
  const outcomes = { blank: 0, idle: 0, brief: 0, read: 0, converted: 0 };
  return { clicks: 0, readers: 0, sample: 0, outcomes, lengths: Array<number>(LAST_BAND + 1).fill(0) };
}

/** Each band of visit lengths is √2 times as long as the one before. */
export function lengthBand(seconds: number): number {
  return Math.min(LAST_BAND, Math.floor(2 * Math.log2(Math.max(1, seconds))));
}

/** Puts a visit into the sample, or takes an earlier state of it out again. */
export function tally(
  baseline: Baseline,
  { outcome, seconds }: Pick<ClickRecord, 'outcome' | 'seconds'>,
  change: 1 | -1,
): void {
  if (outcome === 'unknown') return;
  const changed = (count = 0): number => Math.max(0, count + change);
  baseline.sample = changed(baseline.sample);
  baseline.outcomes[outcome] = changed(baseline.outcomes[outcome]);
  if (outcome === 'read' || outcome === 'brief')
    baseline.lengths[lengthBand(seconds)] = changed(baseline.lengths[lengthBand(seconds)]);
  if (baseline.sample < FULL_SAMPLE) return;

  const half = (count: number): number => Math.round(count / 2);
  baseline.sample = half(baseline.sample);
  baseline.lengths = baseline.lengths.map(half);
  for (const name of Object.keys(TYPICAL) as KnownOutcome[]) baseline.outcomes[name] = half(baseline.outcomes[name]);
}

/** A share starts at nothing, so that a site has to show that its visitors run the script or fetch its assets. */
const NO_SHARE: Share = { share: 0, count: 3 };
const SHARE_CLICKS = 100;

function withClick({ share, count }: Share, counts: boolean): Share {
  return { share: share + (Number(counts) - share) / (count + 1), count: Math.min(count + 1, SHARE_CLICKS) };
}

/** Notes an ordinary click that the tracker reported or, with `logOnly`, that it did not. */
export function tallySources(baseline: Baseline, logOnly: Fetched | undefined): void {
  baseline.ranScript = withClick(baseline.ranScript ?? NO_SHARE, !logOnly);
  if (logOnly) baseline.fetchedAssets = withClick(baseline.fetchedAssets ?? NO_SHARE, logOnly.assets);
}

function shareOf(baseline: Baseline, count: number, typical: number): number {
  return Math.max(LEAST_SHARE, (count + typical * PRIOR_VISITS) / (baseline.sample + PRIOR_VISITS));
}

/** The share of ordinary visits that end in one of these ways. */
export function usualShare(baseline: Baseline, ...outcomes: KnownOutcome[]): number {
  let [count, typical] = [0, 0];
  for (const outcome of outcomes) {
    count += baseline.outcomes[outcome];
    typical += TYPICAL[outcome];
  }
  return Math.min(1 - LEAST_SHARE, shareOf(baseline, count, typical));
}

export function usualBounceShare(baseline: Baseline): number {
  return usualShare(baseline, 'blank', 'idle', 'brief');
}

/** The share of ordinary visits that had input and lasted for a time in `width` bands from `first` on. */
export function usualLengthShare(baseline: Baseline, first: number, width: number): number {
  const count = baseline.lengths.slice(first, first + width).reduce((sum, visits) => sum + visits, 0);
  return shareOf(baseline, count, TYPICAL_BAND_SHARE * width);
}
