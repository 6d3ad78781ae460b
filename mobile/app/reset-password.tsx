import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { NewPasswordField } from '@/components/auth/fields';
import { LeaveLink } from '@/components/auth/LeaveLink';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { LinkOfServer } from '@/components/server/LinkOfServer';
import { useSignInForm } from '@/hooks/useSignInForm';
import { useTranslation } from '@/hooks/useTranslation';

function NewPasswordForm(): ReactNode {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { control, submit } = useSignInForm('resetPassword', { token, password: '' }, () => router.replace('/'));
  if (!token) return <Redirect href="/" />;
  return (
    <AuthScreen title={t('auth.reset.chooseTitle')} lead={t('auth.reset.chooseLead')}>
      <NewPasswordField control={control} name="password" onSubmitEditing={submit} />
      <SubmitButton control={control} label={t('auth.reset.submit')} onPress={submit} />
      <LeaveLink askAgainAt="/forgot-password" />
    </AuthScreen>
  );
}

/** Where a mailed reset link leads. */
export default function ResetPasswordScreen(): ReactNode {
  return (
    <LinkOfServer>
      <NewPasswordForm />
    </LinkOfServer>
  );
}
