import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { AllDomainsSwitch } from '@/components/all-domains/AllDomainsSwitch';
import { useAllDomains } from '@/components/all-domains/useAllDomains';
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
  const everywhere = useAllDomains('addToAllDomains');
  const [isForAll, setIsForAll] = useState(false);
  const isAddress = useWatch({ control: form.control, name: 'kind' }) !== 'device';

  const submit = form.handleSubmit(async (values) => {
    const { value, note } = values;
    const isAdded = await (isForAll && isAddress
      ? everywhere.run(value, { domainId, list: 'allowlist', value, note }, form.showFailure)
      : create.run({ ...values, domainId }, form.showFailure));
    if (!isAdded) return;
    setIsForAll(false);
    form.reset();
    onClose();
  });

  return (
    <Sheet
      visible={visible}
      title={t('allowlist.add')}
      onClose={onClose}
      footer={<Button label={t('visitor.allow')} loading={create.isPending || everywhere.isPending} onPress={submit} />}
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
      {isAddress && <AllDomainsSwitch value={isForAll} onChange={setIsForAll} />}
      <FormError control={form.control} />
    </Sheet>
  );
}
