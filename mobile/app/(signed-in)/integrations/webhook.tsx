import type { RouteResponse } from '@clickweir/contract';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { OwnerScreen } from '@/components/integrations/OwnerScreen';
import { webhookScreen } from '@/components/integrations/webhook-look';
import { WebhookFields } from '@/components/integrations/WebhookFields';
import { Button } from '@/components/ui/Button';
import { ShownOnce } from '@/components/ui/ShownOnce';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMutation } from '@/hooks/useMutation';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';

export default function NewWebhookScreen(): ReactNode {
  const { t } = useTranslation();
  const { run } = useMutation('createWebhookEndpoint');
  const form = useRouteForm('createWebhookEndpoint', { url: '', events: ['alert.raised'], domainIds: null });
  const [created, setCreated] = useState<RouteResponse<'createWebhookEndpoint'>>();
  useLeaveGuard(form.formState.isDirty && !created);

  const submit = form.handleSubmit(async (body) => {
    const outcome = await run({ body });
    if (outcome.ok) setCreated(outcome.data);
    else form.showFailure(outcome.error);
  });

  // A chat tool checks no signature, so its secret is of no use.
  if (created?.chatTool) return <Redirect href={webhookScreen(created.id)} />;
  return (
    <OwnerScreen
      narrow
      title={t('webhooks.add')}
      back="/integrations"
      footer={!created && <SubmitButton control={form.control} label={t('webhooks.submit')} onPress={submit} />}
    >
      {created ? (
        <>
          <Text color="secondary">{t('webhooks.secret.intro')}</Text>
          <ShownOnce secret={created.secret} copyLabel={t('webhooks.secret.copy')} />
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={() => router.replace(webhookScreen(created.id))}
          />
        </>
      ) : (
        <WebhookFields control={form.control} />
      )}
    </OwnerScreen>
  );
}
