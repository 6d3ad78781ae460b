import { DarkTheme, router, type NativeStackNavigationOptions } from 'expo-router';
import { Platform } from 'react-native';
import { palette } from '@/constants/colors';
import { useReducedMotion } from '@/hooks/useReducedMotion';

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.screen,
    card: palette.bar,
    border: palette.border,
    primary: palette.link,
  },
};

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
    // With any other, the router takes the screen behind out of a browser's layout. SkippedBehind hides it instead.
    presentation: Platform.select({ web: 'transparentModal' }),
  };
}

/** Goes to the Dashboard and leaves nothing behind it. */
export function openDashboard(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/dashboard');
}
