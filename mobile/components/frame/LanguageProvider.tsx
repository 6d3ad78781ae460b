import type { ReactNode } from 'react';
import { TimeZoneContext } from '@/hooks/useFormat';
import { LocaleContext } from '@/hooks/useTranslation';
import { useAppSelector } from '@/store/hooks';
import { selectActiveDomain, selectLocale } from '@/store/selectors';

/** Nearly every component needs these two. If each asked the store, every action would run thousands of selectors. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const locale = useAppSelector(selectLocale);
  const timeZone = useAppSelector((state) => selectActiveDomain(state)?.reportTimeZone);
  return (
    <LocaleContext value={locale}>
      <TimeZoneContext value={timeZone}>{children}</TimeZoneContext>
    </LocaleContext>
  );
}
