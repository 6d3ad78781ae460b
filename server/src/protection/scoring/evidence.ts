import type { DomainRules, PointerReport, Reason, ReasonCode, Suspicion } from '@clickweir/contract';
import type { NetworkFacts } from '../network/facts';
import type { BrowserFinding } from './browser';
import type { Baseline } from './history/baseline';
import type { ClickRecord, ClickHistory } from './history/click-history';
import type { Histories } from './history/keys';

/** What the domain's history says around one visit. */
export interface Recollection {
  /** This visit. */
  own: ClickRecord;
  /** Their records are those of other clicks only, and there are none when this visit is no ad click. */
  histories: Histories<ClickHistory>;
  baseline: Baseline;
  /** Why its conversion is not believed. */
  conversionDoubts: Reason[];
}

export type SuspectPlacement = Suspicion & { value: string };

/** All that a score is made from. */
export interface Evidence extends Recollection {
  adClick: boolean;
  /** The wait for the tracker is over, and only the site's log shows the click. */
  logOnly: boolean;
  ip: string;
  network: NetworkFacts;
  /** The address is shared by its nature, whatever its traffic has shown. */
  sharedNetwork: boolean;
  allowed: boolean;
  /** The click's placement, if that is a suspect which Google's report bears out. */
  suspect?: SuspectPlacement;
  /** The user has marked its conversion as real. */
  markedReal: boolean;
  findings: BrowserFinding[];
  timeZone?: string;
  pointer?: PointerReport;
  rules: DomainRules;
}

export type Signal = (evidence: Evidence) => Reason | null;

export function reason(code: ReasonCode, points: number, params: Reason['params'] = {}): Reason {
  return { code, points: Math.round(points), params };
}

/** Less than this says nothing, and would only clutter an honest visitor's page. */
const WORTH_TELLING = 5;

/** A reason whose points grow with the evidence, up to `most`. Its params are worked out only if it is told. */
export function graded(code: ReasonCode, points: number, most: number, params: () => Reason['params']): Reason | null {
  return points >= WORTH_TELLING ? reason(code, Math.min(points, most), params()) : null;
}

/** For signals that look at the same clicks from different sides, and so must not add up. */
export function strongest(reasons: (Reason | null | undefined)[]): Reason | null {
  let best: Reason | null = null;
  for (const candidate of reasons) if (candidate && candidate.points > (best?.points ?? 0)) best = candidate;
  return best;
}
