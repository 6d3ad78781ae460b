import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { AllDomainsSwitch } from '@/components/all-domains/AllDomainsSwitch';
import { useAllDomains } from '@/components/all-domains/useAllDomains';
import { BlockRefusal } from '@/components/blocks/BlockRefusal';
import { NoteField } from '@/components/blocks/NoteField';
import { useAddBlock } from '@/components/blocks/useAddBlock';
import { checkValue, ValueFields } from '@/components/blocks/ValueFields';
import { FormError } from '@/components/forms/FormError';
import { goBack } from '@/components/layout/go-back';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useActiveDomain } from '@/hooks/useActiveDomain';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import type { Failure } from '@/services/api';

const leave = (): void => goBack('/blocked');

export default function AddBlockScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: domainId, hostname } = useActiveDomain();
  const addBlock = useAddBlock();
  const form = useRouteForm('createBlock', { domainId, kind: 'ip', value: '' }, checkValue);
  const [kind, value] = useWatch({ control: form.control, name: ['kind', 'value'] });
  const [note, setNote] = useState('');
  const [refused, setRefused] = useState<{ value: string; failure: Failure }>();
  const everywhere = useAllDomains('addToAllDomains');
  const [isForAll, setIsForAll] = useState(false);

  const submit = form.handleSubmit(async (block) => {
    if (isForAll && block.kind !== 'device') {
      const entry = { domainId, list: 'blocks', value: block.value, note } as const;
      if (await everywhere.run(block.value, entry, form.showFailure)) leave();
      return;
    }
    const failure = await addBlock({ ...block, domainId, note });
    if (!failure) leave();
    else if (failure.code === 'invalid_input') form.showFailure(failure);
    else setRefused({ value: block.value, failure });
  });

  return (
    <Screen
      narrow
      title={t('blocks.add')}
      subtitle={hostname}
      back="/blocked"
      footer={<Button label={t('visitor.block')} loading={form.formState.isSubmitting} onPress={submit} />}
    >
      <FormProvider {...form}>
        <ValueFields onSubmit={submit} />
      </FormProvider>
      <NoteField value={note} onChangeText={setNote} onSubmitEditing={submit} />
      {kind !== 'device' && <AllDomainsSwitch value={isForAll} onChange={setIsForAll} />}
      <FormError control={form.control} />
      {refused?.value === value ? (
        <BlockRefusal failure={refused.failure} onResolved={leave} />
      ) : (
        <Notice message={t(`blocks.effect.${kind}`)} />
      )}
    </Screen>
  );
}
