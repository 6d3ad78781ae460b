export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The most by which two processes may disagree about the time, through clock drift and queueing. */
export const CLOCK_SLACK = MINUTE;

/** The instant so many milliseconds later, or earlier when negative. */
export function shift(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}
