import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/forms/SubmitButton';
import type { SentMail } from '@/hooks/useMailRequest';
import { useSignInForm } from '@/hooks/useSignInForm';
import { useTranslation } from '@/hooks/useTranslation';
import { CheckMail } from './CheckMail';
import { CodeField, NewPasswordField } from './fields';

/** Takes the mailed code of a password reset, with the new password. */
export function ResetByCode({ mail }: { mail: SentMail }): ReactNode {
  const { t } = useTranslation();
  const { control, submit } = useSignInForm('resetPassword', { email: mail.email, code: '', password: '' });
  return (
    <CheckMail mail={mail}>
      <CodeField control={control} name="code" />
      <NewPasswordField control={control} name="password" onSubmitEditing={submit} />
      <SubmitButton control={control} label={t('auth.reset.submit')} onPress={submit} />
    </CheckMail>
  );
}
