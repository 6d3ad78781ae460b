import type { DaySpan, Locale } from '@clickweir/contract';
import { HOUR } from '../../core/clock';

export interface Format {
  count(value: number): string;
  fraudRate(percent: number | null): string;
  money(micros: number | null, currency: string | null): string;
  day(day: string): string;
  shortDay(day: string): string;
  month(day: string): string;
  shortMonth(day: string): string;
  span(span: DaySpan): string;
  hour(hour: number): string;
  country(code: string): string;
}

const UNKNOWN = '—';

/** Figures as text, for what the server writes itself: mail and printable documents. */
export function formatIn(locale: Locale): Format {
  const date = (day: string, style: Intl.DateTimeFormatOptions): string =>
    new Date(day).toLocaleDateString(locale, { ...style, timeZone: 'UTC' });
  return {
    count: (value) => value.toLocaleString(locale),
    fraudRate: (percent) =>
      percent === null
        ? UNKNOWN
        : (percent / 100).toLocaleString(locale, { style: 'percent', minimumFractionDigits: 1 }),
    money: (micros, currency) =>
      currency && micros !== null ? (micros / 1e6).toLocaleString(locale, { style: 'currency', currency }) : UNKNOWN,
    day: (day) => date(day, { dateStyle: 'long' }),
    shortDay: (day) => date(day, { day: 'numeric', month: 'short' }),
    month: (day) => date(day, { month: 'long', year: 'numeric' }),
    shortMonth: (day) => date(day, { month: 'numeric', year: 'numeric' }),
    span: ({ from, to }) =>
      new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' }).formatRange(new Date(from), new Date(to)),
    hour: (hour) => new Date(hour * HOUR).toLocaleTimeString(locale, { timeStyle: 'short', timeZone: 'UTC' }),
    country: (code) => new Intl.DisplayNames(locale, { type: 'region' }).of(code) ?? code,
  };
}
