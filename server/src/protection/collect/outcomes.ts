import { range } from 'lodash-es';
import { Counter } from 'prom-client';
import { perServer } from '../../core/dependencies';
import { metricsOf } from '../../core/metrics';
import type { SessionWithClick } from '../traffic/clicks';
import type { ConversionRow } from '../traffic/conversions';

/** The hit is committed. A `duplicate` was so before. */
export type Kept = 'stored' | 'duplicate';
/** The hit is in order, but no person chose to see the page. */
export type Ignored = 'crawler' | 'prefetch' | 'framed';
/** Each is also the code of the problem document that the sender gets. */
export const REFUSALS = [
  'malformed_request',
  'unsupported_media_type',
  'too_large',
  'invalid_input',
  'unknown_site',
  'wrong_origin',
  'rate_limited',
  'unavailable',
  'internal_error',
] as const;
export type Refused = (typeof REFUSALS)[number];

export type Outcome = Kept | Ignored | Refused;

export function isRefusal(outcome: string): outcome is Refused {
  return (REFUSALS as readonly string[]).includes(outcome);
}

export interface HitResult {
  outcome: Outcome;
  /** As it stood at the end of the batch. */
  session?: SessionWithClick;
  /** This hit began the session. */
  opened?: boolean;
  conversion?: ConversionRow;
  /** Its domain lets pages know the verdict. */
  sharesVerdict?: boolean;
}

/** Follows a batch's hits from step to step, and notes what became of each. */
export class Results {
  private readonly results: HitResult[] = [];
  /** The places in the batch of the hits that no step has dropped. */
  private places: number[];

  constructor(size: number) {
    this.places = range(size);
  }

  /** Takes the remaining hits through a step, and gives those that it did not drop. */
  keep<From, To extends object>(hits: From[], step: (hit: From) => To | Outcome): To[] {
    const kept: To[] = [];
    this.places = this.places.filter((place, index) => {
      const next = step(hits[index] as From);
      if (typeof next === 'string') this.results[place] = { outcome: next };
      else kept.push(next);
      return typeof next !== 'string';
    });
    return kept;
  }

  /** Takes the results of the remaining hits, and gives those of the whole batch. */
  finish(remaining: HitResult[]): HitResult[] {
    remaining.forEach(({ outcome, session, opened, conversion, sharesVerdict }, index) => {
      this.results[this.places[index] as number] = { outcome, session, opened, conversion, sharesVerdict };
    });
    return this.results;
  }
}

export const hitCounterOf = perServer(
  (deps) =>
    new Counter({
      name: 'clickweir_hits_total',
      help: 'Hits by what became of them',
      labelNames: ['outcome'],
      registers: [metricsOf(deps)],
    }),
);
