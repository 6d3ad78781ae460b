import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { parseJson } from './json';

const PREFIX = 'clickweir.';

// Storage can be full or switched off. The app then goes on from memory, so none of these throws.

export async function readStored<Value>(key: string): Promise<Value | undefined> {
  return parseJson(await AsyncStorage.getItem(PREFIX + key).catch(() => null)) as Value | undefined;
}

/** Resolves to whether the value was written. */
export function writeStored(key: string, value: unknown): Promise<boolean> {
  return AsyncStorage.setItem(PREFIX + key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );
}

export async function removeStored(...keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => PREFIX + key)).catch(() => undefined);
}

/** A group is all the keys that begin with its name and a dot. */
const isInGroup = (fullKey: string, group: string): boolean => fullKey.startsWith(`${PREFIX}${group}.`);

async function fullKeysOf(group: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((fullKey) => isInGroup(fullKey, group));
}

/** Undefined when the group cannot be read, which is not the same as empty. */
export async function readStoredGroup<Value>(group: string): Promise<Value[] | undefined> {
  try {
    const texts = await Promise.all((await fullKeysOf(group)).map((fullKey) => AsyncStorage.getItem(fullKey)));
    return texts.map(parseJson).filter(Boolean) as Value[];
  } catch {
    return undefined;
  }
}

/** `isKept` gets what follows the group's name in each key. */
export async function removeStoredGroup(group: string, isKept?: (name: string) => boolean): Promise<void> {
  const keys = (await fullKeysOf(group).catch(() => [])).map((fullKey) => fullKey.slice(PREFIX.length));
  await removeStored(...keys.filter((key) => !isKept?.(key.slice(group.length + 1))));
}

/** Reports each time that another tab of the browser changes the group. */
export function onStoredByOtherTab(group: string, listener: () => void): () => void {
  if (Platform.OS !== 'web') return () => undefined;
  function report({ key }: StorageEvent): void {
    if (key && isInGroup(key, group)) listener();
  }
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
}
