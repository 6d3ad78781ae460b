import type { ReactNode } from 'react';
import { FileRow } from '@/components/exports/FileRow';
import { useTranslation } from '@/hooks/useTranslation';

/** The fakes, for the user to upload in Google Ads. */
export function AdjustmentFileRow({ domainId }: { domainId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <FileRow
      route="exportConversionAdjustments"
      input={{ query: { domainId } }}
      fileName="conversion-adjustments.csv"
      icon="file-spreadsheet"
      label={t('conversions.retract.file')}
      hint={t('conversions.retract.fileHint')}
    />
  );
}
