import { translationFor, type Translation } from '@/i18n';
import { useAppSelector } from '@/store/hooks';
import { selectLocale } from '@/store/selectors';

export function useTranslation(): Translation {
  return translationFor(useAppSelector(selectLocale));
}
