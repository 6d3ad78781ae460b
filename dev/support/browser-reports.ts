import type { BrowserReport } from '@clickweir/contract';

const PLATFORMS: [RegExp, string][] = [
  [/iPhone/, 'iPhone'],
  [/iPad/, 'iPad'],
  [/Android/, 'Linux armv81'],
  [/Windows/, 'Win32'],
  [/Macintosh/, 'MacIntel'],
];

/** What the tracker reports from a person's browser with this user agent. */
export function plainReport(userAgent: string): BrowserReport {
  const isHandheld = /iPhone|iPad|Android/.test(userAgent);
  const v8 = userAgent.includes('Chrome/');
  const scope = {
    userAgent,
    platform: PLATFORMS.find(([pattern]) => pattern.test(userAgent))?.[1] ?? 'Linux x86_64',
    brands: v8 ? 'Chromium,Not A Brand' : undefined,
  };
  return {
    ...scope,
    worker: scope,
    webdriver: false,
    traces: [],
    inspected: false,
    v8,
    pointerless: false,
    ...(isHandheld
      ? { touchPoints: 5, screen: [393, 852], window: [393, 852], viewport: [393, 659] }
      : { touchPoints: 0, screen: [1920, 1080], window: [1920, 1040], viewport: [1920, 953] }),
  };
}

/** The same browser under a program's control. */
export function automatedReport(userAgent: string): BrowserReport {
  return { ...plainReport(userAgent), webdriver: true };
}
