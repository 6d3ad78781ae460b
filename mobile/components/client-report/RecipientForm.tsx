import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { EmailField } from '@/components/auth/fields';
import { FormError } from '@/components/forms/FormError';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useMutation } from '@/hooks/useMutation';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import { LanguageChips } from './LanguageChips';

interface RecipientFormProps {
  domainId: string;
  visible: boolean;
  onClose: () => void;
}

/** Adds a recipient. What was typed is still there if the sheet is closed and opened again. */
export function RecipientForm({ domainId, visible, onClose }: RecipientFormProps): ReactNode {
  const { t, locale } = useTranslation();
  const create = useMutation('createReportRecipient');
  const form = useRouteForm('createReportRecipient', { domainId, email: '', locale });
  const { field: language } = useController({ control: form.control, name: 'locale' });

  const submit = form.handleSubmit(async (values) => {
    const outcome = await create.run({ body: { ...values, domainId } });
    if (!outcome.ok) return form.showFailure(outcome.error);
    form.reset();
    onClose();
  });

  return (
    <Sheet
      visible={visible}
      title={t('clientReport.monthly.add')}
      onClose={onClose}
      footer={<Button label={t('clientReport.monthly.submit')} loading={create.isPending} onPress={submit} />}
    >
      <EmailField control={form.control} name="email" autoComplete="off" onSubmitEditing={submit} />
      <LanguageChips value={language.value ?? locale} onChange={language.onChange} />
      <FormError control={form.control} />
    </Sheet>
  );
}
