import { useState, type ReactNode } from 'react';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/hooks/useTranslation';
import { serverChoice } from '@/services/server-choice';
import { defaultServerUrl, nameOfServer, serverUrl } from '@/services/server-url';
import { useAppSelector } from '@/store/hooks';
import { useServerSwitch } from './useServerSwitch';

/** Takes a server's address, which `linked` fills in, and offers the way back to the default one. */
export function ServerForm({ linked }: { linked: string }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(({ session }) => session.user !== null);
  const [typed, setTyped] = useState(linked);
  const { run, isPending, error, clearError } = useServerSwitch();
  const submit = (): void => void (isPending || run(typed));

  function edit(text: string): void {
    setTyped(text);
    clearError();
  }

  return (
    <AuthScreen
      title={t(linked ? 'server.link.title' : 'server.useAnother')}
      lead={t(linked ? 'server.link.lead' : 'server.lead')}
    >
      {/* The field could hide the end of a long name, which is the part that says whose server it is. */}
      {!!linked && typed === linked && <Notice tone="waiting" message={linked} />}
      <TextField
        label={t('server.field')}
        error={error}
        value={typed}
        onChangeText={edit}
        maxLength={2000}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {isSignedIn && <Notice message={t('server.staysSignedIn', { name: nameOfServer(serverUrl()) })} />}
      <Button label={t('server.submit')} loading={isPending} onPress={submit} />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        onPress={() => serverChoice.closeScreen(isSignedIn ? '/settings' : '/sign-in')}
      />
      {serverUrl() !== defaultServerUrl() && (
        <Button
          variant="plain"
          label={t('server.backToDefault', { name: nameOfServer(defaultServerUrl()) })}
          disabled={isPending}
          onPress={() => void run(defaultServerUrl())}
        />
      )}
    </AuthScreen>
  );
}
