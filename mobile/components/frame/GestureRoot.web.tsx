import { useEffect, useState, type ReactNode } from 'react';
import { GesturesContext, type Gestures } from '@/components/ui/gestures-context';
import { afterPaint } from '@/services/after-paint';
import { useAppSelector } from '@/store/hooks';

// Kept outside the component, which the router mounts anew on some jumps in the browser's history.
let fetched: Gestures | null = null;

async function fetchGestures(): Promise<Gestures | null> {
  await afterPaint();
  // Every swipe has a button too, so a failure needs no message.
  fetched = await import('@/components/ui/GestureRow').catch(() => null);
  return fetched;
}

/** A browser needs no root for gestures. Their libraries are a quarter of the app, so it fetches them after starting. */
export function GestureRoot({ children }: { children: ReactNode }): ReactNode {
  const [gestures, setGestures] = useState(fetched);
  const isSignedIn = useAppSelector(({ session }) => session.user !== null);
  // Each time that this changes, a fetch that failed is tried again.
  const isAwake = useAppSelector(({ device }) => device.isInForeground && !device.isOffline);

  useEffect(() => {
    if (isSignedIn && !gestures) void fetchGestures().then(setGestures);
  }, [gestures, isSignedIn, isAwake]);

  return <GesturesContext value={gestures}>{children}</GesturesContext>;
}
