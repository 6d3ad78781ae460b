import type { Locale } from '@clickweir/contract';
import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import memoize from 'lodash/memoize';
import type { Failure } from '@/services/api';
import { texts } from '@/services/tables';

type KeysOf<Group> = {
  [Key in keyof Group & string]: Group[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeysOf<Group[Key]>}`;
}[keyof Group & string];

export type TextKey = KeysOf<typeof texts.en>;
/** `count` chooses between a text's `one` and `other` forms. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

export interface Translation {
  locale: Locale;
  t: Translate;
  errorText: (failure: Failure) => string;
}

export const translationFor = memoize((locale: Locale): Translation => {
  const i18n = new I18n({}, { locale });
  i18n.translations = texts;
  const numbers = new Intl.NumberFormat(locale);
  // One pass, so that a value which looks like a placeholder stays text.
  i18n.interpolate = ({ placeholder }, message, values) =>
    message.replace(placeholder, (_, name: string) => {
      const value: unknown = values[name];
      return typeof value === 'number' ? numbers.format(value) : String(value);
    });

  const plainText = memoize((key: TextKey) => i18n.t(key));
  const t: Translate = (key, values) => (values ? i18n.t(key, values) : plainText(key));

  function errorText({ code, problem }: Failure): string {
    if (problem?.fault && problem.platform) {
      return t(`connect.fault.${problem.fault}`, { platform: t(`ads.${problem.platform}`) });
    }
    const fieldError = problem?.errors?.[0];
    return fieldError ? t(`fieldErrors.${fieldError.code}`) : t(`errors.${code}`);
  }

  return { locale, t, errorText };
});

/** The first of the phone's languages that the app speaks. */
export function deviceLocale(): Locale {
  const spoken = getLocales().find(({ languageCode }) => languageCode === 'en' || languageCode === 'pt');
  return spoken?.languageCode === 'pt' ? 'pt-BR' : 'en';
}

/** Each language in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', 'pt-BR': 'Português (Brasil)' };
