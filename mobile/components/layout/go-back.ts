import { router, type Href } from 'expo-router';

/** A screen opened by a link or a notification may have nothing behind it, and then goes to `parent`. */
export function goBack(parent: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
