import { formatFor } from '@/i18n/format';
import { useTranslation } from './useTranslation';

/** Words the age of figures by the device's clock: "as of 14:32", with the date too when that was not today. */
export function useAsOf(): (when: number | string) => string {
  const { t, locale } = useTranslation();
  const format = formatFor(locale);
  return (when) => {
    const instant = new Date(when);
    const isToday = instant.toDateString() === new Date().toDateString();
    const iso = instant.toISOString();
    return t('ui.asOf', { time: isToday ? format.time(iso) : format.dateTime(iso) });
  };
}
