import { formatFor, type Format } from '@/i18n/format';
import { useAppSelector } from '@/store/hooks';
import { selectActiveDomain } from '@/store/selectors';
import { useTranslation } from './useTranslation';

/** Every screen tells time in the zone of the active domain's reports, so that a click has one time and one day. */
export function useFormat(): Format {
  const timeZone = useAppSelector((state) => selectActiveDomain(state)?.reportTimeZone);
  return formatFor(useTranslation().locale, timeZone);
}
