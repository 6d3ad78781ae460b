import { Platform } from 'react-native';

export interface Turn {
  started: Promise<void>;
  /** Gives the turn up, also before it has started. */
  end: () => void;
}

/** Asks to be the only tab that does the named work. A phone has no tabs, and a page without HTTPS no locks. */
export function askForTurn(name: string): Turn {
  let end = (): void => undefined;
  if (Platform.OS !== 'web' || !('locks' in navigator)) return { started: Promise.resolve(), end };

  const ended = new Promise<void>((resolve) => (end = resolve));
  const started = new Promise<void>((start) => {
    function hold(): Promise<void> {
      start();
      return ended;
    }
    // With storage switched off the lock is refused, and then the tabs share nothing.
    navigator.locks.request(`clickweir.${name}`, hold).catch(() => start());
  });
  return { started, end };
}
