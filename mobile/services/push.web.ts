// Expo's service does not deliver to browsers, so the web build leaves its library out.
export const CAN_PUSH = false;

export const stopPushes = (): Promise<void> => Promise.resolve();

function onPhonesOnly(): never {
  throw new Error('A browser gets no pushes. Check CAN_PUSH first.');
}

export {
  onPhonesOnly as askPushPermission,
  onPhonesOnly as dismissPushesOf,
  onPhonesOnly as fetchPushToken,
  onPhonesOnly as onPushReceived,
  onPhonesOnly as onPushTapped,
  onPhonesOnly as preparePushes,
  onPhonesOnly as setBadge,
};
