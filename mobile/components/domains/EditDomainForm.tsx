import type { Domain } from '@clickweir/contract';
import pick from 'lodash/pick';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/OverlayProvider';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMutation } from '@/hooks/useMutation';
import { useEditForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import { DomainFields } from './DomainFields';

const FIELDS = ['hostname', 'displayName', 'timeZone'] as const;

/** A domain's address, name and zone. Save appears once something has changed. */
export function EditDomainForm({ domain }: { domain: Domain }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { run } = useMutation('updateDomain');
  const { showFailure, editsOf, ...form } = useEditForm('updateDomain', pick(domain, FIELDS));
  const { isDirty, dirtyFields } = form.formState;
  useLeaveGuard(isDirty);

  const submit = form.handleSubmit(async (values) => {
    const outcome = await run({ params: { id: domain.id }, body: editsOf(values) });
    if (!outcome.ok) return showFailure(outcome.error);
    form.reset(pick(outcome.data, FIELDS), { keepDirtyValues: false, keepDirty: false });
    toast(t('common.saved'));
  });

  return (
    <FormProvider {...form}>
      <DomainFields withHostname={domain.role === 'owner'} onSubmit={submit} />
      {dirtyFields.hostname && domain.verified && <Notice tone="waiting" message={t('domains.edit.reverify')} />}
      {isDirty && <SubmitButton control={form.control} label={t('common.save')} onPress={submit} />}
    </FormProvider>
  );
}
