import { formatFor, type Format } from '@/i18n/format';
import { useTranslation } from './useTranslation';

export function useFormat(): Format {
  return formatFor(useTranslation().locale);
}
