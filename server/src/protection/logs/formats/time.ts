import moment from 'moment-timezone';
import { SECOND } from '../../../core/clock';
import { remember } from '../../../core/remember';

/** A log's lines share their minute, so the library reads each minute once and the seconds are added to it. */
function timeReader(minuteFormat: moment.MomentFormatSpecification): (minute: string, seconds?: string) => number {
  const startOf = remember(100, (minute: string) => moment.utc(minute, minuteFormat, 'en', true).valueOf());
  return (minute, seconds) => (Number(seconds) < 61 ? startOf(minute) + Math.round(Number(seconds) * SECOND) : NaN);
}

const fromCommonMinute = timeReader('DD/MMM/YYYY:HH:mm ZZ');
const fromIsoMinute = timeReader(moment.ISO_8601);

/** Reads `10/Mar/2027:15:04:05 -0300`. */
export function readCommonTime(text: string): number {
  return fromCommonMinute(text.slice(0, 17) + text.slice(-6), text.slice(18, -6));
}

/** Reads `2027-03-10T15:04:05.123Z`. A time without a zone is in UTC, as the W3C format prescribes. */
export function readIsoTime(text: string): number {
  const [, minute, seconds, zone = ''] = /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d):([\d.]+)(Z|[+-][\d:]+)?$/.exec(text) ?? [];
  return minute ? fromIsoMinute(minute + zone, seconds) : NaN;
}

/** JSON logs have a setting for their times: text, or seconds, milliseconds or nanoseconds since 1970. */
export function readJsonTime(value: unknown): number {
  if (typeof value !== 'string' && typeof value !== 'number') return NaN;
  const number = Number(value);
  if (Number.isNaN(number)) return readIsoTime(String(value)) || readCommonTime(String(value));
  if (number > 1e17) return Math.round(number / 1e6);
  return Math.round(number > 1e11 ? number : number * SECOND);
}
