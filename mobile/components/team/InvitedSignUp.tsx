import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NewPasswordField } from '@/components/auth/fields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useSignInForm } from '@/hooks/useSignInForm';
import { useTranslation } from '@/hooks/useTranslation';

/** Makes the invited person's account, which also accepts the invitation. */
export function InvitedSignUp({ email, token }: { email: string; token: string }): ReactNode {
  const { t, locale } = useTranslation();
  const { control, submit } = useSignInForm('joinByInvitation', { token, password: '', locale }, () =>
    router.replace('/'),
  );
  return (
    <>
      <Text color="secondary">{t('invitation.choosePassword', { email })}</Text>
      <NewPasswordField control={control} name="password" label={t('auth.password')} onSubmitEditing={submit} />
      <SubmitButton control={control} label={t('invitation.join')} onPress={submit} />
    </>
  );
}
