import { attempt } from './guard';
import { setting } from './settings';

export const KEY_PREFIX = 'clickweir:';

export let isAllowed = setting('consent') === undefined;

/** The one way to the browser's storage. It does nothing without consent, or where storage is blocked. */
export function withStorage<Result>(work: (storage: Storage) => Result): Result | undefined {
  return isAllowed ? attempt(() => work(localStorage)) : undefined;
}

export function storedKeys(prefix: string): string[] {
  return withStorage((storage) => Object.keys(storage).filter((key) => key.startsWith(prefix))) ?? [];
}

export function forget(key: string): void {
  withStorage((storage) => storage.removeItem(key));
}

/** A refusal also erases what an earlier consent allowed, perhaps on another page. */
export function setConsent(isGiven: boolean): void {
  isAllowed = true;
  if (!isGiven) storedKeys(KEY_PREFIX).forEach(forget);
  isAllowed = isGiven;
}
