import type { PushData } from '@clickweir/contract';
import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { PUSH_CHANNEL } from '@/generated/constants';
import { isPushData } from './answer-checks';

/** False in a browser. */
export const CAN_PUSH: boolean = true;

/** `blocked` can be undone only in the phone's settings. */
export type PushPermission = 'granted' | 'askable' | 'blocked';

function permissionOf({ granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** Android puts the question only once a channel exists, so this comes before `askPushPermission`. */
export async function preparePushes(channelName: string): Promise<PushPermission> {
  if (Platform.OS === 'android') {
    const importance = AndroidImportance.HIGH;
    await setNotificationChannelAsync(PUSH_CHANNEL, { name: channelName, importance });
  }
  return permissionOf(await getPermissionsAsync());
}

export async function askPushPermission(): Promise<PushPermission> {
  return permissionOf(await requestPermissionsAsync());
}

/** Throws offline, in Expo Go on Android, and in a build without an Expo project id. */
export async function fetchPushToken(): Promise<string> {
  return (await getExpoPushTokenAsync()).data;
}

export async function setBadge(count: number): Promise<void> {
  await setBadgeCountAsync(count).catch(() => false);
}

/** Shows pushes that arrive while the app is open, and reports each. */
export function onPushReceived(listener: () => void): () => void {
  const shown = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: true };
  setNotificationHandler({ handleNotification: () => Promise.resolve(shown) });
  const subscription = addNotificationReceivedListener(listener);
  return () => subscription.remove();
}

/** Reports taps on pushes, beginning with the one that started the app. */
export function onPushTapped(listener: (data: PushData) => void): () => void {
  function report(response: NotificationResponse | null): void {
    const data = response?.notification.request.content.data;
    if (!isPushData(data)) return;
    clearLastNotificationResponse();
    listener(data);
  }
  report(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

/** Takes these domains' pushes out of the phone's notification centre. */
export async function dismissPushesOf(domainIds: string[]): Promise<void> {
  const shown = (await getPresentedNotificationsAsync().catch(() => [])).map(({ request }) => request);
  const theirs = shown.filter(({ content: { data } }) => isPushData(data) && domainIds.includes(data.domainId));
  await Promise.allSettled(theirs.map(({ identifier }) => dismissNotificationAsync(identifier)));
}

/** After signing out, this phone shows nothing more of that user, even if the server could not be told. */
export async function stopPushes(): Promise<void> {
  await Promise.allSettled([setBadge(0), dismissAllNotificationsAsync(), unregisterForNotificationsAsync()]);
}
