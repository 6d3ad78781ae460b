import type { WebhookEndpoint } from '@clickweir/contract';
import { useLocalSearchParams } from 'expo-router';
import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import { useEffect, useState, type ReactNode } from 'react';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { webhookScreen } from '@/components/integrations/webhook-look';
import { WebhookFields } from '@/components/integrations/WebhookFields';
import { goBack } from '@/components/layout/go-back';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMutation } from '@/hooks/useMutation';
import { useQuery } from '@/hooks/useQuery';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';

function EditForm({ id, url, events, domainIds }: WebhookEndpoint): ReactNode {
  const { t } = useTranslation();
  const { run } = useMutation('updateWebhookEndpoint');
  const [before] = useState({ url: url ?? '', events, domainIds });
  const form = useRouteForm('createWebhookEndpoint', before);
  const [isSaved, setIsSaved] = useState(false);
  useLeaveGuard(form.formState.isDirty && !isSaved);

  useEffect(() => {
    if (isSaved) goBack(webhookScreen(id));
  }, [isSaved, id]);

  const submit = form.handleSubmit(async (values) => {
    const body = omitBy(values, (value, field) => isEqual(value, before[field as keyof typeof before]));
    const outcome = await run({ params: { id }, body });
    if (outcome.ok) setIsSaved(true);
    else form.showFailure(outcome.error);
  });

  return (
    <>
      <WebhookFields control={form.control} />
      <SubmitButton control={form.control} label={t('common.save')} onPress={submit} />
    </>
  );
}

export default function EditWebhookScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery('getWebhookEndpoint', { params: { id } }, { everyMs: null });
  return (
    <Screen narrow title={t('webhooks.edit')} back="/integrations">
      <QueryView query={query}>{(endpoint) => <EditForm {...endpoint} />}</QueryView>
    </Screen>
  );
}
