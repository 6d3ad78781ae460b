import { Type, type Static } from 'typebox';
import type { Locale } from '../common';
import { GROUP_OF_REASON, type ReasonCode, type ReasonGroup, type ReasonTexts, type ReasonWords } from './codes';
import { en } from './en';
import { ptBR } from './pt-BR';

export * from './codes';

export const Reason = Type.Object({
  // Any text, so that an installed app still reads the answers of a server with newer signals.
  code: Type.String(),
  points: Type.Integer({ description: "Negative in the visitor's favour. A visit's points add up to its score" }),
  params: Type.Record(Type.String(), Type.Union([Type.String(), Type.Number()])),
});
export type Reason = Static<typeof Reason>;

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

export function wordReason({ code, params }: Pick<Reason, 'code' | 'params'>, locale: Locale): ReasonWords {
  const sentence = isReasonCode(code) ? TEXTS[locale][code][1] : '';
  const detail = sentence.replace(/\{(\w+)\}/g, (_, name: string) => String(params[name] ?? '?'));
  return { title: reasonTitle(code, locale), detail };
}
