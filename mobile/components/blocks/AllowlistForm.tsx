import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormError } from '@/components/forms/FormError';
import { FormField } from '@/components/forms/FormField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import { useAllow } from './useAllow';
import { checkValue, ValueFields } from './ValueFields';

interface AllowlistFormProps {
  domainId: string;
  visible: boolean;
  onClose: () => void;
}

/** Adds an allowlist entry. What was typed is still there if the sheet is closed and opened again. */
export function AllowlistForm({ domainId, visible, onClose }: AllowlistFormProps): ReactNode {
  const { t } = useTranslation();
  const create = useAllow();
  const form = useRouteForm('createAllowlistEntry', { domainId, kind: 'ip', value: '', note: '' }, checkValue);

  const submit = form.handleSubmit(async (values) => {
    if (!(await create.run({ ...values, domainId }, form.showFailure))) return;
    form.reset();
    onClose();
  });

  return (
    <Sheet
      visible={visible}
      title={t('allowlist.add')}
      onClose={onClose}
      footer={<Button label={t('visitor.allow')} loading={create.isPending} onPress={submit} />}
    >
      <FormProvider {...form}>
        <ValueFields onSubmit={submit} />
      </FormProvider>
      <FormField
        control={form.control}
        name="note"
        label={t('allowlist.note')}
        placeholder={t('allowlist.noteExample')}
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
    </Sheet>
  );
}
