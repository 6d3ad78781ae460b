import type { ReportBrand } from '@clickweir/contract';
import type { ReactNode } from 'react';
import { FormField } from '@/components/forms/FormField';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Column } from '@/components/ui/Column';
import { useToast } from '@/components/ui/OverlayProvider';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMutation } from '@/hooks/useMutation';
import { useEditForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import { LogoRows } from './LogoRows';

/** The agency's name and logo. Save appears once the name has changed. */
export function BrandForm({ name, logo }: ReportBrand): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { run } = useMutation('updateReportBrand');
  const form = useEditForm('updateReportBrand', { name });
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  const submit = form.handleSubmit(async (body) => {
    const outcome = await run({ body });
    if (!outcome.ok) return form.showFailure(outcome.error);
    form.reset({ name: outcome.data.name }, { keepDirtyValues: false, keepDirty: false });
    toast(t('common.saved'));
  });

  return (
    <Column gap="md">
      <FormField
        control={form.control}
        name="name"
        label={t('clientReport.brand.name')}
        autoComplete="organization"
        onSubmitEditing={submit}
      />
      {isDirty && <SubmitButton control={form.control} label={t('common.save')} onPress={submit} />}
      <LogoRows logo={logo} />
    </Column>
  );
}
