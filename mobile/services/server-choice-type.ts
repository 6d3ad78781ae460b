import type { Href } from 'expo-router';

/** Which server this device uses. */
export interface ServerChoice {
  /** Null is the default server. Undefined means that the app has to wait. */
  current: () => string | null | undefined;
  subscribe: (onChange: () => void) => () => void;
  /** Starts the app again on that server, from its first screen or from the one in view. False if it cannot be stored. */
  choose: (origin: string | null, from: 'start' | 'here') => Promise<boolean>;
  /** Opens the screen on which the server is chosen. */
  openScreen: () => void;
  closeScreen: (parent: Extract<Href, string>) => void;
}
