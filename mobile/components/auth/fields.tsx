import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '@/components/forms/FormField';
import { MIN_PASSWORD_LENGTH } from '@/generated/constants';
import { useTranslation } from '@/hooks/useTranslation';

// The fields of the account forms, each with the keypad and the autofill that it needs.

type FieldProps<Values extends FieldValues> = Omit<FormFieldProps<Values>, 'label'> & { label?: string };

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const messages = { invalid: t('auth.emailInvalid') };
  return (
    <FormField
      {...VERBATIM}
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      messages={messages}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  return <FormField {...VERBATIM} secure label={t('auth.password')} autoComplete="current-password" {...props} />;
}

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const rule = t('auth.passwordRule', { count: MIN_PASSWORD_LENGTH });
  return (
    <PasswordField
      label={t('auth.newPassword')}
      autoComplete="new-password"
      hint={rule}
      messages={{ too_short: rule }}
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const messages = { invalid: t('auth.codeInvalid') };
  return (
    <FormField label={t('auth.code')} inputMode="numeric" autoComplete="one-time-code" messages={messages} {...props} />
  );
}
