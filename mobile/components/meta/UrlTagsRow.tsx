import type { ReactNode } from 'react';
import { TagsRow } from '@/components/connect/TagsRow';
import { META_URL_TAGS } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';

/** The URL parameters that tie a visit to its campaign, to be copied into each ad. */
export function UrlTagsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <TagsRow
      tags={META_URL_TAGS}
      label={t('meta.tags.title')}
      hint={t('meta.tags.hint')}
      explanation={t('meta.tags.explanation')}
      caution={t('meta.tags.caution')}
      copyLabel={t('meta.tags.copy')}
    />
  );
}
