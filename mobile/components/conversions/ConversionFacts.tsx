import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Facts } from '@/components/ui/Facts';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { wordValue } from './conversion-words';
import type { ShownConversion } from './useConversions';

/** What was reported and when, and the way to its visitor. */
export function ConversionFacts({ conversion }: { conversion: ShownConversion }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { orderId, source, receivedAt, visit } = conversion;
  return (
    <>
      <Facts
        title={t('lead.facts.title')}
        footer={visit === null ? t('conversion.visit.none') : undefined}
        facts={[
          [t('conversion.facts.orderId'), orderId],
          [t('conversion.facts.value'), wordValue(conversion, format)],
          [t('conversion.facts.keyword'), visit?.keyword],
          [t('conversion.facts.source'), t(`conversion.sources.${source}`)],
          [t('lead.facts.received'), format.dateTime(receivedAt)],
        ]}
      />
      {visit && (
        <RowGroup>
          <SettingsRow
            icon="user"
            label={visit.ip}
            hint={t(`conversion.visit.${visit.adClick ? 'adClick' : 'other'}`)}
            onPress={() => router.push(`/visitor/${visit.visitorId}`)}
          />
        </RowGroup>
      )}
    </>
  );
}
