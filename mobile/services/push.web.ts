// Expo's service does not deliver to browsers, so the web build leaves its library out. The other functions of push.ts
// are called only where CAN_PUSH is true.
export const CAN_PUSH = false;

export const stopPushes = (): Promise<void> => Promise.resolve();
