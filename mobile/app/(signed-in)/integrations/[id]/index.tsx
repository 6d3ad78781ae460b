import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DeliveryRow } from '@/components/integrations/DeliveryRow';
import { DeliverySheet } from '@/components/integrations/DeliverySheet';
import { nameOfWebhook } from '@/components/integrations/webhook-look';
import { WebhookControls } from '@/components/integrations/WebhookControls';
import { PagedList } from '@/components/layout/PagedList';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Section';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';

/** Someone who is setting up a receiver watches this log. */
const LOG_EVERY_MS = 5000;

export default function WebhookScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery('getWebhookEndpoint', { params: { id } });
  const log = usePagedQuery('listWebhookDeliveries', { params: { id }, query: {} }, { everyMs: LOG_EVERY_MS });
  const [openedId, setOpenedId] = useState<string>();
  const opened = log.items.find((delivery) => delivery.id === openedId);

  return (
    <Screen
      scroll={!query.data}
      title={t('webhooks.one')}
      subtitle={query.data && nameOfWebhook(query.data)}
      back="/integrations"
    >
      <QueryView query={query}>
        {(endpoint) => (
          <PagedList
            query={log}
            header={
              <>
                <WebhookControls endpoint={endpoint} />
                <Heading title={t('webhooks.log.title')} />
              </>
            }
            renderItem={(delivery) => <DeliveryRow delivery={delivery} onPress={() => setOpenedId(delivery.id)} />}
            empty={
              <EmptyState icon="send" title={t('webhooks.log.emptyTitle')} message={t('webhooks.log.emptyMessage')} />
            }
          />
        )}
      </QueryView>
      {opened && (
        <DeliverySheet delivery={opened} canResend={!!query.data?.enabled} onClose={() => setOpenedId(undefined)} />
      )}
    </Screen>
  );
}
