import { fillPath } from '@clickweir/contract/light';
import { router, useLocalSearchParams, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import { defaultServerUrl, nameOfServer, serverUrl } from '@/services/server-url';
import { useServerSwitch } from './useServerSwitch';

interface LinkOfServerProps {
  /** The server that made the link. A mail's links open that server's own web app, where it is the default. */
  origin?: string;
  children: ReactNode;
}

/** Holds back a link's screen until the link's server is in use, so that no other server gets the secret in it. */
export function LinkOfServer({ origin = defaultServerUrl(), children }: LinkOfServerProps): ReactNode {
  const { t } = useTranslation();
  const { run, isPending, error } = useServerSwitch(fillPath(usePathname(), { query: useLocalSearchParams() }));
  if (origin === serverUrl()) return children;
  return (
    <AuthScreen
      title={t('server.otherLink.title')}
      lead={t('server.otherLink.lead', { wanted: nameOfServer(origin), name: nameOfServer(serverUrl()) })}
    >
      {!!error && <Notice tone="bad" message={error} />}
      <Button label={t('server.otherLink.submit')} loading={isPending} onPress={() => void run(origin)} />
      <Button variant="secondary" label={t('common.cancel')} onPress={() => router.replace('/')} />
    </AuthScreen>
  );
}
