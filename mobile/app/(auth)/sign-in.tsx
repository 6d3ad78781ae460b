import { router } from 'expo-router';
import pickBy from 'lodash/pickBy';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField, PasswordField } from '@/components/auth/fields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { useQuery } from '@/hooks/useQuery';
import { useSignInForm } from '@/hooks/useSignInForm';
import { useTranslation } from '@/hooks/useTranslation';
import { LANGUAGE_NAMES } from '@/i18n';
import { serverChoice } from '@/services/server-choice';
import { useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferences';

export default function SignInScreen(): ReactNode {
  const { t, locale } = useTranslation();
  const dispatch = useDispatch();
  const lastEnd = useAppSelector(({ session }) => session.lastEnd);
  const options = useQuery('getSignInOptions', {}, { everyMs: null });
  const { control, submit, setFocus, getValues } = useSignInForm('login', { email: '', password: '' });
  // Without an answer the link is offered: a closed server says so on the next screen.
  const maySignUp = options.data?.signUpOpen ?? Boolean(options.error);
  const otherLocale = locale === 'en' ? 'pt-BR' : 'en';

  const goTo = (pathname: '/email-link' | '/forgot-password' | '/sign-up') => (): void =>
    router.push({ pathname, params: pickBy({ email: getValues('email') }) });

  return (
    <AuthScreen title={t('auth.signIn.title')} lead={t('auth.signIn.lead')}>
      {lastEnd === 'expired' && <Notice message={t('errors.unauthorized')} />}
      {lastEnd === 'deleted' && <Notice message={t('auth.signIn.deleted')} />}
      <EmailField control={control} name="email" enterKeyHint="next" onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} name="password" enterKeyHint="go" onSubmitEditing={submit} />
      <SubmitButton control={control} label={t('auth.signIn.submit')} onPress={submit} />
      <Button variant="secondary" icon="mail" label={t('auth.signIn.byLink')} onPress={goTo('/email-link')} />
      <Inline spread wrap>
        <TextLink label={t('auth.signIn.forgot')} onPress={goTo('/forgot-password')} />
        <TextLink
          role="button"
          label={LANGUAGE_NAMES[otherLocale]}
          onPress={() => dispatch(preferencesChanged({ locale: otherLocale, pickedLocale: otherLocale }))}
        />
      </Inline>
      {maySignUp && <TextLink label={t('auth.signIn.create')} onPress={goTo('/sign-up')} />}
      <TextLink label={t('server.useAnother')} onPress={serverChoice.openScreen} />
    </AuthScreen>
  );
}
