import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseJson } from './json';

const PREFIX = 'clickweir.';

// Storage can be full or switched off. The app then goes on from memory, so none of these throws.

export async function readStored<Value>(key: string): Promise<Value | undefined> {
  return parseJson(await AsyncStorage.getItem(PREFIX + key).catch(() => null)) as Value | undefined;
}

export async function writeStored(key: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(PREFIX + key, JSON.stringify(value)).catch(() => undefined);
}

export async function removeStored(...keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys.map((key) => PREFIX + key)).catch(() => undefined);
}
