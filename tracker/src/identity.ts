import type { Hit } from '@clickweir/contract';
import { KEY_PREFIX, withStorage } from './consent';
import { attempt } from './guard';
import { hash, newId } from './ids';

const DEVICE_KEY = `${KEY_PREFIX}device`;

let timeZone: string | undefined;
let traits: string | undefined;

/** A page's first `Intl.DateTimeFormat` loads locale data, which takes longer than all else that the tracker does. */
function readTimeZone(): string {
  const { Temporal } = window as { Temporal?: { Now: { timeZoneId(): string } } };
  return attempt(() => Temporal?.Now.timeZoneId()) ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function deviceId(storage: Storage): string {
  const stored = storage.getItem(DEVICE_KEY);
  if (stored?.length === 36) return stored;
  const id = newId();
  storage.setItem(DEVICE_KEY, id);
  return id;
}

/** Leaves out what changes by itself: the browser's version, the zoom, and which way up a phone is held. */
function traitsHash(): string {
  const { userAgent, platform, languages, hardwareConcurrency, maxTouchPoints } = navigator;
  const { deviceMemory } = navigator as { deviceMemory?: number };
  const display = [[screen.width, screen.height].sort(), screen.colorDepth];
  const browser = userAgent.replace(/[/:][\d.]+/g, '');
  return hash(
    [browser, platform, languages, timeZone, hardwareConcurrency, deviceMemory, maxTouchPoints, display].join(),
  );
}

/** Reading cookies makes the page wait for another process, so it is done only where Meta's pixel is. */
function pixelCookie(name: string): string | undefined {
  if (!('fbq' in window)) return undefined;
  return attempt(() => new RegExp(`(?:^|; )${name}=([^;]{1,1000})`).exec(document.cookie)?.[1]);
}

export function readIdentity(): Partial<Hit> {
  timeZone ??= attempt(readTimeZone);
  traits ??= attempt(traitsHash);
  return {
    device: withStorage(deviceId),
    traits,
    language: navigator.language,
    timeZone,
    fbp: pixelCookie('_fbp'),
    fbc: pixelCookie('_fbc'),
  };
}
