import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ConversionEvidence } from '@/components/conversions/ConversionEvidence';
import { ConversionFacts } from '@/components/conversions/ConversionFacts';
import { RetractionNotice } from '@/components/conversions/RetractionNotice';
import { useConversion } from '@/components/conversions/useConversions';
import { withName } from '@/components/conversions/conversion-words';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { EraseLead } from '@/components/leads/EraseLead';
import { LeadVerdict } from '@/components/leads/LeadVerdict';
import { TriageButtons } from '@/components/leads/TriageButtons';
import { May } from '@/components/team/May';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonCards } from '@/components/ui/Skeleton';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useMay } from '@/hooks/useMay';
import { useQueue } from '@/hooks/useQueue';
import { useTranslation } from '@/hooks/useTranslation';

export default function ConversionScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const input = { params: { id }, query: { domainId: useActiveDomain().id } };
  const query = useConversion(input);
  const { labelConversion } = useQueue();
  const mayLabel = useMay('labelConversion');
  const buttons = mayLabel && query.data && (
    <TriageButtons lead={query.data} onLabel={(label) => labelConversion({ ...input, body: { label } })} />
  );
  return (
    <Screen title={t('conversion.title')} back="/conversions" footer={buttons}>
      {query.error?.code === 'not_found' ? (
        <EmptyState
          icon="inbox"
          tone="neutral"
          title={t('conversion.gone.title')}
          message={t('conversion.gone.message')}
        />
      ) : (
        <QueryView query={query} skeleton={<SkeletonCards />}>
          {(conversion) => (
            <>
              <LeadVerdict lead={withName(conversion, t)} />
              <RetractionNotice conversion={conversion} />
              <ConversionEvidence conversion={conversion} />
              <ConversionFacts conversion={conversion} />
              <May route="eraseConversion">
                <EraseLead route="eraseConversion" input={input} />
              </May>
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
