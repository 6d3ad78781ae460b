import { GOOGLE_URL_SUFFIX } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { PlatformCard } from './PlatformCard';
import { TagsRow } from './TagsRow';

/** The domain's Google Ads connection, with the URL suffix that brings each click's keyword. */
export function GoogleCard({ domainId }: { domainId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <PlatformCard platform="google" domainId={domainId}>
      {({ externalAccountId, warnings }) => {
        if (!externalAccountId) return null;
        const isMissing = warnings.includes('url_suffix_missing');
        return (
          <TagsRow
            tags={GOOGLE_URL_SUFFIX}
            tone={isMissing ? 'waiting' : 'accent'}
            label={t('connect.suffix.label')}
            hint={t(isMissing ? 'connect.suffix.missing' : 'connect.suffix.found')}
            explanation={t('connect.suffix.explanation')}
            caution={t('connect.suffix.caution')}
            copyLabel={t('connect.suffix.copy')}
          />
        );
      }}
    </PlatformCard>
  );
}
