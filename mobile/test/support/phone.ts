import AsyncStorage from '@react-native-async-storage/async-storage';
import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';

export const PUSH_TOKEN = 'ExponentPushToken[this-phone]';

const events = new EventEmitter().setMaxListeners(0);

function subscribe(event: string, listener: (value: never) => void) {
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}

const newPhone = () => ({
  keychain: new Map<string, string>(),
  permission: 'undetermined',
  answerToPrompt: 'granted',
  prompts: 0,
  channels: [] as string[],
  hasPushToken: true,
  isRegistered: false,
  badge: 0,
  /** The data of the pushes in the notification centre, by their ids. */
  shownPushes: new Map<string, object>(),
  lastTap: null as object | null,
  hasPasscode: true,
  isHeldByOwner: true,
  /** Each file's text, by its address. */
  disk: new Map<string, string>(),
  fileToPick: null as { name: string; text: string } | null,
  shared: [] as object[],
});

/** The phone under the app: what it holds, and what can happen to it. */
export const phone = {
  ...newPhone(),
  async reset() {
    Object.assign(phone, newPhone());
    jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => subscribe(`app ${type}`, listener));
    await AsyncStorage.clear();
  },
  setAppState: (status: 'active' | 'inactive' | 'background') => void events.emit('app change', status),
  setConnected: (isConnected: boolean) => void events.emit('network', { isConnected }),
  receivePush: () => void events.emit('received'),
  tapPush(data: object) {
    phone.lastTap = { notification: { request: { content: { data } } } };
    events.emit('tapped', phone.lastTap);
  },
  storedText: async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
};

export const netInfo = {
  configure: jest.fn(),
  addEventListener: (listener: () => void) => subscribe('network', listener).remove,
};

export const secureStore = {
  getItemAsync: async (key: string) => phone.keychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void phone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void phone.keychain.delete(key),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0 },
  hasHardwareAsync: async () => true,
  getEnrolledLevelAsync: async () => (phone.hasPasscode ? 3 : 0),
  authenticateAsync: async () => ({ success: phone.hasPasscode && phone.isHeldByOwner }),
};

const permissions = async () => ({
  granted: phone.permission === 'granted',
  canAskAgain: phone.permission !== 'denied',
});

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: async (id: string) => void phone.channels.push(id),
  getPermissionsAsync: permissions,
  requestPermissionsAsync() {
    // Android 13 shows no prompt until the app has a channel.
    if (Platform.OS === 'ios' || phone.channels.length > 0) {
      phone.prompts += 1;
      phone.permission = phone.answerToPrompt;
    }
    return permissions();
  },
  async getExpoPushTokenAsync() {
    if (!phone.hasPushToken) throw new Error('ERR_NOTIFICATIONS_NETWORK_ERROR');
    phone.isRegistered = true;
    return { type: 'expo', data: PUSH_TOKEN };
  },
  unregisterForNotificationsAsync: async () => void (phone.isRegistered = false),
  setBadgeCountAsync: async (count: number) => void (phone.badge = count),
  dismissAllNotificationsAsync: async () => undefined,
  getPresentedNotificationsAsync: async () =>
    [...phone.shownPushes].map(([identifier, data]) => ({ request: { identifier, content: { data } } })),
  dismissNotificationAsync: async (id: string) => void phone.shownPushes.delete(id),
  setNotificationHandler: () => undefined,
  addNotificationReceivedListener: (listener: () => void) => subscribe('received', listener),
  addNotificationResponseReceivedListener: (listener: () => void) => subscribe('tapped', listener),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
};
