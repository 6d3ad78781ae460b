import moment from 'moment-timezone';
import { HOUR, MINUTE, SECOND } from '../../../core/clock';
import { rememberLast } from './remember-last';

const CLOCK = String.raw`([01]\d|2[0-3]):([0-5]\d):([0-6]\d(?:\.\d+)?)`;

/**
 * The pattern captures the day, the clock's three parts and the zone. A date library is too slow for every line, so it
 * reads only the day, when that changes.
 */
function timeReader(pattern: RegExp, dayFormat: string): (text: string) => number {
  let latest = { day: '', zone: '', midnight: NaN };
  return rememberLast((text) => {
    const [, day, hours, minutes, seconds, zone = 'Z'] = pattern.exec(text) ?? [];
    if (!day) return NaN;
    if (day !== latest.day || zone !== latest.zone) {
      latest = { day, zone, midnight: moment.utc(`${day} ${zone}`, `${dayFormat} Z`, 'en', true).valueOf() };
    }
    return latest.midnight + Number(hours) * HOUR + Number(minutes) * MINUTE + Math.round(Number(seconds) * SECOND);
  });
}

/** Reads `10/Mar/2027:15:04:05 -0300`. */
export const readCommonTime = timeReader(new RegExp(`^(.{11}):${CLOCK} (.{5})$`), 'DD/MMM/YYYY');

/** Reads `2027-03-10T15:04:05.123Z`. A time without a zone is in UTC, as the W3C format prescribes. */
export const readIsoTime = timeReader(new RegExp(`^(.{10})[T ]${CLOCK}([Z+-].{0,5})?$`), 'YYYY-MM-DD');

/** JSON logs have a setting for their times: text, or seconds, milliseconds or nanoseconds since 1970. */
export function readJsonTime(value: unknown): number {
  if (typeof value !== 'string' && typeof value !== 'number') return NaN;
  const number = Number(value);
  if (Number.isNaN(number)) return readIsoTime(String(value)) || readCommonTime(String(value));
  if (number > 1e17) return Math.round(number / 1e6);
  return Math.round(number > 1e11 ? number : number * SECOND);
}
