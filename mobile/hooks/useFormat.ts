import { createContext, use } from 'react';
import { formatFor, type Format } from '@/i18n/format';
import { useTranslation } from './useTranslation';

export const TimeZoneContext = createContext<string | undefined>(undefined);

/** Every screen tells time in the zone of the active domain's reports, so that a click has one time and one day. */
export function useFormat(): Format {
  return formatFor(useTranslation().locale, use(TimeZoneContext));
}
