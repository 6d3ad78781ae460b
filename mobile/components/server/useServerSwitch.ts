import { useEffect, useRef, useState } from 'react';
import { useTranslation } from '@/hooks/useTranslation';
import { findServer, type FoundServer } from '@/services/find-server';
import { serverChoice } from '@/services/server-choice';
import { defaultServerUrl, nameOfServer, serverUrl } from '@/services/server-url';
import { useAppStore } from '@/store/hooks';
import { registrationRetried } from '@/store/push/slice';
import { leaveServer } from '@/store/session/actions';

interface ServerSwitch {
  run: (typed: string) => Promise<void>;
  isPending: boolean;
  error?: string;
  clearError: () => void;
}

/** Checks an address, and moves the app to the server there, where it opens `path`. */
export function useServerSwitch(path?: string): ServerSwitch {
  const { t } = useTranslation();
  const store = useAppStore();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<string>();
  const isInView = useRef(false);
  useEffect(() => {
    isInView.current = true;
    return () => void (isInView.current = false);
  }, []);

  function fail(message: string): void {
    setError(message);
    setIsPending(false);
  }

  async function run(typed: string): Promise<void> {
    setIsPending(true);
    setError(undefined);
    // The way back is open without a network.
    const { origin, fault }: FoundServer = typed === defaultServerUrl() ? { origin: typed } : await findServer(typed);
    // The user may have cancelled during a slow check.
    if (!isInView.current) return;
    if (fault) return fail(t(`server.fault.${fault}`, { name: nameOfServer(origin) }));
    if (origin === serverUrl()) return serverChoice.closeScreen('/');
    await store.run(leaveServer);
    if (isInView.current && (await serverChoice.choose(origin === defaultServerUrl() ? null : origin, path))) return;
    // The app stays on this server, which has just been told to stop its pushes.
    store.dispatch(registrationRetried());
    fail(t('server.notStored'));
  }

  return { run, isPending, error, clearError: () => setError(undefined) };
}
