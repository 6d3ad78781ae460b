import { useEffect, type ReactNode } from 'react';
import { gestureScript, restScript, useScript } from '@/components/late/scripts';
import { useAppSelector } from '@/store/hooks';

/** A browser needs no root for gestures. It fetches their libraries last, since every swipe has a button too. */
export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  const isSignedIn = useAppSelector(({ session }) => session.user !== null);
  const hasScreens = !!useScript(restScript).exports;

  useEffect(() => {
    if (isSignedIn && hasScreens) gestureScript.fetch();
  }, [isSignedIn, hasScreens]);

  return children;
}
