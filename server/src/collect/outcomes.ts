import { Counter } from 'prom-client';
import { metricsOf } from '../operations/metrics';
import { perServer } from '../parts';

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

export const hitCounterOf = perServer(
  (parts) =>
    new Counter({
      name: 'clickweir_hits_total',
      help: 'Hits by what became of them',
      labelNames: ['outcome'],
      registers: [metricsOf(parts)],
    }),
);
