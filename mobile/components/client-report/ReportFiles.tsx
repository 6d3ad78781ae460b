import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FileRow } from '@/components/exports/FileRow';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useReportScope } from '@/hooks/useReportScope';
import { useSaveFile } from '@/hooks/useSaveFile';
import { useTranslation } from '@/hooks/useTranslation';
import { openInTab } from '@/services/download';
import { datesInFileName } from '@/store/dates';
import { LanguageChips } from './LanguageChips';

const IS_WEB = Platform.OS === 'web';

/** The report for the chosen range. On a phone, the share sheet also opens and prints it. */
export function ReportFiles(): ReactNode {
  const { t, locale: usersLocale } = useTranslation();
  const scope = useReportScope();
  const [locale, setLocale] = useState(usersLocale);
  const file = {
    route: 'exportClientReport',
    input: { query: { ...scope, locale } },
    fileName: `report-${datesInFileName(scope)}.html`,
  } as const;
  const opening = useSaveFile(file, openInTab);
  return (
    <>
      <LanguageChips value={locale} onChange={setLocale} />
      <RowGroup>
        {IS_WEB && (
          <SettingsRow
            icon="eye"
            label={t('clientReport.open')}
            hint={t('clientReport.openHint')}
            control={<Icon name="external-link" color="accent" />}
            loading={opening.isPending}
            onPress={opening.save}
          />
        )}
        <FileRow
          {...file}
          icon="file-text"
          tone="good"
          label={t(IS_WEB ? 'clientReport.download' : 'clientReport.share')}
          hint={t('clientReport.fileHint')}
        />
      </RowGroup>
    </>
  );
}
