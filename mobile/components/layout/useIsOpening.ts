import { useRoute } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';

const openedRoutes = new Set<string>();

/**
 * True for the first frame of a screen that a tap opens for the first time. Its code has never run and its data is not
 * there yet, so that frame should not wait for its content.
 */
export function useIsOpening(): boolean {
  const { name } = useRoute();
  useEffect(() => void openedRoutes.add(name), [name]);
  return useDeferredValue(false, openedRoutes.size > 0 && !openedRoutes.has(name));
}
