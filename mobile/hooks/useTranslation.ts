import type { Locale } from '@clickweir/contract';
import { createContext, use } from 'react';
import { translationFor, type Translation } from '@/i18n';

export const LocaleContext = createContext<Locale>('en');

export function useTranslation(): Translation {
  return translationFor(use(LocaleContext));
}
