import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useDomainNames } from './useDomainNames';
import { nameOfWebhook, webhookPill, webhookScreen } from './webhook-look';

export function Webhooks(): ReactNode {
  const { t } = useTranslation();
  const nameDomains = useDomainNames();
  const query = useQuery('listWebhookEndpoints', { query: {} });
  return (
    <Section title={t('webhooks.title')}>
      <Text variant="small">{t('webhooks.footer')}</Text>
      <QueryView query={query}>
        {({ items }) =>
          items.map((endpoint) => (
            <ListRow
              key={endpoint.id}
              icon="send"
              title={nameOfWebhook(endpoint)}
              subtitle={nameDomains(endpoint.domainIds)}
              pills={[webhookPill(endpoint, t)]}
              onPress={() => router.push(webhookScreen(endpoint.id))}
            >
              <Text variant="caption" color="faint">
                {endpoint.events.map((event) => t(`webhooks.events.${event}`)).join(' · ')}
              </Text>
            </ListRow>
          ))
        }
      </QueryView>
      <Button
        variant="secondary"
        icon="plus"
        label={t('webhooks.add')}
        onPress={() => router.push('/integrations/webhook')}
      />
    </Section>
  );
}
