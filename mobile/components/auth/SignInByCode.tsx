import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useSignInForm } from '@/hooks/useSignInForm';
import { useTranslation } from '@/hooks/useTranslation';
import { CheckMail, type CheckMailProps } from './CheckMail';
import { CodeField } from './fields';

/** Takes the mailed code of a sign-up or a sign-in. */
export function SignInByCode(props: CheckMailProps): ReactNode {
  const { t } = useTranslation();
  const { control, submit } = useSignInForm('redeemLink', { email: props.mail.email, code: '' });
  return (
    <CheckMail {...props}>
      <CodeField control={control} name="code" onSubmitEditing={submit} />
      <SubmitButton control={control} label={t('common.continue')} onPress={submit} />
    </CheckMail>
  );
}
