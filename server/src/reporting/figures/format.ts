import type { Locale } from '@clickweir/contract';

export interface Format {
  count(value: number): string;
  fraudRate(percent: number | null): string;
  money(micros: number | null, currency: string | null): string;
  day(day: string): string;
  shortDay(day: string): string;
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
  };
}
