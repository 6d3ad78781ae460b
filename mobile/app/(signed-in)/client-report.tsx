import type { ReactNode } from 'react';
import { BrandForm } from '@/components/client-report/BrandForm';
import { Recipients } from '@/components/client-report/Recipients';
import { ReportFiles } from '@/components/client-report/ReportFiles';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { RangeChips } from '@/components/reports/RangeChips';
import { May } from '@/components/team/May';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

export default function ClientReportScreen(): ReactNode {
  const { t } = useTranslation();
  // A report bears the name and logo of the domain's owner.
  const isOwner = useActiveDomain().role === 'owner';
  const brand = useQuery('getReportBrand', isOwner ? {} : null, { everyMs: null });
  return (
    <Screen title={t('clientReport.title')} back="/reports" domainSwitcher>
      <Text variant="small">{t('clientReport.intro')}</Text>
      <RangeChips />
      <ReportFiles />
      {isOwner && (
        <Section title={t('clientReport.brand.title')}>
          <QueryView query={brand}>{(data) => <BrandForm {...data} />}</QueryView>
        </Section>
      )}
      <May route="listReportRecipients">
        <Recipients />
      </May>
    </Screen>
  );
}
