import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ServerRoot } from '@/components/frame/ServerRoot';
import { httpApi } from '@/services/http-api';

export { Crash as ErrorBoundary } from '@/components/frame/Crash';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return <ServerRoot apiAt={httpApi} />;
}
