import { createContext, use, useEffect } from 'react';

export interface Focusable {
  isFocused: () => boolean;
  addListener: (event: 'focus' | 'blur', listener: () => void) => () => void;
}

export const ScreenNavigation = createContext<Focusable>({ isFocused: () => true, addListener: () => () => undefined });

/**
 * Keeps a memoized effect going while the screen is in front. The router's own hooks for this would each
 * render the whole screen once more, in the middle of a tap.
 */
export function useWhileFocused(start: () => (() => void) | undefined): void {
  const navigation = use(ScreenNavigation);
  useEffect(() => {
    let stop: (() => void) | undefined;
    function follow(isFocused: boolean): void {
      if (!isFocused) stop?.();
      stop = isFocused ? (stop ?? start()) : undefined;
    }
    follow(navigation.isFocused());
    const stopFocus = navigation.addListener('focus', () => follow(true));
    const stopBlur = navigation.addListener('blur', () => follow(false));
    return () => {
      stopFocus();
      stopBlur();
      follow(false);
    };
  }, [navigation, start]);
}
