import type { WebhookEndpoint } from '@clickweir/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack } from '@/components/layout/go-back';
import { Notice } from '@/components/ui/Notice';
import { useConfirm, useToast } from '@/components/ui/OverlayProvider';
import { RowGroup } from '@/components/ui/RowGroup';
import { SettingsRow } from '@/components/ui/SettingsRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAnnouncedMutation } from '@/hooks/useAnnouncedMutation';
import { useFormat } from '@/hooks/useFormat';
import { useMutation } from '@/hooks/useMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { RenewSecretRow } from './RenewSecretRow';
import { useDomainNames } from './useDomainNames';
import { wordFailure } from './webhook-look';

/** What is wrong with a webhook, and all that can be done with it. */
export function WebhookControls({ endpoint }: { endpoint: WebhookEndpoint }): ReactNode {
  const { id, host, domainIds, enabled, disabledReason, failingSince } = endpoint;
  const params = { id };
  const { t, errorText } = useTranslation();
  const { dateTime } = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const nameDomains = useDomainNames();
  const update = useAnnouncedMutation('updateWebhookEndpoint');
  const removal = useAnnouncedMutation('deleteWebhookEndpoint');
  const test = useMutation('testWebhookEndpoint');

  async function sendTest(): Promise<void> {
    const outcome = await test.run({ params });
    const failure = outcome.ok ? wordFailure(outcome.data, t) : errorText(outcome.error);
    if (failure) toast(failure, 'bad');
    else toast(t('webhooks.test.delivered'));
  }

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t('webhooks.delete.title'),
      message: t('webhooks.delete.message', { host }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure && (await removal.run({ params }))) goBack('/integrations');
  }

  return (
    <>
      {disabledReason && <Notice tone="bad" message={t(`webhooks.notices.${disabledReason}`)} />}
      {failingSince && (
        <Notice tone="waiting" message={t('webhooks.notices.failingSince', { time: dateTime(failingSince) })} />
      )}
      <RowGroup>
        <SwitchRow
          icon="send"
          label={t('webhooks.enabled')}
          hint={t('webhooks.enabledHint')}
          value={enabled}
          disabled={update.isPending}
          onChange={(value) => void update.run({ params, body: { enabled: value } })}
        />
        <SettingsRow
          icon="flask-conical"
          label={t('webhooks.test.action')}
          loading={test.isPending}
          onPress={() => void sendTest()}
        />
        <SettingsRow
          icon="pencil"
          label={t('webhooks.edit')}
          hint={nameDomains(domainIds)}
          onPress={() => router.push({ pathname: '/integrations/[id]/edit', params })}
        />
        <RenewSecretRow id={id} />
        <SettingsRow
          destructive
          icon="trash"
          label={t('webhooks.delete.action')}
          loading={removal.isPending}
          onPress={() => void remove()}
        />
      </RowGroup>
    </>
  );
}
