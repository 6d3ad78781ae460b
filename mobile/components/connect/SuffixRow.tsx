import type { ReactNode } from 'react';
import type { SettingsRowProps } from '@/components/ui/SettingsRow';
import { GOOGLE_URL_SUFFIX } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';
import { TagsRow } from './TagsRow';

/** The final URL suffix, which brings each click's keyword and placement to the site. */
export function SuffixRow(row: Pick<SettingsRowProps, 'hint' | 'tone'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TagsRow
      {...row}
      tags={GOOGLE_URL_SUFFIX}
      label={t('connect.suffix.label')}
      explanation={t('connect.suffix.explanation')}
      caution={t('connect.suffix.caution')}
      copyLabel={t('connect.suffix.copy')}
    />
  );
}
