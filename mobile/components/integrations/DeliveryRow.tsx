import type { WebhookDelivery } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { deliveryPill, wordFailure } from './webhook-look';

export function DeliveryRow({ delivery, onPress }: { delivery: WebhookDelivery; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { relative } = useFormat();
  const failure = wordFailure(delivery, t);
  return (
    <ListRow
      title={t(`webhooks.events.${delivery.type}`)}
      subtitle={relative(delivery.createdAt)}
      trailing={<Pill {...deliveryPill(delivery, t)} />}
      onPress={onPress}
    >
      <Text variant="small">{delivery.text}</Text>
      {failure && (
        <Text variant="small" color="bad">
          {failure}
        </Text>
      )}
    </ListRow>
  );
}
