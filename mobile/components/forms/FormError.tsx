// Why a form was not accepted, when no single field is to blame.
import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import type { Failure } from '@/services/api';

interface FormErrorProps<Values extends FieldValues> {
  control: Control<Values>;
}

export function FormError<Values extends FieldValues>({ control }: FormErrorProps<Values>): ReactElement | null {
  const { errorText } = useTranslation();
  const code = useFormState({ control }).errors.root?.server?.type as Failure['code'] | undefined;
  return code ? <Notice tone="bad" message={errorText({ code })} /> : null;
}
