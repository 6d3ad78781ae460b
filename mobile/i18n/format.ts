import type { DaySpan, Locale } from '@clickweir/contract';
import { wallClock } from '@clickweir/contract/light';
import memoize from 'lodash/memoize';
import countryNames from '@/generated/countries.json';
import { translationFor } from '.';
import { offsetName } from './zones';

/** Stands for a figure that cannot be worked out, such as a rate with a zero denominator. */
export const NO_VALUE = '—';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const RELATIVE_UP_TO = 31 * DAY;
const MAGNITUDES = [
  [1e9, 'units.billions'],
  [1e6, 'units.millions'],
  [1e3, 'units.thousands'],
] as const;

type Maybe<Value> = Value | null | undefined;
/** An ISO timestamp, or milliseconds since 1970. */
type Instant = string | number;

export interface Format {
  number: (value: Maybe<number>, maxDigits?: number) => string;
  compact: (value: Maybe<number>) => string;
  money: (micros: Maybe<number>, currency: Maybe<string>) => string;
  rate: (percentage: Maybe<number>, digits?: number) => string;
  /** Of a calendar day, `YYYY-MM-DD`. */
  day: (day: Maybe<string>) => string;
  weekday: (day: Maybe<string>) => string;
  dayWithYear: (day: Maybe<string>) => string;
  span: (span: DaySpan) => string;
  /** A full hour, from 0 to 23. */
  hour: (hour: number) => string;
  /** Of an instant, in the format's zone. The zone is named wherever the device would say something else. */
  date: (instant: Maybe<Instant>) => string;
  time: (instant: Maybe<Instant>) => string;
  dateTime: (instant: Maybe<Instant>) => string;
  relative: (instant: Maybe<Instant>) => string;
  duration: (seconds: Maybe<number>) => string;
  country: (code: Maybe<string>) => string;
}

export const COUNTRY_CODES = Object.keys(countryNames.en);

function orDash<Value, Rest extends unknown[]>(
  format: (value: Value, ...rest: Rest) => string,
): (value: Maybe<Value>, ...rest: Rest) => string {
  return (value, ...rest) => (value == null ? NO_VALUE : format(value, ...rest));
}

/** Uses only the plain number and date formats of `Intl`, which Hermes has on both platforms. */
function createFormat(locale: Locale, timeZone?: string): Format {
  const { t } = translationFor(locale);
  const countries: Record<string, string> = countryNames[locale];
  const numbers = memoize(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
    JSON.stringify,
  );
  const dates = memoize(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
    JSON.stringify,
  );
  const dayAndMonth = { day: 'numeric', month: 'short' } as const;
  const clock = { hour: 'numeric', minute: '2-digit' } as const;

  const number = (value: number, maximumFractionDigits = 2): string => numbers({ maximumFractionDigits }).format(value);
  const inUtc = (options: Intl.DateTimeFormatOptions, instant: Instant | Date): string =>
    dates({ ...options, timeZone: 'UTC' }).format(new Date(instant));
  const dayAs = (options: Intl.DateTimeFormatOptions): Format['day'] => orDash((day: string) => inUtc(options, day));
  const instantAs = (options: Intl.DateTimeFormatOptions): Format['date'] =>
    orDash((given: Instant) => {
      const instant = new Date(given);
      const onDevice = dates(options).format(instant);
      if (!timeZone) return onDevice;
      // `Intl` throws on a zone whose name the phone does not know, so it is given none but UTC.
      const inZone = inUtc(options, wallClock(instant, timeZone));
      return inZone === onDevice ? inZone : `${inZone} ${offsetName(timeZone, instant)}`;
    });
  const date = instantAs({ ...dayAndMonth, year: 'numeric' });
  const [day, dayWithYear] = [dayAs(dayAndMonth), dayAs({ ...dayAndMonth, year: 'numeric' })];

  function span({ from, to }: DaySpan): string {
    const [fromYear, toYear] = [from, to].map((each) => new Date(each).getUTCFullYear());
    if (fromYear !== toYear) return `${dayWithYear(from)} – ${dayWithYear(to)}`;
    const last = toYear === new Date().getFullYear() ? day(to) : dayWithYear(to);
    return from === to ? last : `${day(from)} – ${last}`;
  }

  function compact(value: number): string {
    // 999,960 would round to "1,000K".
    const magnitude = MAGNITUDES.find(([size]) => Math.abs(value) >= size * 0.99995);
    return magnitude ? t(magnitude[1], { value: number(value / magnitude[0], 1) }) : number(value, 1);
  }

  function relative(instant: Instant): string {
    const ahead = (new Date(instant).getTime() - Date.now()) / 1000;
    const seconds = Math.abs(ahead);
    if (seconds < MINUTE) return t(ahead > 30 ? 'units.inAMoment' : 'units.justNow');
    if (seconds > RELATIVE_UP_TO) return date(instant);
    const [unit, size] =
      seconds < HOUR
        ? (['minutes', MINUTE] as const)
        : seconds < DAY
          ? (['hours', HOUR] as const)
          : (['days', DAY] as const);
    const count = (ahead > 0 ? Math.round : Math.floor)(seconds / size);
    return t(ahead > 0 ? 'units.ahead' : 'units.ago', { span: t(`units.${unit}`, { count }) });
  }

  function duration(exactSeconds: number): string {
    const total = Math.round(exactSeconds);
    const [days, hours] = [Math.floor(total / DAY), Math.floor((total % DAY) / HOUR)];
    const [minutes, seconds] = [Math.floor((total % HOUR) / MINUTE), total % MINUTE];
    return [
      days > 0 && t('units.days', { count: days }),
      hours > 0 && t('units.hours', { count: hours }),
      total < DAY && minutes > 0 && t('units.minutes', { count: minutes }),
      (total === 0 || (total < HOUR && seconds > 0)) && t('units.seconds', { count: seconds }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  return {
    number: orDash(number),
    compact: orDash(compact),
    money: (micros, currency) =>
      micros == null || !currency ? NO_VALUE : numbers({ style: 'currency', currency }).format(micros / 1e6),
    rate: orDash(
      (value: number, digits: number = 1) =>
        `${numbers({ minimumFractionDigits: digits, maximumFractionDigits: digits }).format(value)}%`,
    ),
    day,
    weekday: dayAs({ weekday: 'short' }),
    dayWithYear,
    span,
    hour: (hour) => inUtc(clock, hour * HOUR * 1000),
    date,
    time: instantAs(clock),
    dateTime: instantAs({ ...dayAndMonth, ...clock }),
    relative: orDash(relative),
    duration: orDash(duration),
    country: (code) => countries[code ?? ''] ?? t('common.unknown'),
  };
}

/** Without a zone, times are the device's. */
export const formatFor = memoize(createFormat, (locale, timeZone) => `${locale} ${timeZone}`);
