// A text field that is bound to a form, with its error beside it.
import type { FieldErrorCode } from '@clickweir/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/hooks/useTranslation';

export interface FormFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: Path<Values>;
  /** Wordings that say more about this field than the general ones. */
  messages?: Partial<Record<FieldErrorCode, string>>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  messages,
  ...input
}: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const code = error?.type as FieldErrorCode | undefined;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={code && (error?.message ?? messages?.[code] ?? t(`fieldErrors.${code}`))}
      {...input}
    />
  );
}
