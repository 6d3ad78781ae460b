import type { Dates } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';

/** Says where the figures, the single clicks and the platforms' figures end, when the range goes further back. */
export function MissingDaysNote({ dates }: { dates?: Dates }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { domainId, ...chosen } = useReportScope();
  const { data } = useQuery('getReportDays', { query: { domainId, ...(dates ?? chosen) } }, { everyMs: null });
  if (!data) return null;

  const { period, firstDay, clicksSince, accounts } = data;
  const noteOn = (key: 'firstDay' | 'clicksSince' | 'figuresSince', day: string | null, platform = ''): string[] =>
    day && day > period.from ? [t(`ranges.${key}`, { day: format.dayWithYear(day), platform })] : [];
  const hasLostClicks = firstDay !== null && firstDay < clicksSince;
  const notes = [
    ...noteOn('firstDay', firstDay),
    ...noteOn('clicksSince', hasLostClicks ? clicksSince : null),
    ...accounts.flatMap(({ platform, figuresSince }) => noteOn('figuresSince', figuresSince, t(`ads.${platform}`))),
  ];
  return notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>;
}
