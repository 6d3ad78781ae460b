import type { ReactNode } from 'react';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { BackToSignIn } from '@/components/auth/BackToSignIn';
import { EmailField, NewPasswordField } from '@/components/auth/fields';
import { SignInByCode } from '@/components/auth/SignInByCode';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { useMailRequest } from '@/hooks/useMailRequest';
import { useTranslation } from '@/hooks/useTranslation';

export default function SignUpScreen(): ReactNode {
  const { t, locale } = useTranslation();
  const { control, submit, setFocus, sent } = useMailRequest('signUp', { email: '', password: '', locale });
  if (sent) return <SignInByCode isSignUp mail={sent} />;
  return (
    <AuthScreen title={t('auth.signUp.title')} lead={t('auth.signUp.lead')}>
      <EmailField control={control} name="email" enterKeyHint="next" onSubmitEditing={() => setFocus('password')} />
      <NewPasswordField control={control} name="password" label={t('auth.password')} onSubmitEditing={submit} />
      <SubmitButton control={control} label={t('auth.signUp.submit')} onPress={submit} />
      <BackToSignIn />
    </AuthScreen>
  );
}
