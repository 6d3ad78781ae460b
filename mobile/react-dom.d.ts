// React DOM ships no types, and the web entry's one call is all that the app uses of it.
declare module 'react-dom' {
  export function flushSync(update: () => void): void;
}
