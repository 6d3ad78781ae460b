import type { WebhookDelivery } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/layout/QueryView';
import { Button } from '@/components/ui/Button';
import { Code } from '@/components/ui/Code';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useFormat } from '@/hooks/useFormat';
import { useQuery } from '@/hooks/useQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { wordFailure } from './webhook-look';

interface DeliverySheetProps {
  delivery: WebhookDelivery;
  canResend: boolean;
  onClose: () => void;
}

/** One message: how its attempts went, what was sent, and what came back. */
export function DeliverySheet({ delivery, canResend, onClose }: DeliverySheetProps): ReactNode {
  const { id, type, state, attempts, lastAttemptAt, nextAttemptAt, answer } = delivery;
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const detail = useQuery('getWebhookDelivery', { params: { id } });
  const { run, isPending } = useAnnouncedMutation('resendWebhookDelivery');
  const failure = wordFailure(delivery, t);

  async function resend(): Promise<void> {
    if (await run({ params: { id } }, t('webhooks.log.resent'))) onClose();
  }

  return (
    <Sheet
      visible
      title={t(`webhooks.events.${type}`)}
      onClose={onClose}
      footer={canResend && <Button icon="send" label={t('webhooks.log.resend')} loading={isPending} onPress={resend} />}
    >
      {failure && <Notice tone="bad" message={failure} />}
      <RowGroup>
        <FactRow label={t('webhooks.log.state')} value={t(`webhooks.log.states.${state}`)} />
        <FactRow label={t('webhooks.log.attempts')} value={String(attempts)} />
        {lastAttemptAt && <FactRow label={t('webhooks.log.lastAttempt')} value={dateTime(lastAttemptAt)} />}
        {nextAttemptAt && <FactRow label={t('webhooks.log.nextAttempt')} value={dateTime(nextAttemptAt)} />}
      </RowGroup>
      {answer && (
        <Section title={t('webhooks.log.answer')}>
          <Code>{answer}</Code>
        </Section>
      )}
      <Section title={t('webhooks.log.body')}>
        <QueryView query={detail}>
          {({ body }) => <Code>{`webhook-id: ${id}\n\n${JSON.stringify(JSON.parse(body), null, 2)}`}</Code>}
        </QueryView>
      </Section>
    </Sheet>
  );
}
