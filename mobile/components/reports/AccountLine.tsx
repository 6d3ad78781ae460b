import type { ReportAccount } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { joinFacts } from '@/components/ui/join-facts';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

/** Whose figures these are, and when they were fetched. */
export function AccountLine({ platform, name, lastSyncAt }: ReportAccount): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const age = lastSyncAt
    ? t('dashboard.figuresAsOf', { time: format.dateTime(lastSyncAt) })
    : t('dashboard.noFiguresYet');
  return <Text variant="caption">{joinFacts(t(`ads.${platform}`), name, age)}</Text>;
}
