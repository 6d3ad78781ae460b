import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormError } from '@/components/forms/FormError';
import { FormField } from '@/components/forms/FormField';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/OverlayProvider';
import { Sheet } from '@/components/ui/Sheet';
import { useMutation } from '@/hooks/useMutation';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import { checkValue, ValueFields } from './ValueFields';

interface AllowlistFormProps {
  domainId: string;
  visible: boolean;
  onClose: () => void;
}

/** Adds an allowlist entry. What was typed is still there if the sheet is closed and opened again. */
export function AllowlistForm({ domainId, visible, onClose }: AllowlistFormProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const create = useMutation('createAllowlistEntry');
  const form = useRouteForm('createAllowlistEntry', { domainId, kind: 'ip', value: '', note: '' }, checkValue);

  const submit = form.handleSubmit(async (values) => {
    const outcome = await create.run({ body: { ...values, domainId } });
    if (!outcome.ok) return form.showFailure(outcome.error);
    toast(t('allowlist.added', { value: outcome.data.value }));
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
