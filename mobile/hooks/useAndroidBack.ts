import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Has Android's Back do this while the screen is visible, in place of leaving it. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isActive = useIsFocused() && Platform.OS === 'android' && !!onBack;
  const handle = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handle());
    return () => subscription.remove();
  }, [isActive]);
}
