import type { Observations } from './observations';

/**
 * How a visit went.
 * - `blank`: left within seconds, with no input.
 * - `idle`: stayed, with no input.
 * - `brief`: touched the page, and left within seconds.
 */
export const OUTCOMES = ['unknown', 'blank', 'idle', 'brief', 'read', 'converted'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const IDLE_SECONDS = 10;
export const READING_SECONDS = 15;

export interface Conduct {
  durationSec: number | null;
  interactions: number | null;
  pageViews: number;
  converted: boolean;
  evidence: Pick<Observations, 'left' | 'unseenInput'>;
}

export function outcomeOf({ durationSec, interactions: counted, pageViews, converted, evidence }: Conduct): Outcome {
  const interactions = counted === 0 && evidence.unseenInput ? null : counted;
  // A form that was sent without a touch or a key was sent by a script.
  if (converted && interactions !== 0) return 'converted';
  if (durationSec === null) return 'unknown';
  if (interactions === 0 && durationSec >= IDLE_SECONDS) return 'idle';
  if (durationSec >= READING_SECONDS) return interactions === null ? 'unknown' : 'read';
  // Closing one page to open the next is no exit.
  if (!evidence.left || pageViews > 1) return 'unknown';
  // Whatever was done in an embedded form or through a screen reader, it may have been all that they came for.
  if (interactions !== counted) return 'unknown';
  return interactions === 0 ? 'blank' : 'brief';
}

export function isSilent(outcome: Outcome): boolean {
  return outcome === 'blank' || outcome === 'idle';
}

export function isShallow(outcome: Outcome): boolean {
  return outcome === 'brief' || isSilent(outcome);
}

/** The page was used, and nothing was bought. */
export function hasInput(outcome: Outcome): boolean {
  return outcome === 'brief' || outcome === 'read';
}

export function isEngaged(outcome: Outcome): boolean {
  return outcome === 'read' || outcome === 'converted';
}
