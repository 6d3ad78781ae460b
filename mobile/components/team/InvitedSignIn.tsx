import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PasswordField } from '@/components/auth/fields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useSignInForm } from '@/hooks/useSignInForm';
import { useTranslation } from '@/hooks/useTranslation';

/** Signs the invited person in, so that they can answer. */
export function InvitedSignIn({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { control, submit } = useSignInForm('login', { email, password: '' });
  return (
    <>
      <Text color="secondary">{t('invitation.signIn', { email })}</Text>
      <PasswordField control={control} name="password" enterKeyHint="go" onSubmitEditing={submit} />
      <SubmitButton control={control} label={t('auth.signIn.submit')} onPress={submit} />
      <TextLink
        label={t('auth.signIn.byLink')}
        onPress={() => router.replace({ pathname: '/email-link', params: { email } })}
      />
    </>
  );
}
