import type { BrowserReport } from '@clickweir/contract';

export type System = 'iOS' | 'Android' | 'Windows' | 'macOS' | 'Linux';

// In this order, because an iPhone is "like Mac OS X" and Android is Linux.
const SYSTEMS: [System, RegExp][] = [
  ['iOS', /iPhone|iPad|iPod/],
  ['Android', /Android/],
  ['Windows', /Windows NT|^Win/],
  ['macOS', /Macintosh|^Mac/],
  ['Linux', /Linux|CrOS/],
];

/** The system that a user agent or a `navigator.platform` names. */
export function systemIn(text = ''): System | undefined {
  return SYSTEMS.find(([, pattern]) => pattern.test(text))?.[0];
}

export function nameDifferentSystems(one?: string, other?: string): boolean {
  if (one === other) return false;
  const [first, second] = [systemIn(one), systemIn(other)];
  return first !== undefined && second !== undefined && first !== second;
}

/**
 * The hardware is a phone's or a tablet's. These rename themselves for honest reasons, in in-app browsers and under
 * "Request desktop site", so no disguise is held against them.
 */
export function isHandheld({ userAgent = '', platform, worker, touchPoints, v8 }: BrowserReport): boolean {
  const hardware = worker?.platform ?? platform ?? '';
  const isIpadAsMac = hardware === 'MacIntel' && (touchPoints ?? 0) > 1 && !v8;
  // Servers run on ARM too, and have no touch screen. Nor have Android's television boxes.
  const isArmHandheld = /arm|aarch/.test(hardware) && (touchPoints !== 0 || userAgent.includes('Android'));
  return isIpadAsMac || isArmHandheld || /^iP|^Android/.test(hardware);
}
