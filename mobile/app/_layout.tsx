import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppRoot } from '@/components/frame/AppRoot';
import { httpApi } from '@/services/http-api';
import { serverUrl } from '@/services/server-url';
import { createStore } from '@/store';

export { Crash as ErrorBoundary } from '@/components/frame/Crash';

void SplashScreen.preventAutoHideAsync();

const store = createStore(httpApi(serverUrl()));

export default function RootLayout(): ReactNode {
  return <AppRoot store={store} />;
}
