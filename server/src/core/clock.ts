export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Processes' clocks and queues differ by less than this, so only what is later by more is surely later. */
export const CLOCK_SLACK = MINUTE;

/** The instant so many milliseconds later, or earlier when negative. */
export function shift(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds);
}
