import { DarkTheme, router, type NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { palette } from '@/constants/colors';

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
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'slide_from_right' };
}

/** Goes to the Dashboard and leaves nothing behind it. */
export function openDashboard(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/dashboard');
}
