import { planIncludes } from '@clickweir/contract/light';
import type { ReactNode } from 'react';
import { FileRow } from '@/components/exports/FileRow';
import { Screen } from '@/components/layout/Screen';
import { RangeChips } from '@/components/reports/RangeChips';
import { RowGroup } from '@/components/ui/RowGroup';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useReportScope } from '@/hooks/useReportScope';
import { useTranslation } from '@/hooks/useTranslation';
import { datesInFileName } from '@/store/dates';

type Table = 'clicks' | 'keywords' | 'visitors' | 'blocks' | 'conversions' | 'leads';

export default function ExportsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useReportScope();
  const hasLeads = planIncludes(useActiveDomain().plan, 'meta');

  function rowOf(table: Table): { label: string; hint: string; fileName: string } {
    const fileName = table === 'blocks' ? 'blocks.csv' : `${table}-${datesInFileName(query)}.csv`;
    return { label: t(`exports.${table}.label`), hint: t(`exports.${table}.hint`), fileName };
  }

  return (
    <Screen title={t('exports.title')} back="/reports" domainSwitcher>
      <RangeChips singleClicks />
      <RowGroup footer={t('exports.footer')}>
        <FileRow {...rowOf('clicks')} route="exportClicks" input={{ query }} icon="mouse-pointer-click" />
        <FileRow {...rowOf('keywords')} route="exportKeywords" input={{ query }} icon="tag" tone="waiting" />
        <FileRow {...rowOf('visitors')} route="exportVisitors" input={{ query }} icon="users" tone="info" />
        <FileRow
          {...rowOf('blocks')}
          route="exportBlocks"
          input={{ query: { domainId: query.domainId } }}
          icon="ban"
          tone="bad"
        />
        <FileRow
          {...rowOf('conversions')}
          route="exportConversions"
          input={{ query }}
          icon="shopping-cart"
          tone="good"
        />
        {hasLeads && <FileRow {...rowOf('leads')} route="exportLeads" input={{ query }} icon="inbox" tone="manual" />}
      </RowGroup>
    </Screen>
  );
}
