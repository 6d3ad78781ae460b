import type { Href } from 'expo-router';

/** Which server this device uses. */
export interface ServerChoice {
  /** Null is the default server. Undefined means that the app has to wait. */
  current: () => string | null | undefined;
  subscribe: (onChange: () => void) => () => void;
  /** Starts the app again on that server, at the given path. False if the choice cannot be stored. */
  choose: (origin: string | null, path?: string) => Promise<boolean>;
  /** Gives that path once, if the first screen has to go on to it. */
  takePath: () => string | undefined;
  /** Opens the screen on which the server is chosen. */
  openScreen: () => void;
  closeScreen: (parent: Extract<Href, string>) => void;
}
