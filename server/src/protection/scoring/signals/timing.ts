import { HOUR_SECONDS, type Mark } from '../history/click-history';

/** Someone who clicks every day may stay away this long. */
const DAILY_PAUSE = 36 * HOUR_SECONDS;

/** The other clicks that lie within so many hours of this one. */
export function within(marks: Mark[], own: Mark, hours: number): Mark[] {
  return marks.filter(({ at }) => Math.abs(own.at - at) < hours * HOUR_SECONDS);
}

/** These clicks stopped far longer ago than they ever paused, so a look-alike who comes now is likely a stranger. */
export function haveStopped(marks: Mark[], own: Mark): boolean {
  const silence = own.at - (marks.at(-1) ?? own).at;
  return silence > DAILY_PAUSE && marks.every(({ at }, index) => silence > 2 * (at - (marks[index - 1]?.at ?? at)));
}
