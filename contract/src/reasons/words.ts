import type { Locale } from '../common';
import { placeOfZone } from '../rules/names';
import { GROUP_OF_REASON, type ReasonCode, type ReasonGroup, type ReasonTexts, type ReasonWords } from './codes';
import { en } from './en';
import { ptBR } from './pt-BR';

const TEXTS: Record<Locale, ReasonTexts> = { en, 'pt-BR': ptBR };

export function isReasonCode(code: string): code is ReasonCode {
  return Object.hasOwn(GROUP_OF_REASON, code);
}

export function reasonGroup(code: string): ReasonGroup {
  return isReasonCode(code) ? GROUP_OF_REASON[code] : 'behaviour';
}

export function reasonTitle(code: string, locale: Locale): string {
  return isReasonCode(code) ? TEXTS[locale][code][0] : code;
}

/** How a reason's values are written in the reader's language. */
export interface ReasonFormat {
  number: (value: number) => string;
  duration: (seconds: number) => string;
  country: (code: string) => string;
}

/** A value's name says what it is. `{hours}` and `{seconds}` bring their own unit, so that 720 hours are "30 days". */
function wordValue(name: string, value: string | number, format: ReasonFormat): string {
  if (typeof value === 'number') {
    if (name === 'hours') return format.duration(value * 3600);
    return name === 'seconds' ? format.duration(value) : format.number(value);
  }
  if (name === 'country') return format.country(value);
  return name === 'timeZone' ? placeOfZone(value) : value;
}

export function wordReason(
  { code, params }: { code: string; params: Record<string, string | number> },
  locale: Locale,
  format: ReasonFormat,
): ReasonWords {
  const sentence = isReasonCode(code) ? TEXTS[locale][code][1] : '';
  const detail = sentence.replace(/\{(\w+)\}/g, (_, name: string) => wordValue(name, params[name] ?? '?', format));
  return { title: reasonTitle(code, locale), detail };
}
