import { useFormat } from './useFormat';
import { useTranslation } from './useTranslation';

/** Words the age of figures: "as of 14:32", with the date too when that was not today. */
export function useAsOf(): (when: number | string) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (when) => {
    const instant = new Date(when);
    const isToday = instant.toDateString() === new Date().toDateString();
    const iso = instant.toISOString();
    return t('ui.asOf', { time: isToday ? format.time(iso) : format.dateTime(iso) });
  };
}
