import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import type { Api } from '@/services/api';
import { serverChoice } from '@/services/server-choice';
import { serverStorage } from '@/services/server-storage';
import { defaultServerUrl } from '@/services/server-url';
import { createStore } from '@/store';
import { AppRoot } from './AppRoot';

/** The app on the chosen server. Another server gets a new store and new screens, so nothing carries over. */
export function ServerRoot({ apiAt }: { apiAt: (origin: string) => Api }): ReactNode {
  const chosen = useSyncExternalStore(serverChoice.subscribe, serverChoice.current);
  const store = useMemo(
    () => chosen !== undefined && createStore(apiAt(chosen ?? defaultServerUrl()), serverStorage(chosen)),
    [apiAt, chosen],
  );
  return store && <AppRoot key={chosen} store={store} />;
}
