import { canonicalTimeZone, type Domain } from '@clickweir/contract';
import { getCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { DomainFields } from '@/components/domains/DomainFields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMutation } from '@/hooks/useMutation';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import { SetupStep } from './SetupStep';

const deviceTimeZone = (): string => canonicalTimeZone(getCalendars()[0].timeZone ?? '') ?? 'UTC';

/** The first step of the set-up, which adds the domain. */
export function DomainStep({ onAdded }: { onAdded: (domain: Domain) => void }): ReactNode {
  const { t } = useTranslation();
  const { run } = useMutation('createDomain');
  const [timeZone] = useState(deviceTimeZone);
  const { showFailure, ...form } = useRouteForm('createDomain', { hostname: '', displayName: '', timeZone });
  useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async (body) => {
    const outcome = await run({ body });
    if (outcome.ok) onAdded(outcome.data);
    else showFailure(outcome.error);
  });

  return (
    <SetupStep
      step="domain"
      back="/domains"
      footer={<SubmitButton control={form.control} label={t('common.continue')} onPress={submit} />}
    >
      <FormProvider {...form}>
        <DomainFields onSubmit={submit} />
      </FormProvider>
    </SetupStep>
  );
}
