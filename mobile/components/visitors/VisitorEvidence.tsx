import type { VisitorDetail } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { FileRow } from '@/components/exports/FileRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTranslation } from '@/hooks/useTranslation';

/** A visitor's ad clicks as files, for Google, a lawyer or a client. */
export function VisitorEvidence({
  visitor: { id, domainId, ip, adClicks, sessions },
}: {
  visitor: VisitorDetail;
}): ReactNode {
  const { t, locale } = useTranslation();
  // Clicks from a blocked device are not among the ad clicks.
  if (adClicks === 0 && !sessions.some(({ platform }) => platform)) return null;
  const input = { params: { id }, query: { domainId, locale } };
  const name = ip.replace(/:+/g, '-');
  return (
    <RowGroup title={t('visitor.evidence.title')}>
      <FileRow
        route="exportVisitorEvidence"
        input={input}
        fileName={`${name}-evidence.html`}
        icon="file-text"
        label={t('visitor.evidence.sheet')}
        hint={t('visitor.evidence.sheetHint')}
      />
      <FileRow
        route="exportVisitorClicks"
        input={input}
        fileName={`${name}-clicks.csv`}
        icon="file-spreadsheet"
        label={t('visitor.evidence.csv')}
        hint={t('visitor.evidence.csvHint')}
      />
    </RowGroup>
  );
}
