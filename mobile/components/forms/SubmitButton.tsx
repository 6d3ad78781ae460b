import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FormError } from './FormError';

interface SubmitButtonProps<Values extends FieldValues> extends ButtonProps {
  control: Control<Values>;
}

/** A form's button, busy while the form is sent, with the reason above it if that failed. */
export function SubmitButton<Values extends FieldValues>({ control, ...button }: SubmitButtonProps<Values>): ReactNode {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormError control={control} />
      <Button loading={isSubmitting} {...button} />
    </>
  );
}
