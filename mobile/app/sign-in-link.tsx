import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { LeaveLink } from '@/components/auth/LeaveLink';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { LinkOfServer } from '@/components/server/LinkOfServer';
import { useSignInForm } from '@/hooks/useSignInForm';
import { useTranslation } from '@/hooks/useTranslation';

function SignInByLink(): ReactNode {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { control, submit } = useSignInForm('redeemLink', { token }, () => router.replace('/'));
  if (!token) return <Redirect href="/" />;
  return (
    <AuthScreen title={t('auth.link.finishTitle')} lead={t('auth.link.finishLead')}>
      <SubmitButton control={control} label={t('auth.signIn.submit')} onPress={submit} />
      <LeaveLink askAgainAt="/email-link" />
    </AuthScreen>
  );
}

/** Where a mailed sign-in link leads. It waits for a tap, because mail scanners open links and would use it up. */
export default function SignInLinkScreen(): ReactNode {
  return (
    <LinkOfServer>
      <SignInByLink />
    </LinkOfServer>
  );
}
