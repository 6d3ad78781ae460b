import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsWide } from '@/hooks/useIsWide';
import { useRange } from '@/hooks/useRange';
import { useSaveFile } from '@/hooks/useSaveFile';
import { useTranslation } from '@/hooks/useTranslation';
import { datesInFileName } from '@/store/dates';

/** Saves every domain's figures for the chosen days as a spreadsheet. */
export function ExportOverview(): ReactNode {
  const { t } = useTranslation();
  const { dates } = useRange();
  const { save, isPending } = useSaveFile({
    route: 'exportOverview',
    input: { query: dates },
    prefix: 'clickweir',
    fileName: `overview-${datesInFileName(dates)}.csv`,
  });
  const action = { icon: 'download', label: t('domains.export'), onPress: save } as const;
  return useIsWide() ? (
    <Button compact variant="secondary" loading={isPending} {...action} />
  ) : (
    <IconButton disabled={isPending} {...action} />
  );
}
