import type { FieldError, RouteBody } from '@clickweir/contract';
import { parseBlockValue } from '@clickweir/contract/light';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FormField } from '@/components/forms/FormField';
import { Segmented } from '@/components/ui/Segmented';
import { BLOCK_KINDS } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';

type Values = RouteBody<'createBlock'>;

const EXAMPLES = { ip: '203.0.113.9', range: '198.51.100.0/24', device: '9f2c41d07ab35e68' };

export function checkValue({ kind, value }: Values): FieldError[] {
  const parsed = parseBlockValue(kind, value);
  return 'fault' in parsed ? [{ field: 'value', code: parsed.fault }] : [];
}

/** The kind and the value of a block or of an allowlist entry, in the form that a FormProvider gives. */
export function ValueFields({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<Values>();
  const { value: kind, onChange } = useController({ control, name: 'kind' }).field;
  const options = BLOCK_KINDS.map((value) => ({ value, label: t(`blocks.kind.${value}`) }));
  return (
    <>
      <Segmented label={t('blocks.kindLabel')} options={options} value={kind} onChange={onChange} />
      <FormField
        control={control}
        name="value"
        label={t(`blocks.field.${kind}`)}
        hint={t(`blocks.fieldHint.${kind}`)}
        placeholder={EXAMPLES[kind]}
        // IPv6 addresses and fingerprints hold letters, so a number pad would not do.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
