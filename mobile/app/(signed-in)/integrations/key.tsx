import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormField } from '@/components/forms/FormField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { OwnerScreen } from '@/components/integrations/OwnerScreen';
import { goBack } from '@/components/layout/go-back';
import { DomainPicker } from '@/components/team/DomainPicker';
import { RolePicker } from '@/components/team/RolePicker';
import { Button } from '@/components/ui/Button';
import { Code } from '@/components/ui/Code';
import { ShownOnce } from '@/components/ui/ShownOnce';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMutation } from '@/hooks/useMutation';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import { serverUrl } from '@/services/server-url';

export default function NewKeyScreen(): ReactNode {
  const { t } = useTranslation();
  const { run } = useMutation('createApiKey');
  const form = useRouteForm('createApiKey', { name: '', role: 'viewer', domainIds: null });
  const { control } = form;
  const { field: role } = useController({ control, name: 'role' });
  const { field: domains } = useController({ control, name: 'domainIds' });
  const [token, setToken] = useState<string>();
  useLeaveGuard(form.formState.isDirty && !token);

  const submit = form.handleSubmit(async (body) => {
    const outcome = await run({ body });
    if (outcome.ok) setToken(outcome.data.token);
    else form.showFailure(outcome.error);
  });

  const frame = { narrow: true, title: t('apiKeys.add'), back: '/integrations' } as const;
  if (token) {
    // Done is not in the footer, where a second tap on Create would meet it.
    return (
      <OwnerScreen {...frame}>
        <ShownOnce secret={token} copyLabel={t('serverKey.copy')} />
        <Text color="secondary">{t('apiKeys.command')}</Text>
        <Code>{`curl -H 'Authorization: Bearer ${token}' ${serverUrl()}/api/domains`}</Code>
        <Button variant="secondary" label={t('common.done')} onPress={() => goBack(frame.back)} />
      </OwnerScreen>
    );
  }
  return (
    <OwnerScreen {...frame} footer={<SubmitButton control={control} label={t('serverKey.create')} onPress={submit} />}>
      <FormField control={control} name="name" label={t('apiKeys.name')} hint={t('apiKeys.nameHint')} />
      <RolePicker value={role.value} onChange={role.onChange} />
      <DomainPicker value={domains.value} onChange={domains.onChange} />
    </OwnerScreen>
  );
}
