import { Platform } from 'react-native';

/** Waits until a browser shows what has been rendered. A phone draws on another thread, and a hidden tab not at all. */
export async function afterPaint(): Promise<void> {
  if (Platform.OS !== 'web' || document.hidden) return;
  // A frame's callbacks run before it is painted.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}
