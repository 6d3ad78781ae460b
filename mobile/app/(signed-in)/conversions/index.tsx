import type { Conversion, LeadLabel } from '@clickweir/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useConversions } from '@/components/conversions/useConversions';
import { withName, wordValue } from '@/components/conversions/conversion-words';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { LabelFilter } from '@/components/leads/LabelFilter';
import { LeadRow } from '@/components/leads/LeadRow';
import { RangeChips } from '@/components/reports/RangeChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { joinFacts } from '@/components/ui/join-facts';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useFormat } from '@/hooks/useFormat';
import { useReportScope } from '@/hooks/useReportScope';
import { useSaveFile } from '@/hooks/useSaveFile';
import { useTranslation } from '@/hooks/useTranslation';
import { datesInFileName } from '@/store/dates';

export default function ConversionsScreen(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useReportScope();
  const [label, setLabel] = useState<LeadLabel>();
  const conversions = useConversions({ ...query, label });
  const fileName = `conversions-${datesInFileName(query)}.csv`;
  const file = useSaveFile({ route: 'exportConversions', input: { query }, fileName });
  const cause = label ? 'filtered' : 'none';

  function rowOf(conversion: Conversion): ReactNode {
    const { id, name, orderId } = conversion;
    const about = joinFacts(name && orderId && t('conversion.order', { id: orderId }), wordValue(conversion, format));
    return <LeadRow lead={withName(conversion, t)} about={about} href={`/conversions/${id}`} />;
  }

  return (
    <Screen
      title={t('conversions.title')}
      back="/ads"
      domainSwitcher
      scroll={false}
      actions={
        <IconButton icon="download" label={t('conversions.export')} disabled={file.isPending} onPress={file.save} />
      }
    >
      <PagedList
        query={conversions}
        renderItem={rowOf}
        header={
          <>
            <RangeChips />
            <RowGroup>
              <SettingsRow
                icon="code"
                label={t('conversions.setup.title')}
                hint={t('conversions.setup.hint')}
                onPress={() => router.push('/conversions/setup')}
              />
            </RowGroup>
            <LabelFilter value={label} onChange={setLabel} />
          </>
        }
        empty={
          <EmptyState
            icon="shopping-cart"
            title={t(`conversions.empty.${cause}.title`)}
            message={t(`conversions.empty.${cause}.message`)}
          />
        }
      />
    </Screen>
  );
}
