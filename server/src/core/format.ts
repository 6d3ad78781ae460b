import type { DaySpan, Locale } from '@clickweir/contract';
import { HOUR } from './clock';

const UNKNOWN = '—';
const PERCENT = { style: 'percent', minimumFractionDigits: 1 } as const;

/** Figures as text, for what the server writes itself: notifications, mail and printable documents. */
export class Format {
  constructor(private readonly locale: Locale) {}

  count = (value: number): string => value.toLocaleString(this.locale);
  fraudRate = (percent: number | null): string =>
    percent === null ? UNKNOWN : (percent / 100).toLocaleString(this.locale, PERCENT);
  money = (micros: number | null, currency: string | null): string =>
    currency && micros !== null ? (micros / 1e6).toLocaleString(this.locale, { style: 'currency', currency }) : UNKNOWN;
  day = (day: string): string => this.dates({ dateStyle: 'long' }).format(new Date(day));
  shortDay = (day: string): string => this.dates({ day: 'numeric', month: 'short' }).format(new Date(day));
  month = (day: string): string => this.dates({ month: 'long', year: 'numeric' }).format(new Date(day));
  shortMonth = (day: string): string => this.dates({ month: 'numeric', year: 'numeric' }).format(new Date(day));
  span = ({ from, to }: DaySpan): string => this.dates({ dateStyle: 'long' }).formatRange(new Date(from), new Date(to));
  hour = (hour: number): string => this.dates({ timeStyle: 'short' }).format(hour * HOUR);
  country = (code: string): string => new Intl.DisplayNames(this.locale, { type: 'region' }).of(code) ?? code;

  private dates(style: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    return new Intl.DateTimeFormat(this.locale, { ...style, timeZone: 'UTC' });
  }
}
