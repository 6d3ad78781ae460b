import { HOUR_SECONDS, type ClickRecord } from '../history/click-history';

/** Someone who clicks every day may stay away this long. */
const DAILY_PAUSE = 36 * HOUR_SECONDS;

/** The other clicks that lie within so many hours of this one. */
export function within(records: ClickRecord[], own: ClickRecord, hours: number): ClickRecord[] {
  return records.filter(({ at }) => Math.abs(own.at - at) < hours * HOUR_SECONDS);
}

/** These clicks stopped far longer ago than they ever paused, so a look-alike who comes now is likely a stranger. */
export function haveStopped(records: ClickRecord[], own: ClickRecord): boolean {
  const silence = own.at - (records.at(-1) ?? own).at;
  return silence > DAILY_PAUSE && records.every(({ at }, index) => silence > 2 * (at - (records[index - 1]?.at ?? at)));
}
