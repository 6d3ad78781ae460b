import type { Domain } from '@clickweir/contract';
import { canonicalTimeZone } from '@clickweir/contract/light';
import { getCalendars } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { DomainFields } from '@/components/domains/DomainFields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMay } from '@/hooks/useMay';
import { useMutation } from '@/hooks/useMutation';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import { SetupStep } from './SetupStep';

const deviceTimeZone = (): string => canonicalTimeZone(getCalendars()[0].timeZone ?? '') ?? 'UTC';

/** The first step of the set-up, which adds the domain. */
export function DomainStep({ onAdded }: { onAdded: (domain: Domain) => void }): ReactNode {
  const { t } = useTranslation();
  const { run } = useMutation('createDomain');
  const mayAdd = useMay('createDomain');
  const [timeZone] = useState(deviceTimeZone);
  const { showFailure, ...form } = useRouteForm('createDomain', { hostname: '', displayName: '', timeZone });
  useLeaveGuard(form.formState.isDirty);

  const submit = form.handleSubmit(async (body) => {
    const outcome = await run({ body });
    if (outcome.ok) onAdded(outcome.data);
    else showFailure(outcome.error);
  });

  if (!mayAdd) {
    return (
      <Screen title={t('domains.title')} back="/domains">
        <EmptyState
          icon="lock"
          tone="neutral"
          title={t('access.cannotAdd.title')}
          message={t('access.cannotAdd.message')}
        />
      </Screen>
    );
  }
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
