import type { ReactNode } from 'react';
import { NewPasswordField, PasswordField } from '@/components/auth/fields';
import { SubmitButton } from '@/components/forms/SubmitButton';
import { goBack } from '@/components/layout/go-back';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';
import { useOnPasswordChanged } from '@/hooks/useOnPasswordChanged';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppStore } from '@/store/hooks';
import { changePassword } from '@/store/session/change-password';

export default function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const { control, handleSubmit, setFocus, showFailure } = useRouteForm('changePassword', {
    currentPassword: '',
    newPassword: '',
  });

  const submit = handleSubmit(async (passwords) => {
    const outcome = await store.run(() => changePassword(passwords));
    if (!outcome.ok) showFailure(outcome.error);
  });
  useOnPasswordChanged(() => goBack('/settings'));

  return (
    <Screen
      narrow
      title={t('settings.account.changePassword')}
      back="/settings"
      footer={<SubmitButton control={control} label={t('common.save')} onPress={submit} />}
    >
      <Text color="secondary">{t('auth.reset.chooseLead')}</Text>
      <PasswordField
        control={control}
        name="currentPassword"
        label={t('auth.currentPassword')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={() => submit()} />
    </Screen>
  );
}
