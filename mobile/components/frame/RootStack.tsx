import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppSelector } from '@/store/hooks';
import { withNavigation } from './with-navigation';

/** Keeps the splash up until the last session is known, then offers the sign-in screens or the rest. */
export function RootStack(): ReactNode {
  const isRestored = useAppSelector(({ session }) => session.isRestored);
  const isSignedIn = useAppSelector(({ session }) => session.user !== null);
  const { locale } = useTranslation();

  useEffect(() => {
    if (isRestored) SplashScreen.hide();
  }, [isRestored]);

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  if (!isRestored) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'none' }} screenLayout={withNavigation}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
